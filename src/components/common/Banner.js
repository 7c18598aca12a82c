import {StyleSheet, View} from 'react-native';
import {useColors} from '../../hooks/common/useThemedStyles';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../theme/tokens';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';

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
  return (
    <View style={[styles.banner, {backgroundColor}, style]} {...props}>
      <Icon name={icon} size={22} color={TONES[tone].color} />
      <View style={[styles.text, !onAction && !onDismiss && styles.lastItem]}>
        {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
        {message ? <AppText variant="metadata">{message}</AppText> : null}
      </View>
      {onAction && (
        <Button
          label={actionLabel}
          variant="text"
          isCompact
          onPress={onAction}
          style={[styles.action, !onDismiss && styles.lastItem]}
        />
      )}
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
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
  },
  text: {flex: 1, paddingVertical: spacing.md, paddingLeft: spacing.md},
  action: {minWidth: MIN_TOUCH_SIZE, paddingLeft: spacing.sm, paddingRight: 0},
  lastItem: {paddingRight: spacing.lg},
});

export default Banner;
