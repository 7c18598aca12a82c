import {useMemo} from 'react';
import {getChatReceipts} from '../../store/chats/chatEndpoints';
import {
  applyDeletions,
  getQueuedMessage,
  getReceiptTimes,
  isSystemEntry,
} from '../../utils/chatThread';
import {removeDuplicateIds} from '../../utils/collections';
import {useBlockedUserIds} from '../auth/useBlockedUserIds';
import {useUserId} from '../auth/useUser';
import {useListener} from '../common/useListener';
import {useChatJobs} from './useChatJobs';
import {useFirstUnreadId} from './useFirstUnreadId';
import {useMessagePages} from './useMessagePages';
import {useReadPosition} from './useReadPosition';

/** Returns `{chatId, sinceMs}`. A member has no key to what preceded joining. */
export const useThreadRange = chat => {
  const {joinedAt} = chat.members[useUserId()];
  const sinceMs = chat.kind === 'group' ? joinedAt : 0;
  return useMemo(() => ({chatId: chat.id, sinceMs}), [chat.id, sinceMs]);
};

/** Like useMessagePages, with queued messages, firstUnreadId and receiptTimes. */
export const useThread = (chat, range) => {
  const userId = useUserId();
  const pages = useMessagePages(range);
  const jobs = useChatJobs(chat.id);
  const {data: receipts} = useListener(getChatReceipts, chat.id);
  const blockedUserIds = useBlockedUserIds();
  const position = useReadPosition(chat, pages.messages, receipts);

  const isVisible = message =>
    chat.kind === 'direct' ||
    isSystemEntry(message) ||
    !blockedUserIds.has(message.senderId);

  // Firestore lists a write before the server accepts it, so the job prevails.
  const messages = removeDuplicateIds([
    ...jobs.map(job => getQueuedMessage(job, userId)).reverse(),
    ...applyDeletions(pages.messages, chat.deletedMessageIds).filter(isVisible),
  ]);

  const firstUnreadId = useFirstUnreadId(pages, messages, position);

  return {
    ...pages,
    messages,
    firstUnreadId,
    receiptTimes: getReceiptTimes(chat, userId, receipts ?? []),
  };
};
