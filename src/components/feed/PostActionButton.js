import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import SpringPressable from '../common/SpringPressable';

const PostActionButton = ({
  icon,
  color = 'secondaryText',
  label,
  count,
  onPress,
}) => (
  <SpringPressable
    aria-label={label}
    pressedScale={0.85}
    onPress={onPress}
    style={[styles.button, count !== undefined && styles.counted]}>
    <Icon name={icon} size={22} color={color} />
    {count > 0 && <AppText color={color}>{count}</AppText>}
  </SpringPressable>
);

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
  },
  counted: {minWidth: 68},
});

export default PostActionButton;
