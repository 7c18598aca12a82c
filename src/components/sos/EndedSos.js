import {useNavigation} from '@react-navigation/native';
import {useConnectivity} from '../../hooks/common/useConnectivity';
import {
  useComposeSafeSms,
  useSosRequestError,
} from '../../hooks/sos/useSosAlert';
import Button from '../common/Button';
import SosHero from './SosHero';
import SosLayout from './SosLayout';

const HEROES_BY_STATE = {
  ending: {
    color: 'primary',
    icon: 'shield-sync',
    title: 'Ending your SOS…',
    message: 'Your phone has stopped sharing your location.',
  },
  delayed: {
    color: 'privateBadge',
    icon: 'cloud-off-outline',
    title: 'No connection yet',
    message:
      'Anyone who was alerted doesn’t know yet that you’re safe. Keep Earshot open so that it can tell them.',
  },
  resolved: {
    color: 'success',
    icon: 'shield-check',
    title: 'Your SOS has ended',
    message:
      'Your location is no longer shared, and your contacts are being told that you’re safe.',
  },
  cancelled: {
    color: 'success',
    icon: 'shield-check',
    title: 'SOS cancelled',
    message:
      'Earshot hadn’t alerted anyone. If you texted someone yourself, tell them you’re safe.',
  },
};

const EndedSos = ({state}) => {
  const navigation = useNavigation();
  const {isOnline} = useConnectivity();
  const requestError = useSosRequestError();
  const [composeSms] = useComposeSafeSms();
  const isDelayed = state === 'ending' && (!isOnline || requestError);
  return (
    <SosLayout action={<Button label="Done" onPress={navigation.goBack} />}>
      <SosHero {...HEROES_BY_STATE[isDelayed ? 'delayed' : state]} />
      {(isDelayed || state === 'cancelled') && (
        <Button
          label="Text them that I’m safe"
          icon="message-check"
          variant="text"
          isCompact
          onPress={composeSms}
        />
      )}
    </SosLayout>
  );
};

export default EndedSos;
