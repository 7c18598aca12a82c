import {useToday} from '../../hooks/chats/useToday';
import DataList from '../common/DataList';
import ChatListRow from './ChatListRow';

/** Shows either the requests or the accepted chats of a useChatList source. */
const ChatList = ({source, showsRequests = false, ...props}) => {
  const todayMs = useToday();
  const data = source.data?.filter(item => item.isRequest === showsRequests);
  return (
    <DataList
      source={{...source, data}}
      renderItem={({item}) => <ChatListRow {...item} todayMs={todayMs} />}
      {...props}
    />
  );
};

export default ChatList;
