import {StyleSheet, View} from 'react-native';
import {useColors} from '../../hooks/common/useThemedStyles';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import {BUTTON_COLORS} from '../common/Button';
import Icon from '../common/Icon';
import SpringPressable from '../common/SpringPressable';

/** A small pill inside a full-size touch target. variant is Button's. */
const PillButton = ({icon, label, variant, ...props}) => {
  const colors = useColors();
  const {fill, content, border = fill} = BUTTON_COLORS[variant];
  return (
    <SpringPressable aria-label={label} style={styles.target} {...props}>
      <View
        style={[
          styles.pill,
          {backgroundColor: colors[fill], borderColor: colors[border]},
        ]}>
        {icon && <Icon name={icon} size={18} color={content} />}
        <AppText
          variant="label"
          color={content}
          numberOfLines={1}
          style={styles.label}
          maxFontSizeMultiplier={1.1}>
          {label}
        </AppText>
      </View>
    </SpringPressable>
  );
};

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs + 1,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
});

export default PillButton;
