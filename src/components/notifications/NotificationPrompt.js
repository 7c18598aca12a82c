import {usePermission} from '../../hooks/common/usePermission';
import {useNotificationSettings} from '../../hooks/notifications/useNotificationSettings';
import Banner from '../common/Banner';

/** Explains the permission before the system asks, which it does only once. */
const NotificationPrompt = ({style}) => {
  const {status, requestPermission} = usePermission('notifications');
  const {isPromptDismissed, dismissPrompt} = useNotificationSettings();

  const handleAllow = () => {
    dismissPrompt();
    requestPermission();
  };

  return status === 'undetermined' && !isPromptDismissed ? (
    <Banner
      icon="bell-ring-outline"
      message="Get alerts for calls and SOS."
      actionLabel="Allow"
      onAction={handleAllow}
      onDismiss={dismissPrompt}
      style={style}
    />
  ) : null;
};

export default NotificationPrompt;
