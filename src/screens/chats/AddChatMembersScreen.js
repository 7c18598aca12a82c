import ChatLoader from '../../components/chats/ChatLoader';
import MemberPicker from '../../components/chats/MemberPicker';
import {useOperation} from '../../hooks/common/useAction';

const AddChatMembersScreen = ({navigation, route}) => {
  const [addMembers, isPending] = useOperation('addGroupMembers', {
    onSuccess: navigation.goBack,
  });
  return (
    <ChatLoader params={route.params}>
      {chat => (
        <MemberPicker
          title="Add people"
          memberIds={chat.memberIds}
          submitLabel="Add"
          isPending={isPending}
          onSubmit={memberIds => addMembers({chatId: chat.id, memberIds})}
        />
      )}
    </ChatLoader>
  );
};

export default AddChatMembersScreen;
