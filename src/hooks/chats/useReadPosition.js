import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {selectOwnReceipt} from '../../store/chats/chatEndpoints';
import {markChatRead} from '../../store/chats/chatThunks';
import {selectIsLocked} from '../../store/chats/identitySlice';
import {selectIsForeground} from '../../store/common/shellSlice';
import {
  getReadAt,
  isChatRequest,
  isUnreadMessage,
} from '../../utils/chatThread';
import {useUserId} from '../auth/useUser';

/**
 * Marks messages as read while the user can see them, except in a request.
 * Returns the id of the oldest message that was unread when the chat was opened.
 */
export const useReadPosition = (chat, messages) => {
  const dispatch = useDispatch();
  const store = useStore();
  const userId = useUserId();
  const isFocused = useIsFocused();
  const isReadable = useSelector(
    state => selectIsForeground(state) && !selectIsLocked(state),
  );
  const getStoredReadAt = () =>
    getReadAt(chat, userId, selectOwnReceipt(store.getState(), chat.id));
  const [initialTimes] = useState(() => ({
    readAt: getStoredReadAt(),
    lastIncomingAt: chat.members[userId].lastIncomingAt,
  }));

  const unreadMessages = messages.filter(message =>
    isUnreadMessage(message, userId, initialTimes.readAt),
  );
  const newestTimeMs = unreadMessages[0]?.sentAt ?? 0;
  const canMarkRead = isFocused && isReadable && !isChatRequest(chat, userId);

  const markRead = useEffectEvent(() => {
    if (newestTimeMs > getStoredReadAt()) {
      dispatch(markChatRead(chat.id, newestTimeMs));
    }
  });
  useEffect(() => {
    if (canMarkRead) {
      markRead();
    }
  }, [canMarkRead, newestTimeMs]);

  return unreadMessages
    .filter(({sentAt}) => sentAt <= initialTimes.lastIncomingAt)
    .at(-1)?.id;
};
