import {useComposeAlertSms} from '../../hooks/sos/useSosAlert';
import Banner from '../common/Banner';
import Button from '../common/Button';

const PROBLEMS_BY_NAME = {
  noConnection: {
    icon: 'cloud-off-outline',
    title: 'Not sent – no connection',
    message: 'Trying again every 10 seconds.',
  },
  rateLimited: {
    title: 'Not sent – too many alerts',
    message: 'It will go out within 5 minutes.',
  },
  slowRequest: {
    title: 'This is taking longer than usual',
    message: 'Earshot keeps trying.',
  },
  noRecipients: {
    title: 'No one is getting your SOS',
    message: 'A contact is alerted as soon as they confirm.',
  },
  noneSent: {
    title: 'No one has been reached yet',
    message: 'Text or call them yourself if you can.',
  },
  someFailed: {
    tone: 'warning',
    message: 'Not everyone was reached.',
  },
  unseen: {
    tone: 'warning',
    icon: 'eye-off-outline',
    message: 'No one has marked your SOS as seen yet.',
  },
  disconnected: {
    tone: 'warning',
    icon: 'cloud-off-outline',
    message: 'You’re offline. Updates resume when you reconnect.',
  },
};

/** Shows a result of useDeliveryProblem, and offers the phone's own SMS instead. */
const DeliveryProblem = ({name}) => {
  const [composeSms] = useComposeAlertSms();
  const problem = PROBLEMS_BY_NAME[name];
  return problem.tone === 'warning' ? (
    <Banner {...problem} actionLabel="Text them" onAction={composeSms} />
  ) : (
    <>
      <Banner tone="error" aria-live="assertive" {...problem} />
      <Button
        label="Text from my phone"
        icon="message-alert"
        isCompact
        onPress={composeSms}
      />
    </>
  );
};

export default DeliveryProblem;
