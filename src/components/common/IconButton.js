import {StyleSheet} from 'react-native';
import {useColors} from '../../hooks/common/useThemedStyles';
import {MIN_TOUCH_SIZE, radii} from '../../theme/tokens';
import {BUTTON_COLORS} from './Button';
import Icon from './Icon';
import Spinner from './Spinner';
import SpringPressable from './SpringPressable';

/** A round button. label is read by screen readers, and variant is Button's. */
const IconButton = ({
  icon,
  label,
  variant = 'plain',
  color = BUTTON_COLORS[variant].content,
  size = MIN_TOUCH_SIZE,
  isLoading = false,
  style,
  ...props
}) => {
  const colors = useColors();
  const {fill, border} = BUTTON_COLORS[variant];
  return (
    <SpringPressable
      aria-label={label}
      pressedScale={0.9}
      style={[
        styles.button,
        {width: size, height: size, backgroundColor: colors[fill]},
        border && [styles.outlined, {borderColor: colors[border]}],
        style,
      ]}
      {...props}>
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} size={size / 2} color={color} />
      )}
    </SpringPressable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  outlined: {borderWidth: 1},
});

export default IconButton;
