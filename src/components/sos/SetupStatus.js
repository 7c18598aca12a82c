import {isSosRecipient} from '../../../functions/shared/sos';
import {formatCount} from '../../utils/format';
import Banner from '../common/Banner';
import PermissionWarning from './PermissionWarning';

const getReadinessBanner = recipients => {
  if (recipients.length === 0) {
    return {
      icon: 'shield-account-outline',
      title: 'Choose who gets your SOS',
      message:
        'Contacts get alerts once they confirm. Include a phone number: a text arrives without the app.',
    };
  }
  if (recipients.every(({contactUserId}) => contactUserId)) {
    return {
      tone: 'warning',
      icon: 'message-alert-outline',
      title: 'Add a text message contact',
      message:
        'Your contacts will miss your SOS if Earshot isn’t running on their phones.',
    };
  }
  return {
    tone: 'success',
    icon: 'shield-check',
    title: 'SOS is ready',
    message: `The red button alerts ${formatCount(recipients.length, 'contact')}.`,
  };
};

const SetupStatus = ({contacts}) => (
  <>
    <Banner {...getReadinessBanner(contacts.filter(isSosRecipient))} />
    <PermissionWarning
      permissionName="notifications"
      message="Notifications are off, so you can’t receive SOS alerts outside the app."
    />
    <PermissionWarning
      permissionName="location"
      message="Location is off, so your SOS won’t say where you are."
    />
  </>
);

export default SetupStatus;
