import {useHasElapsed} from '../hooks/common/useHasElapsed';
import {useSosAlert} from '../hooks/sos/useSosAlert';
import LaunchScreen from '../screens/auth/LaunchScreen';
import SosNavigator from './SosNavigator';

// A normal launch ends sooner, and must not flash the SOS button.
export const SOS_BUTTON_DELAY_MS = 1000;

const LaunchNavigator = ({error, onRetry}) => {
  const isSlow = useHasElapsed(SOS_BUTTON_DELAY_MS);
  const alert = useSosAlert();
  const launchScreen = <LaunchScreen error={error} onRetry={onRetry} />;

  return error || alert || isSlow ? (
    <SosNavigator>{launchScreen}</SosNavigator>
  ) : (
    launchScreen
  );
};

export default LaunchNavigator;
