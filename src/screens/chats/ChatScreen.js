import ChatHeader from '../../components/chats/ChatHeader';
import ChatLoader from '../../components/chats/ChatLoader';
import ChatThread from '../../components/chats/ChatThread';
import VerificationBanner from '../../components/chats/VerificationBanner';
import Screen from '../../components/common/Screen';

const ChatScreen = ({route}) => (
  <ChatLoader params={route.params}>
    {chat => (
      <Screen header={<ChatHeader chat={chat} />}>
        <VerificationBanner chat={chat} />
        <ChatThread chat={chat} />
      </Screen>
    )}
  </ChatLoader>
);

export default ChatScreen;
