import {StyleSheet, View} from 'react-native';
import BrandMark from '../../components/auth/BrandMark';
import Button from '../../components/common/Button';
import ErrorState from '../../components/common/ErrorState';
import Screen from '../../components/common/Screen';
import Spinner from '../../components/common/Spinner';
import {useSignOut} from '../../hooks/auth/useAuthActions';
import {spacing} from '../../theme/tokens';

/** Shown until the profile of the signed-in user is known. */
const LaunchScreen = ({error, onRetry}) => {
  const [signOut] = useSignOut();
  return (
    <Screen>
      {error ? (
        <>
          <ErrorState error={error} onRetry={onRetry} />
          <Button label="Sign out" variant="text" onPress={signOut} />
        </>
      ) : (
        <View style={styles.content}>
          <BrandMark size={220} />
          <Spinner />
        </View>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
});

export default LaunchScreen;
