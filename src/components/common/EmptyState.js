import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import AppText from './AppText';
import Button from './Button';
import EmptyStateIcon from './EmptyStateIcon';

const EmptyState = ({
  icon,
  title,
  message,
  actionLabel,
  onAction,
  children,
}) => (
  <View testID="empty-state" style={styles.container}>
    <EmptyStateIcon name={icon} />
    {title ? (
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
    ) : null}
    <AppText color="secondaryText" isCentered style={styles.message}>
      {message}
    </AppText>
    {onAction && (
      <Button
        label={actionLabel}
        isCompact
        onPress={onAction}
        style={styles.action}
      />
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  message: {maxWidth: 300},
  action: {marginTop: spacing.sm, paddingHorizontal: spacing.xl},
});

export default EmptyState;
