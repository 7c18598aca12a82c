import {useUserId, useUserListener} from '../hooks/auth/useUser';
import SignInScreen from '../screens/auth/SignInScreen';
import LaunchNavigator from './LaunchNavigator';
import ProfileSetupNavigator from './ProfileSetupNavigator';
import SignedInNavigator from './SignedInNavigator';

const RootNavigator = () => {
  const userId = useUserId();
  const {data: user, error, retry} = useUserListener(userId);

  if (!userId) {
    return <SignInScreen />;
  }
  if (user === undefined) {
    return <LaunchNavigator error={error} onRetry={retry} />;
  }
  return user ? <SignedInNavigator /> : <ProfileSetupNavigator />;
};

export default RootNavigator;
