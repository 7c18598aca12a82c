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

const SosCountdown = ({onCancel}) => {
  const remainingSeconds = useSosRemainingSeconds();
  const recipients = useSosRecipients();
  const {finishCountdown} = useSosActions();
  const audience = recipients
    ? formatCount(recipients.length, 'contact')
    : 'Your contacts';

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
        message={`${audience} will be alerted unless you cancel.`}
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
