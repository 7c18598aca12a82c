import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import BrandMark from '../../components/auth/BrandMark';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Footnote from '../../components/common/Footnote';
import Screen from '../../components/common/Screen';
import {useServices} from '../../context/ServicesContext';
import {useSignIn} from '../../hooks/auth/useAuthActions';
import {useIsShortWindow} from '../../hooks/common/useIsShortWindow';
import {spacing} from '../../theme/tokens';

const SignInScreen = () => {
  const {providerName} = useServices().signIn;
  const {width, height} = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const [signIn, isSigningIn] = useSignIn();

  const footer = (
    <>
      <Button
        label={`Continue with ${providerName}`}
        icon={providerName.toLowerCase()}
        // Apple's guidelines allow only a black or a white sign-in button.
        variant={providerName === 'Apple' ? 'inverse' : 'primary'}
        isLoading={isSigningIn}
        onPress={signIn}
      />
      <Footnote icon="shield-lock-outline">
        Your phone number is never shown to anyone.
      </Footnote>
    </>
  );

  return (
    <Screen footer={footer}>
      <ScrollView contentContainerStyle={styles.content}>
        <BrandMark
          size={Math.min(
            width - 2 * spacing.xl,
            height * (isShortWindow ? 0.3 : 0.4),
          )}
        />
        <AppText
          role="heading"
          variant="display"
          style={[styles.title, isShortWindow && styles.compactTitle]}>
          Earshot
        </AppText>
        <AppText color="secondaryText" isCentered style={styles.tagline}>
          Hold to talk to your crew, family and neighbors, wherever they are.
        </AppText>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    padding: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: {marginTop: spacing.xxl, marginBottom: spacing.sm},
  compactTitle: {marginTop: spacing.lg},
  tagline: {maxWidth: 260, fontSize: 17, lineHeight: 25},
});

export default SignInScreen;
