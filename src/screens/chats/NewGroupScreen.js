import {useState} from 'react';
import MemberPicker from '../../components/chats/MemberPicker';
import {useUserId} from '../../hooks/auth/useUser';
import {ROUTES} from '../../navigation/routes';
import {createId} from '../../utils/ids';

const NewGroupScreen = ({navigation}) => {
  // A retry repeats the id, also with other members, so it creates one group.
  const [chatId] = useState(createId);

  return (
    <MemberPicker
      title="New group"
      memberIds={[useUserId()]}
      submitLabel="Next"
      onSubmit={memberIds =>
        navigation.navigate(ROUTES.NAME_GROUP, {chatId, memberIds})
      }
    />
  );
};

export default NewGroupScreen;
