import MemberPicker from '../../components/chats/MemberPicker';
import {useUserId} from '../../hooks/auth/useUser';
import {ROUTES} from '../../navigation/routes';

const NewGroupScreen = ({navigation}) => (
  <MemberPicker
    title="New group"
    memberIds={[useUserId()]}
    submitLabel="Next"
    onSubmit={memberIds => navigation.navigate(ROUTES.NAME_GROUP, {memberIds})}
  />
);

export default NewGroupScreen;
