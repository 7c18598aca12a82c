import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useUser} from '../../hooks/auth/useUser';
import {
  useChangedMemberId,
  useSafetyCode,
} from '../../hooks/chats/useSafetyCode';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';
import {getFirstName} from '../../utils/names';
import Banner from '../common/Banner';

/** Warns when a member's identity is not the one that the user verified. */
const VerificationBanner = ({chat}) => {
  const navigation = useNavigation();
  const memberId = useChangedMemberId(chat);
  const {displayName} = useUser(memberId);
  const {setVerified} = useSafetyCode(chat, memberId);
  return memberId ? (
    <Banner
      tone="warning"
      icon="shield-alert-outline"
      message={`${getFirstName(displayName)} is no longer verified.`}
      actionLabel="Verify"
      onAction={() =>
        navigation.navigate(ROUTES.SAFETY_CODE, {chatId: chat.id, memberId})
      }
      onDismiss={() => setVerified(false)}
      style={styles.banner}
    />
  ) : null;
};

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginVertical: spacing.sm},
});

export default VerificationBanner;
