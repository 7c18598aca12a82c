import {memo} from 'react';
import ContactListItem from './ContactListItem';
import StatusLabel from './StatusLabel';

const STATUSES = {
  queued: {icon: 'clock-outline', color: 'secondaryText', label: 'Queued'},
  sent: {icon: 'check', color: 'text', label: 'Sent', note: 'not seen yet'},
  seen: {icon: 'check-all', color: 'receiving', label: 'Seen'},
  retrying: {
    icon: 'refresh',
    color: 'warning',
    label: 'Failed',
    note: 'retrying',
  },
  failed: {icon: 'alert-circle-outline', color: 'dangerText', label: 'Failed'},
  revoked: {icon: 'cancel', color: 'dangerText', label: 'Opted out'},
};

const getStatusName = ({state, isRevoked, nextAttemptAt}) => {
  if (isRevoked) {
    return 'revoked';
  }
  return state === 'failed' && nextAttemptAt ? 'retrying' : state;
};

const DeliveryRow = ({delivery}) => (
  <ContactListItem
    accessible
    aria-live="polite"
    contact={delivery}
    subtitle={delivery.contactUserId ? 'In the app' : 'Text message'}
    trailing={<StatusLabel {...STATUSES[getStatusName(delivery)]} />}
  />
);

export default memo(DeliveryRow);
