import {useHasElapsed} from '../hooks/common/useHasElapsed';
import {useSosAlert} from '../hooks/sos/useSosAlert';
import LaunchScreen from '../screens/auth/LaunchScreen';
import SosNavigator from './SosNavigator';

// A normal launch ends sooner, and must not flash the SOS button.
export const SOS_BUTTON_DELAY_MS = 1000;

const LaunchNavigator = ({error, onRetry}) => {
  const isSlow = useHasElapsed(SOS_BUTTON_DELAY_MS);
  const alert = useSosAlert();
  // An offline launch has this error until its cached profile has been read.
  const hasFailed = error && error.code !== 'offline';

  return hasFailed || alert || isSlow ? (
    <SosNavigator>
      <LaunchScreen error={error} onRetry={onRetry} />
    </SosNavigator>
  ) : (
    <LaunchScreen />
  );
};

export default LaunchNavigator;
