import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {canManageRole} from '../../../functions/shared/channels';
import {useUser} from '../../hooks/auth/useUser';
import {useOperation} from '../../hooks/common/useAction';
import {ROUTES} from '../../navigation/routes';
import {getBanDialogProps} from '../../utils/channels';
import ActionSheet from '../common/ActionSheet';
import OperationDialog from './OperationDialog';

const REJOIN_NOTES_BY_TYPE = {
  public: 'They can join again unless you ban them.',
  private: 'They can join again with the code unless you replace it.',
  workplace: 'They need an admin’s approval to come back.',
};

/** The actions that a user with role can take on member, which can be null. */
const ChannelMemberSheet = ({channel, role, member, onDismiss}) => {
  const navigation = useNavigation();
  const memberId = member?.userId;
  const {displayName} = useUser(memberId);
  const [dialogProps, setDialogProps] = useState(null);
  const [setRole] = useOperation('setChannelRole');
  const input = {channelId: channel.id, memberId};
  const isAdmin = member?.role === 'admin';

  const ownerActions = [
    {
      icon: isAdmin ? 'shield-off-outline' : 'shield-account-outline',
      title: isAdmin ? 'Remove as admin' : 'Make admin',
      onPress: () => setRole({...input, role: isAdmin ? 'member' : 'admin'}),
    },
    {
      icon: 'crown-outline',
      title: 'Make owner',
      onPress: () =>
        setDialogProps({
          operationName: 'transferChannel',
          input,
          title: `Make ${displayName} the owner?`,
          message: 'You become an admin. Only the new owner can undo this.',
          confirmLabel: 'Transfer ownership',
        }),
    },
  ];

  const removalActions = [
    {
      icon: 'account-remove-outline',
      title: 'Remove from channel',
      isDestructive: true,
      onPress: () =>
        setDialogProps({
          operationName: 'removeChannelMember',
          input,
          title: `Remove ${displayName}?`,
          message: `They stop hearing this channel at once. ${REJOIN_NOTES_BY_TYPE[channel.type]}`,
          confirmLabel: 'Remove',
        }),
    },
    {
      icon: 'cancel',
      title: 'Ban from channel',
      isDestructive: true,
      onPress: () => setDialogProps(getBanDialogProps(input, displayName)),
    },
  ];

  return (
    <>
      <ActionSheet
        isVisible={member !== null}
        title={displayName}
        onDismiss={onDismiss}
        actions={[
          {
            icon: 'account-outline',
            title: 'View profile',
            onPress: () =>
              navigation.navigate(ROUTES.USER_PROFILE, {userId: memberId}),
          },
          ...(role === 'owner' ? ownerActions : []),
          ...(canManageRole(role, member?.role) ? removalActions : []),
        ]}
      />
      {dialogProps && (
        <OperationDialog
          {...dialogProps}
          onDismiss={() => setDialogProps(null)}
        />
      )}
    </>
  );
};

export default ChannelMemberSheet;
