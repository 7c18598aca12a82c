import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../../navigation/routes';
import ConfirmDialog from '../common/ConfirmDialog';

/** Replaces a dialog whose action would stop an active SOS unannounced. */
const ActiveSosDialog = ({isVisible, onCancel}) => {
  const navigation = useNavigation();

  const handleConfirm = () => {
    onCancel();
    navigation.navigate(ROUTES.SOS_TRIGGER);
  };

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="End your SOS first"
      message="Your contacts would stop getting your location without being told that you’re safe."
      confirmLabel="Open my SOS"
      isDestructive={false}
      onConfirm={handleConfirm}
      onCancel={onCancel}
    />
  );
};

export default ActiveSosDialog;
