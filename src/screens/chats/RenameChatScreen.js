import ChatLoader from '../../components/chats/ChatLoader';
import GroupNameForm from '../../components/chats/GroupNameForm';
import {useOperation} from '../../hooks/common/useAction';

const RenameChatScreen = ({navigation, route}) => {
  const [renameGroup, isPending] = useOperation('renameGroup', {
    onSuccess: navigation.goBack,
  });
  return (
    <ChatLoader params={route.params}>
      {chat => (
        <GroupNameForm
          heading="Rename group"
          title={chat.title}
          submitLabel="Save"
          isPending={isPending}
          onSubmit={({title}) => renameGroup({chatId: chat.id, title})}
        />
      )}
    </ChatLoader>
  );
};

export default RenameChatScreen;
