import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import BrandMark from '../../components/auth/BrandMark';
import Button from '../../components/common/Button';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import ErrorState from '../../components/common/ErrorState';
import Screen from '../../components/common/Screen';
import Spinner from '../../components/common/Spinner';
import {useSignOut} from '../../hooks/auth/useAuthActions';
import {spacing} from '../../theme/tokens';

/** Shown until the profile of the signed-in user is known. */
const LaunchScreen = ({error, onRetry}) => {
  const [signOut, isSigningOut] = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen>
      {error ? (
        <>
          <ErrorState error={error} onRetry={onRetry} />
          <Button
            label="Sign out"
            variant="text"
            isCompact
            onPress={() => setIsConfirming(true)}
          />
        </>
      ) : (
        <View style={styles.content}>
          <BrandMark size={220} />
          <Spinner />
        </View>
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title="Sign out?"
        message="Anything that hasn’t been sent will be lost, and you’ll need your recovery code to read your chats again."
        confirmLabel="Sign out"
        isPending={isSigningOut}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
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
