import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import BrandMark from '../../components/auth/BrandMark';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Footnote from '../../components/common/Footnote';
import Screen from '../../components/common/Screen';
import {useServices} from '../../context/ServicesContext';
import {useSignIn} from '../../hooks/auth/useAuthActions';
import {spacing} from '../../theme/tokens';

const SignInScreen = () => {
  const {providerName} = useServices().signIn;
  const {width, height} = useWindowDimensions();
  const [signIn, isSigningIn] = useSignIn();

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <BrandMark size={Math.min(width - 2 * spacing.xl, height * 0.4)} />
          <AppText role="heading" variant="display" style={styles.title}>
            Earshot
          </AppText>
          <AppText color="secondaryText" isCentered style={styles.tagline}>
            Hold to talk to your crew, family and neighbors, wherever they are.
          </AppText>
        </View>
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
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.lg, gap: spacing.lg},
  introduction: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  title: {marginTop: spacing.xxl, marginBottom: spacing.sm},
  tagline: {maxWidth: 260, fontSize: 17, lineHeight: 25},
});

export default SignInScreen;
