import {useSosAlert} from '../hooks/sos/useSosAlert';
import CreateProfileScreen from '../screens/auth/CreateProfileScreen';
import SosNavigator from './SosNavigator';

/** An SOS from the launch screen must stay reachable, so that it can be ended. */
const ProfileSetupNavigator = () =>
  useSosAlert() ? (
    <SosNavigator>
      <CreateProfileScreen />
    </SosNavigator>
  ) : (
    <CreateProfileScreen />
  );

export default ProfileSetupNavigator;
