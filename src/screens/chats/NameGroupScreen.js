import GroupNameForm from '../../components/chats/GroupNameForm';
import Section from '../../components/common/Section';
import UserListItem from '../../components/common/UserListItem';
import {useOperation} from '../../hooks/common/useAction';
import {ROUTES} from '../../navigation/routes';

const NameGroupScreen = ({navigation, route}) => {
  const {chatId, memberIds} = route.params;
  const [createGroup, isPending] = useOperation('createGroup', {
    onSuccess: () => {
      navigation.popToTop();
      navigation.navigate(ROUTES.CHAT, {chatId});
    },
  });

  return (
    <GroupNameForm
      heading="Name the group"
      submitLabel="Create group"
      isPending={isPending}
      onSubmit={({title}) =>
        createGroup({chatId, title, memberIds, submittedAtMs: Date.now()})
      }>
      <Section title="Members">
        {memberIds.map(memberId => (
          <UserListItem key={memberId} userId={memberId} />
        ))}
      </Section>
    </GroupNameForm>
  );
};

export default NameGroupScreen;
