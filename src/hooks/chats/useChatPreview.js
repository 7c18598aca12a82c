import {useSelector} from 'react-redux';
import {getUnreadMessageCount} from '../../store/chats/messageEndpoints';
import {selectChatJobs} from '../../store/chats/messageJobs';
import {selectChatDraft} from '../../store/common/draftsSlice';
import {getQueuedMessage, isSystemEntry} from '../../utils/chatThread';
import {getFirstName} from '../../utils/names';
import {useBlockedUserIds} from '../auth/useBlockedUserIds';
import {useUser, useUserId} from '../auth/useUser';
import {useListener} from '../common/useListener';
import {useMessageSummary} from './useMessageSummary';

/** Returns isFailed, timeMs and the props of SummaryLine for the row of chat. */
export const useChatPreview = chat => {
  const userId = useUserId();
  const draft = useSelector(state => selectChatDraft(state, chat.id));
  const job = useSelector(state => selectChatJobs(state, chat.id).at(-1));
  const message = job ? getQueuedMessage(job, userId) : chat.lastMessage;
  const summary = useMessageSummary(chat.id, message);
  const sender = useUser(message?.senderId);
  const isGroup = chat.kind === 'group';
  const isSenderBlocked = useBlockedUserIds().has(sender.id);
  const timeMs = message?.sentAt;

  if (job) {
    const isFailed = job.status === 'failed';
    return {
      ...summary,
      prefix: isFailed ? 'Not sent' : 'Sending',
      isFailed,
      timeMs,
    };
  }
  if (draft) {
    return {prefix: 'Draft', text: draft, isUserContent: true, timeMs};
  }
  if (!message || isSystemEntry(message)) {
    return {...summary, timeMs};
  }
  if (isGroup && isSenderBlocked) {
    return {icon: 'cancel', text: 'Message from someone you blocked', timeMs};
  }
  const senderName = isGroup ? getFirstName(sender.displayName) : null;
  return {
    ...summary,
    prefix: sender.id === userId ? 'You' : senderName,
    timeMs,
  };
};

/** An unread chat has at least one message, also while the count is unknown. */
export const useUnreadMessageCount = (chatId, readAt) =>
  useListener(getUnreadMessageCount, {chatId, readAt}).data || 1;
