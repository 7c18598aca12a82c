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
  noRecipients: {
    title: 'No one was alerted',
    message: 'You had no confirmed contact for this alert.',
  },
  deliveryFailed: {
    tone: 'warning',
    message: 'Not everyone was reached. Earshot keeps trying.',
  },
  disconnected: {
    tone: 'warning',
    icon: 'cloud-off-outline',
    message: 'You’re offline. Updates resume when you reconnect.',
  },
};

/** Names what holds an alert back, and offers the phone's own SMS instead. */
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
