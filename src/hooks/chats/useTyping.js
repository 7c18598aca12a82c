import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {getTypingMembers} from '../../store/chats/chatEndpoints';
import {reportTyping} from '../../store/chats/chatThunks';
import {getServerTime} from '../../store/common/serverTime';
import {useBlockedUserIds} from '../auth/useBlockedUserIds';
import {useUserId} from '../auth/useUser';
import {useEffectEvent} from '../common/useEffectEvent';
import {useListener} from '../common/useListener';

const REPORT_INTERVAL_MS = 5000;
const TYPING_TIMEOUT_MS = 10000;

/**
 * setTyping(isTyping) reports at a limited rate. resetTyping follows a send and
 * writes nothing, since the message itself ends the indicator.
 */
export const useTypingReporter = chatId => {
  const dispatch = useDispatch();
  const reportedAtRef = useRef(0);

  const setTyping = isTyping => {
    const isDue = isTyping
      ? Date.now() - reportedAtRef.current > REPORT_INTERVAL_MS
      : reportedAtRef.current > 0;
    if (isDue) {
      reportedAtRef.current = isTyping ? Date.now() : 0;
      dispatch(reportTyping(chatId, isTyping));
    }
  };

  const handleUnmount = useEffectEvent(() => setTyping(false));
  useEffect(() => () => handleUnmount(), []);

  return {
    setTyping,
    resetTyping: () => {
      reportedAtRef.current = 0;
    },
  };
};

/** Returns the ids of the other members who have typed since their last message. */
export const useTypingMemberIds = (chatId, messages) => {
  const dispatch = useDispatch();
  const userId = useUserId();
  const blockedUserIds = useBlockedUserIds();
  const {data = []} = useListener(getTypingMembers, chatId);
  const [expiredAtMs, setExpiredAtMs] = useState(0);
  const nowMs = Math.max(dispatch(getServerTime()), expiredAtMs);
  const members = data.filter(
    ({id, updatedAt}) =>
      id !== userId &&
      !blockedUserIds.has(id) &&
      updatedAt + TYPING_TIMEOUT_MS > nowMs &&
      !messages.some(
        ({senderId, sentAt}) => senderId === id && sentAt >= updatedAt,
      ),
  );
  const nextExpiryMs =
    Math.min(...members.map(({updatedAt}) => updatedAt)) + TYPING_TIMEOUT_MS;

  useEffect(() => {
    if (nextExpiryMs === Infinity) {
      return undefined;
    }
    const timer = setTimeout(
      () => setExpiredAtMs(nextExpiryMs),
      Math.min(nextExpiryMs - dispatch(getServerTime()), TYPING_TIMEOUT_MS),
    );
    return () => clearTimeout(timer);
  }, [dispatch, nextExpiryMs]);

  return members.map(({id}) => id);
};
