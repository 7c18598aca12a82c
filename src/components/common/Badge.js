import {StyleSheet, View} from 'react-native';
import {useColors} from '../../hooks/common/useThemedStyles';
import {radii, spacing} from '../../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';

const MAX_DISPLAYED_COUNT = 99;

/** A pill with text or a count. fill and color name color tokens. */
const Badge = ({
  text,
  count,
  icon,
  fill = 'primary',
  color = 'onFill',
  label,
  style,
}) => (
  <View
    accessible={Boolean(label)}
    role={label ? 'img' : undefined}
    aria-label={label}
    style={[
      styles.badge,
      !text && !icon && styles.countOnly,
      {backgroundColor: useColors()[fill]},
      style,
    ]}>
    {icon && <Icon name={icon} size={13} color={color} />}
    <AppText
      variant="caption"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={styles.text}>
      {text ??
        (count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count)}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.full,
  },
  countOnly: {paddingHorizontal: 6},
  text: {flexShrink: 1},
});

export default Badge;
