import {useNavigation} from '@react-navigation/native';
import {useSosActions} from '../../hooks/sos/useSosAlert';
import {useSosContacts, useSosRecipients} from '../../hooks/sos/useSosContacts';
import {ROUTES} from '../../navigation/routes';
import Button from '../common/Button';
import SosHero from './SosHero';
import SosLayout from './SosLayout';

const IdleSos = () => {
  const navigation = useNavigation();
  const {startCountdown} = useSosActions();
  const {data: contacts} = useSosContacts();
  const recipients = useSosRecipients();

  if (recipients?.length !== 0) {
    return (
      <SosLayout
        action={
          <Button label="Start SOS" variant="danger" onPress={startCountdown} />
        }>
        <SosHero
          color="primary"
          icon="shield-outline"
          title="No SOS is active"
          message="If you start one, you have 5 seconds to cancel."
        />
      </SosLayout>
    );
  }
  const hasPendingContact = contacts.some(
    ({state, isIncluded}) => state === 'pending' && isIncluded,
  );
  return (
    <SosLayout
      action={
        <Button
          label="Set up SOS"
          icon="account-plus"
          onPress={() => navigation.navigate(ROUTES.SOS_SETUP)}
        />
      }>
      <SosHero
        color="privateBadge"
        icon="account-alert"
        title="No one to alert yet"
        message="SOS needs a contact who has confirmed and is included in alerts. In an emergency, call now."
      />
      {hasPendingContact && (
        <Button
          label="Send to whoever confirms"
          variant="dangerText"
          isCompact
          onPress={startCountdown}
        />
      )}
    </SosLayout>
  );
};

export default IdleSos;
