import {StyleSheet} from 'react-native';
import {
  useSosActions,
  useSosRemainingSeconds,
} from '../../hooks/sos/useSosAlert';
import {useSosRecipients} from '../../hooks/sos/useSosContacts';
import {formatCount} from '../../utils/format';
import Button from '../common/Button';
import SosHero from './SosHero';
import SosLayout from './SosLayout';

const formatAudience = recipients => {
  if (!recipients) {
    return 'Your contacts';
  }
  return recipients.length > 0
    ? formatCount(recipients.length, 'contact')
    : 'Whoever confirms';
};

const SosCountdown = ({onCancel}) => {
  const remainingSeconds = useSosRemainingSeconds();
  const recipients = useSosRecipients();
  const {finishCountdown} = useSosActions();

  return (
    <SosLayout
      hasBackButton={false}
      action={
        <Button
          label="Cancel"
          icon="close"
          variant="inverse"
          onPress={onCancel}
        />
      }>
      <SosHero
        color="danger"
        label={String(remainingSeconds)}
        title="About to send SOS"
        message={`${formatAudience(recipients)} will be alerted unless you cancel.`}
      />
      <Button
        label="Send now"
        variant="dangerText"
        onPress={finishCountdown}
        style={styles.sendButton}
      />
    </SosLayout>
  );
};

const styles = StyleSheet.create({sendButton: {alignSelf: 'center'}});

export default SosCountdown;
