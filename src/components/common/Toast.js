import {StyleSheet} from 'react-native';
import {Notifier} from 'react-native-notifier';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {spacing} from '../../theme/tokens';
import Banner from './Banner';

/**
 * A touch anywhere on the toast reaches the notifier's own touchable, which
 * ToastHost handles. The button's handler serves screen readers.
 */
const Toast = ({message, tone, actionLabel, onAction}) => {
  const styles = useThemedStyles(createStyles);

  const handleAction = () => {
    Notifier.hideNotification();
    onAction();
  };

  return (
    <Banner
      role="alert"
      tone={tone}
      message={message}
      actionLabel={actionLabel}
      onAction={onAction && handleAction}
      style={styles.toast}
    />
  );
};

const createStyles = colors =>
  StyleSheet.create({
    toast: {
      minHeight: 52,
      pointerEvents: 'box-only',
      marginTop: spacing.xs,
      marginHorizontal: spacing.md,
      borderWidth: 1,
      borderColor: colors.controlOutline,
      backgroundColor: colors.control,
      // ToastHost clips a shadow that extends upward by more than marginTop.
      boxShadow: `0 8px 16px -4px ${colors.shadow}`,
    },
  });

export default Toast;
