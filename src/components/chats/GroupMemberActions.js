import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useUser, useUserId} from '../../hooks/auth/useUser';
import {useOperation} from '../../hooks/common/useAction';
import {ROUTES} from '../../navigation/routes';
import BottomSheet from '../common/BottomSheet';
import ConfirmDialog from '../common/ConfirmDialog';
import ListItem from '../common/ListItem';

const GroupMemberActions = ({chat, memberId, onDismiss}) => {
  const navigation = useNavigation();
  const isAdmin = useUserId() === chat.adminId;
  const {displayName} = useUser(memberId);
  const [isConfirming, setIsConfirming] = useState(false);
  const [removeMember, isRemoving] = useOperation('removeGroupMember', {
    onSuccess: onDismiss,
  });
  const userParams = {userId: memberId};
  const memberParams = {chatId: chat.id, memberId};

  const openScreen = (routeName, params) => {
    onDismiss();
    navigation.navigate(routeName, params);
  };

  return (
    <>
      <BottomSheet
        isVisible={!isConfirming}
        title={displayName}
        onDismiss={onDismiss}>
        <ListItem
          icon="message-text-outline"
          title="Message"
          onPress={() => openScreen(ROUTES.CHAT, userParams)}
        />
        <ListItem
          icon="account-outline"
          title="View profile"
          onPress={() => openScreen(ROUTES.USER_PROFILE, userParams)}
        />
        <ListItem
          icon="shield-key-outline"
          title="Safety code"
          onPress={() => openScreen(ROUTES.SAFETY_CODE, memberParams)}
        />
        {isAdmin && (
          <ListItem
            icon="account-remove-outline"
            title="Remove from group"
            isDestructive
            onPress={() => setIsConfirming(true)}
          />
        )}
      </BottomSheet>
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Remove ${displayName}?`}
        message="They won’t be able to read this group anymore."
        confirmLabel="Remove"
        isPending={isRemoving}
        onConfirm={() => removeMember(memberParams)}
        onCancel={onDismiss}
      />
    </>
  );
};

export default GroupMemberActions;
