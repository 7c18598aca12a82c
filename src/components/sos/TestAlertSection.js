import {useServerTime} from '../../hooks/common/useServerTime';
import {
  useLatestSosEvent,
  useSendTestAlert,
  useSosDeliveries,
} from '../../hooks/sos/useSosAlert';
import {formatRelativeTime} from '../../utils/format';
import {createId} from '../../utils/ids';
import Icon from '../common/Icon';
import ListItem from '../common/ListItem';
import Section from '../common/Section';
import Spinner from '../common/Spinner';
import DeliveryRow from './DeliveryRow';

const TestAlertSection = () => {
  const nowMs = useServerTime();
  const event = useLatestSosEvent({isTest: true});
  const deliveries = useSosDeliveries(event?.id);
  const [sendTestAlert, isSending] = useSendTestAlert();
  return (
    <Section
      title="Try it out"
      note={
        event && `Last test: ${formatRelativeTime(event.startedAt, nowMs)}`
      }>
      <ListItem
        icon="bell-check-outline"
        title="Send a test alert"
        aria-label="Send a test alert"
        subtitle="Marked as a test, without your location."
        trailing={
          isSending ? (
            <Spinner label="Sending" />
          ) : (
            <Icon name="send-outline" color="accent" />
          )
        }
        onPress={() => sendTestAlert(createId())}
      />
      {deliveries?.map(delivery => (
        <DeliveryRow key={delivery.id} delivery={delivery} />
      ))}
    </Section>
  );
};

export default TestAlertSection;
