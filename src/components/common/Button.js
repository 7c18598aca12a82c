import {StyleSheet} from 'react-native';
import {useColors} from '../../hooks/common/useThemedStyles';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Spinner from './Spinner';
import SpringPressable from './SpringPressable';

export const BUTTON_COLORS = {
  primary: {fill: 'primary', content: 'onFill'},
  secondary: {fill: 'control', content: 'text', border: 'controlOutline'},
  tonal: {fill: 'primaryContainer', content: 'accent'},
  success: {fill: 'success', content: 'onFill'},
  danger: {fill: 'danger', content: 'onFill'},
  inverse: {fill: 'text', content: 'surface'},
  onFill: {fill: 'onFill', content: 'primary'},
  plain: {fill: 'transparent', content: 'text'},
  text: {fill: 'transparent', content: 'accent'},
  dangerText: {fill: 'transparent', content: 'dangerText'},
};

const Button = ({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  onPress,
  style,
  ...props
}) => {
  const colors = useColors();
  const {fill, content, border = 'transparent'} = BUTTON_COLORS[variant];
  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        {backgroundColor: colors[fill], borderColor: colors[border]},
        style,
      ]}
      {...props}>
      {isLoading && <Spinner color={content} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={content} />}
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={content}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </SpringPressable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  compact: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg},
  label: {flexShrink: 1},
});

export default Button;
