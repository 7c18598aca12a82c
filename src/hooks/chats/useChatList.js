import {useMemo, useState} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {
  CHAT_PAGE_SIZE,
  MAX_LISTED_CHAT_COUNT,
} from '../../../functions/shared/chats';
import {
  getChats,
  getMutedChats,
  getOwnChatReceipts,
} from '../../store/chats/chatEndpoints';
import {selectMessageJobs} from '../../store/chats/messageJobs';
import {createChatListItems} from '../../utils/chatList';
import {useBlockedUserIds} from '../auth/useBlockedUserIds';
import {useUserId} from '../auth/useUser';
import {useListener} from '../common/useListener';

/** Returns value, or the previous one while a longer list loads. */
const useLastKnown = value => {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
};

/** Returns a DataList source of the items of createChatListItems. */
export const useChatList = () => {
  const userId = useUserId();
  const [chatCount, setChatCount] = useState(CHAT_PAGE_SIZE);
  const listener = useListener(getChats, chatCount);
  const chats = useLastKnown(listener.data);
  const receipts = useLastKnown(
    useListener(getOwnChatReceipts, chatCount).data,
  );
  const {data: mutedChats} = useListener(getMutedChats);
  const blockedUserIds = useBlockedUserIds();
  const queuedChatIds = useSelector(
    state => selectMessageJobs(state).map(job => job.payload.chatId),
    shallowEqual,
  );

  const data = useMemo(
    () =>
      chats &&
      createChatListItems(chats, {
        userId,
        receipts,
        mutedChats,
        blockedUserIds,
        queuedChatIds,
      }),
    [blockedUserIds, chats, mutedChats, queuedChatIds, receipts, userId],
  );

  const loadMore = () => {
    if (listener.data?.length === chatCount) {
      setChatCount(Math.min(2 * chatCount, MAX_LISTED_CHAT_COUNT));
    }
  };

  return {
    ...listener,
    data,
    isLoading: listener.isLoading && !data,
    isLoadingMore: listener.isLoading && Boolean(data),
    loadMore,
  };
};
