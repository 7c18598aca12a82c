import {useEffect} from 'react';
import {useToday} from '../../hooks/chats/useToday';
import DataList from '../common/DataList';
import ChatListRow from './ChatListRow';

const SCREEN_ROW_COUNT = 10;

/**
 * Shows either the requests or the accepted chats of a useChatList source. A page
 * holds both kinds, so it loads further pages until it has minItemCount.
 */
const ChatList = ({
  source,
  showsRequests = false,
  minItemCount = SCREEN_ROW_COUNT,
  ...props
}) => {
  const todayMs = useToday();
  const data = source.data?.filter(item => item.isRequest === showsRequests);

  useEffect(() => {
    if (data?.length < minItemCount) {
      source.loadMore();
    }
  });

  return (
    <DataList
      source={{
        ...source,
        data,
        isLoading: source.isLoading || source.isLoadingMore,
      }}
      renderItem={({item}) => <ChatListRow {...item} todayMs={todayMs} />}
      {...props}
    />
  );
};

export default ChatList;
