import ChatList from '../../components/chats/ChatList';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import {useChatList} from '../../hooks/chats/useChatList';

const ChatRequestsScreen = ({route}) => (
  <Screen header={<ScreenHeader title="Message requests" />}>
    <ChatList
      source={useChatList()}
      showsRequests
      minItemCount={route.params.requestCount}
      emptyState={
        <EmptyState
          icon="message-check-outline"
          title="No requests"
          message="First messages from people you don’t know wait here."
        />
      }
    />
  </Screen>
);

export default ChatRequestsScreen;
