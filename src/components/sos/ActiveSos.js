import {useState} from 'react';
import {useConnectivity} from '../../hooks/common/useConnectivity';
import {
  useLatestSosEvent,
  useSosActions,
  useSosDeliveries,
  useSosRequestError,
} from '../../hooks/sos/useSosAlert';
import {useSosRecipients} from '../../hooks/sos/useSosContacts';
import {formatClockTime} from '../../utils/format';
import Button from '../common/Button';
import ConfirmDialog from '../common/ConfirmDialog';
import Section from '../common/Section';
import DeliveryProblem from './DeliveryProblem';
import DeliveryRow from './DeliveryRow';
import OwnLocationCard from './OwnLocationCard';
import SosHero from './SosHero';
import SosLayout from './SosLayout';

const getUnsentProblem = (isOnline, requestError) => {
  if (isOnline && requestError?.code === 'rate-limited') {
    return 'rateLimited';
  }
  return !isOnline || requestError ? 'noConnection' : null;
};

const getSentProblem = (isOnline, event, deliveries) => {
  if (event?.deliveryCount === 0) {
    return 'noRecipients';
  }
  if (
    deliveries?.some(({state, isRevoked}) => state === 'failed' && !isRevoked)
  ) {
    return 'deliveryFailed';
  }
  return isOnline ? null : 'disconnected';
};

/** Returns a row for each contact, in the order that their deliveries will have. */
const createQueuedRows = contacts =>
  contacts
    .map(contact => ({...contact, contactId: contact.id, state: 'queued'}))
    .sort((a, b) => (a.id < b.id ? -1 : 1));

const ActiveSos = ({alert}) => {
  const {endAlert} = useSosActions();
  const {isOnline} = useConnectivity();
  const requestError = useSosRequestError();
  const latestEvent = useLatestSosEvent({isTest: false});
  const deliveries = useSosDeliveries(alert.id);
  const recipients = useSosRecipients() ?? [];
  const [isConfirming, setIsConfirming] = useState(false);

  const event = latestEvent?.id === alert.id ? latestEvent : null;
  const isSent = alert.phase === 'active';
  const problem = isSent
    ? getSentProblem(isOnline, event, deliveries)
    : getUnsentProblem(isOnline, requestError);
  const unsentTitle = problem ? 'SOS not sent yet' : 'Sending your SOS…';
  const rows = deliveries?.length ? deliveries : createQueuedRows(recipients);

  return (
    <SosLayout
      action={
        <Button
          label="I’m safe"
          icon="shield-check"
          variant="success"
          onPress={() => setIsConfirming(true)}
        />
      }>
      <SosHero
        color="danger"
        label="SOS"
        title={isSent ? 'Your SOS is active' : unsentTitle}
        message={`Started at ${formatClockTime((event ?? alert).startedAt)}`}
      />
      {problem && <DeliveryProblem name={problem} />}
      <OwnLocationCard alert={alert} event={event} />
      {rows.length > 0 && problem !== 'noRecipients' && (
        <Section>
          {rows.map(delivery => (
            <DeliveryRow key={delivery.contactId} delivery={delivery} />
          ))}
        </Section>
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title="End your SOS?"
        message="Location sharing stops, and anyone who was alerted is told that you’re safe."
        confirmLabel="Yes, I’m safe"
        cancelLabel="Keep SOS on"
        isDestructive={false}
        onConfirm={endAlert}
        onCancel={() => setIsConfirming(false)}
      />
    </SosLayout>
  );
};

export default ActiveSos;
