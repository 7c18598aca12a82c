import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {ROUTES} from '../../navigation/routes';
import {DOCK_HEIGHT, radii} from '../../theme/tokens';
import AppText from '../common/AppText';
import SpringPressable from '../common/SpringPressable';

const SosButton = () => {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  return (
    <SpringPressable
      aria-label="SOS"
      pressedScale={0.92}
      onPress={() => navigation.navigate(ROUTES.SOS_TRIGGER)}
      style={styles.button}>
      <AppText variant="bodyStrong" color="onFill" allowFontScaling={false}>
        SOS
      </AppText>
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
  });

export default SosButton;
