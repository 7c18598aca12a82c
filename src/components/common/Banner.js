import {StyleSheet, View} from 'react-native';
import {useScaledWindow} from '../../hooks/common/useScaledWindow';
import {useColors} from '../../hooks/common/useThemedStyles';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../theme/tokens';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';

// In a narrower window, the action goes below a longer text.
const MIN_INLINE_WINDOW_WIDTH = 360;
const MAX_INLINE_TEXT_LENGTH = 48;

const TONES = {
  info: {
    fill: 'primaryContainer',
    color: 'accent',
    icon: 'information-outline',
  },
  success: {
    fill: 'receivingContainer',
    color: 'receiving',
    icon: 'check-circle',
  },
  warning: {fill: 'warningContainer', color: 'warning', icon: 'alert-outline'},
  error: {fill: 'dangerContainer', color: 'dangerText', icon: 'alert-circle'},
};

const Banner = ({
  tone = 'info',
  icon = TONES[tone].icon,
  title,
  message,
  actionLabel,
  onAction,
  onDismiss,
  style,
  ...props
}) => {
  const backgroundColor = useColors()[TONES[tone].fill];
  const {width} = useScaledWindow();
  const isStacked =
    width < MIN_INLINE_WINDOW_WIDTH &&
    [title, message].join('').length > MAX_INLINE_TEXT_LENGTH;
  const action = onAction && (
    <Button
      label={actionLabel}
      variant="text"
      isCompact
      onPress={onAction}
      style={[styles.action, isStacked && styles.stackedAction]}
    />
  );
  return (
    <View
      style={[
        styles.banner,
        onDismiss && styles.dismissible,
        {backgroundColor},
        style,
      ]}
      {...props}>
      <Icon name={icon} size={22} color={TONES[tone].color} />
      <View style={styles.text}>
        {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
        {message ? <AppText variant="metadata">{message}</AppText> : null}
        {isStacked && action}
      </View>
      {!isStacked && action}
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          color="secondaryText"
          onPress={onDismiss}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  dismissible: {paddingRight: 0},
  text: {flex: 1, paddingVertical: spacing.md, paddingLeft: spacing.md},
  action: {minWidth: MIN_TOUCH_SIZE, paddingLeft: spacing.sm, paddingRight: 0},
  stackedAction: {
    alignSelf: 'flex-end',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});

export default Banner;
