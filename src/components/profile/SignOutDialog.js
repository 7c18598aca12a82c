import {useSignOut} from '../../hooks/auth/useAuthActions';
import {useUnsentItemCount} from '../../hooks/profile/useAccount';
import {formatCount} from '../../utils/format';
import ConfirmDialog from '../common/ConfirmDialog';

const SignOutDialog = ({isVisible, onCancel}) => {
  const [signOut, isSigningOut] = useSignOut();
  const unsentCount = useUnsentItemCount();
  const paragraphs = [
    'This phone will stop receiving channels, messages and SOS alerts.',
    unsentCount > 0 &&
      `${formatCount(unsentCount, 'item hasn’t', 'items haven’t')} been sent yet and will be lost.`,
  ];

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="Sign out?"
      message={paragraphs.filter(Boolean).join('\n\n')}
      confirmLabel="Sign out"
      isPending={isSigningOut}
      onConfirm={signOut}
      onCancel={onCancel}
    />
  );
};

export default SignOutDialog;
