import {useState} from 'react';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import UserSearchList from '../../components/common/UserSearchList';
import {useUser} from '../../hooks/auth/useUser';
import {useRecentPeerIds} from '../../hooks/chats/useRecentPeerIds';
import {useOperation} from '../../hooks/common/useAction';
import {useInvitationToast} from '../../hooks/sos/useSosContacts';

const SosAddUserScreen = ({navigation}) => {
  const showOutcome = useInvitationToast();
  const recentPeerIds = useRecentPeerIds();
  const [selectedUser, setSelectedUser] = useState(null);
  // A suggestion holds only an id.
  const {displayName, handle} = {...useUser(selectedUser?.id), ...selectedUser};
  const [addContact, isSaving] = useOperation('addSosUserContact', {
    onSuccess: result => {
      showOutcome(result);
      navigation.goBack();
    },
  });

  return (
    <Screen header={<ScreenHeader title="Add an Earshot contact" />}>
      <UserSearchList
        suggestedUserIds={recentPeerIds}
        onSelect={setSelectedUser}
      />
      {selectedUser && (
        <ConfirmDialog
          isVisible
          title={`Invite ${displayName}?`}
          message={`Once @${handle} accepts, they’ll get your SOS alerts and see where you are during one.`}
          confirmLabel="Send invitation"
          isDestructive={false}
          isPending={isSaving}
          onConfirm={() => addContact({userId: selectedUser.id})}
          onCancel={() => setSelectedUser(null)}
        />
      )}
    </Screen>
  );
};

export default SosAddUserScreen;
