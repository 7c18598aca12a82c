import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {useSosActions, useSosAlert} from '../../hooks/sos/useSosAlert';
import {useSosRecipients} from '../../hooks/sos/useSosContacts';
import {ROUTES} from '../../navigation/routes';
import {DOCK_HEIGHT, radii} from '../../theme/tokens';
import AppText from '../common/AppText';
import SpringPressable from '../common/SpringPressable';

const CAPTIONS_BY_PHASE = {sending: 'Unsent', active: 'Active'};

const SosButton = () => {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const recipients = useSosRecipients();
  const {startCountdown} = useSosActions();
  const caption = CAPTIONS_BY_PHASE[useSosAlert()?.phase];

  const handlePress = () => {
    // While the contacts are unknown, the server decides whom to alert.
    if (recipients?.length !== 0) {
      startCountdown();
    }
    navigation.navigate(ROUTES.SOS_TRIGGER);
  };

  return (
    <SpringPressable
      aria-label={caption ? `SOS, ${caption}` : 'SOS'}
      pressedScale={0.92}
      onPress={handlePress}
      style={[styles.button, caption && styles.activeButton]}>
      <AppText
        variant="bodyStrong"
        color="onFill"
        allowFontScaling={false}
        style={styles.label}>
        SOS
      </AppText>
      {caption && (
        <AppText
          variant="caption"
          color="onFill"
          allowFontScaling={false}
          style={styles.caption}>
          {caption}
        </AppText>
      )}
    </SpringPressable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    button: {
      width: DOCK_HEIGHT,
      height: DOCK_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.danger,
      boxShadow: `0 4px 12px ${colors.shadow}`,
    },
    activeButton: {borderWidth: 3, borderColor: colors.text},
    label: {fontWeight: '700', lineHeight: 18},
    caption: {fontSize: 11, lineHeight: 13},
  });

export default SosButton;
