import {useUser} from '../../hooks/auth/useUser';
import {useOperation} from '../../hooks/common/useAction';
import {useToast} from '../../hooks/common/useToast';
import ConfirmDialog from '../common/ConfirmDialog';

const BlockUserDialog = ({userId, isVisible, onDismiss, onBlocked}) => {
  const {displayName} = useUser(userId);
  const {showToast} = useToast();
  const [blockUser, isBlocking] = useOperation('blockUser', {
    onSuccess: () => {
      showToast({message: `You blocked ${displayName}.`, tone: 'success'});
      onDismiss();
      onBlocked?.();
    },
  });

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={`Block ${displayName}?`}
      message="You won’t see what they post, and they can’t message, call or follow you. SOS alerts between you end. They aren’t notified, and can still see your status and community posts."
      confirmLabel="Block"
      isPending={isBlocking}
      onConfirm={() => blockUser({userId})}
      onCancel={onDismiss}
    />
  );
};

export default BlockUserDialog;
