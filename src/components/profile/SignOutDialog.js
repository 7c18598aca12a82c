import {useSignOut} from '../../hooks/auth/useAuthActions';
import {useIsRecoveryCodeUnsaved} from '../../hooks/chats/useRecovery';
import {useUnsentItemCount} from '../../hooks/profile/useAccount';
import {useSosAlert} from '../../hooks/sos/useSosAlert';
import {formatCount} from '../../utils/format';
import ConfirmDialog from '../common/ConfirmDialog';
import ActiveSosDialog from './ActiveSosDialog';

const SignOutDialog = ({isVisible, onCancel}) => {
  const [signOut, isSigningOut] = useSignOut();
  const unsentCount = useUnsentItemCount();
  const isRecoveryCodeUnsaved = useIsRecoveryCodeUnsaved();
  const Dialog = useSosAlert() ? ActiveSosDialog : ConfirmDialog;
  const paragraphs = [
    'This phone will stop receiving channels, messages and SOS alerts.',
    unsentCount > 0 &&
      `${formatCount(unsentCount, 'item hasn’t', 'items haven’t')} been sent yet and will be lost.`,
    isRecoveryCodeUnsaved &&
      'You haven’t saved your recovery code. Without it, you may never read your chat history again.',
  ];

  return (
    <Dialog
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
