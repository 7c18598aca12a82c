import {StyleSheet, View} from 'react-native';
import {useScaledWindow} from '../../hooks/common/useScaledWindow';
import {useColors} from '../../hooks/common/useThemedStyles';
import {MAX_SINGLE_LINE_FONT_SCALE, radii, spacing} from '../../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';

const MAX_DISPLAYED_COUNT = 99;
const MIN_SIZE = 20;

/** A pill with text or a count. fill and color name color tokens. */
const Badge = ({
  text,
  count,
  icon,
  fill = 'primary',
  color = 'onFill',
  label,
  style,
}) => {
  const {fontScale} = useScaledWindow();
  const size = MIN_SIZE * Math.min(fontScale, MAX_SINGLE_LINE_FONT_SCALE);
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[
        styles.badge,
        !text && !icon && styles.countOnly,
        {minWidth: size, minHeight: size, backgroundColor: useColors()[fill]},
        style,
      ]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_SINGLE_LINE_FONT_SCALE}
        style={styles.text}>
        {text ??
          (count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
  countOnly: {paddingHorizontal: 6},
  text: {flexShrink: 1},
});

export default Badge;
