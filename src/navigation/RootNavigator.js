import {useUserId, useUserListener} from '../hooks/auth/useUser';
import CreateProfileScreen from '../screens/auth/CreateProfileScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import LaunchNavigator from './LaunchNavigator';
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
  return user ? <SignedInNavigator /> : <CreateProfileScreen />;
};

export default RootNavigator;
