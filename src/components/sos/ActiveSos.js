import {useState} from 'react';
import {useDeliveryProblem} from '../../hooks/sos/useDeliveryProblem';
import {
  useLatestSosEvent,
  useSosActions,
  useSosDeliveries,
} from '../../hooks/sos/useSosAlert';
import {useSosRecipients} from '../../hooks/sos/useSosContacts';
import {formatClockTime} from '../../utils/format';
import Button from '../common/Button';
import ConfirmDialog from '../common/ConfirmDialog';
import Footnote from '../common/Footnote';
import Section from '../common/Section';
import DeliveryProblem from './DeliveryProblem';
import DeliveryRow from './DeliveryRow';
import OwnLocationCard from './OwnLocationCard';
import SosHero from './SosHero';
import SosLayout from './SosLayout';

/** Returns a row for each contact, in the order that their deliveries will have. */
const createQueuedRows = contacts =>
  contacts
    .map(contact => ({...contact, contactId: contact.id, state: 'queued'}))
    .sort((a, b) => (a.id < b.id ? -1 : 1));

const ActiveSos = ({alert}) => {
  const {endAlert} = useSosActions();
  const latestEvent = useLatestSosEvent({isTest: false});
  const deliveries = useSosDeliveries(alert.id);
  const recipients = useSosRecipients() ?? [];
  const [isConfirming, setIsConfirming] = useState(false);

  const event = latestEvent?.id === alert.id ? latestEvent : null;
  const problem = useDeliveryProblem(alert, event);
  const isSent = alert.phase === 'active';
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
      {rows.length > 0 && (
        <Section>
          {rows.map(delivery => (
            <DeliveryRow key={delivery.contactId} delivery={delivery} />
          ))}
        </Section>
      )}
      {alert.isSharingLocation && (
        <Footnote icon="cellphone-check">
          Don’t close Earshot until you’re safe.
        </Footnote>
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
