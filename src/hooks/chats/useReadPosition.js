import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {selectOwnReceipt} from '../../store/chats/chatEndpoints';
import {markChatRead} from '../../store/chats/chatThunks';
import {selectIsLocked} from '../../store/chats/identitySlice';
import {getServerTime} from '../../store/common/serverTime';
import {selectIsForeground} from '../../store/common/shellSlice';
import {
  getReadAt,
  isChatRequest,
  isUnreadMessage,
} from '../../utils/chatThread';
import {useUserId} from '../auth/useUser';
import {useEffectEvent} from '../common/useEffectEvent';

// A message is drawn before its receipt is written, and a burst needs only one.
const READ_DELAY_MS = 50;

/**
 * Marks messages as read while the user can see them, except in a request.
 * Returns `{readAt, openedAt}` as of the opening of the chat, or null until the
 * user's receipt is known. receipts is undefined while it loads.
 */
export const useReadPosition = (chat, messages, receipts) => {
  const dispatch = useDispatch();
  const store = useStore();
  const userId = useUserId();
  const isFocused = useIsFocused();
  const isReadable = useSelector(
    state => selectIsForeground(state) && !selectIsLocked(state),
  );
  const [position, setPosition] = useState(null);

  const receipt =
    selectOwnReceipt(store.getState(), chat.id) ??
    receipts?.find(({id}) => id === userId);
  const readAt = getReadAt(chat, userId, receipt);
  if (!position && (receipt || receipts)) {
    const {lastIncomingAt} = chat.members[userId];
    const openedAt = Math.max(dispatch(getServerTime()), lastIncomingAt);
    setPosition({readAt, openedAt});
  }

  const newestTimeMs =
    position &&
    messages.find(message => isUnreadMessage(message, userId, position.readAt))
      ?.sentAt;
  const canMarkRead = isFocused && isReadable && !isChatRequest(chat, userId);

  const markRead = useEffectEvent(() => {
    if (newestTimeMs > readAt) {
      dispatch(markChatRead(chat.id, newestTimeMs));
    }
  });
  useEffect(() => {
    if (!canMarkRead) {
      return undefined;
    }
    const timer = setTimeout(() => markRead(), READ_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canMarkRead, newestTimeMs]);

  return position;
};
