import ChatLoader from '../../components/chats/ChatLoader';
import ChatOverview from '../../components/chats/ChatOverview';
import DirectChatOptions from '../../components/chats/DirectChatOptions';
import GroupOptions from '../../components/chats/GroupOptions';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import {useLeaveGroup} from '../../hooks/chats/useChat';

const ChatDetailsScreen = ({navigation, route}) => {
  // Leaving unmounts the content before the operation returns.
  const [leaveGroup, isLeaving] = useLeaveGroup({
    onSuccess: () => navigation.popToTop(),
  });

  return (
    <ChatLoader params={route.params}>
      {chat => (
        <Screen header={<ScreenHeader title="Chat details" />}>
          <ScrollContent>
            <ChatOverview chat={chat} />
            {chat.kind === 'group' ? (
              <GroupOptions
                chat={chat}
                isLeaving={isLeaving}
                onLeave={() => leaveGroup(chat.id)}
              />
            ) : (
              !chat.deletedMemberId && <DirectChatOptions chat={chat} />
            )}
          </ScrollContent>
        </Screen>
      )}
    </ChatLoader>
  );
};

export default ChatDetailsScreen;
