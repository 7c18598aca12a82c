import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {radii, spacing} from '../../theme/tokens';
import AppText from './AppText';
import Button from './Button';
import ModalLayer from './ModalLayer';

const ConfirmDialog = ({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isPending = false,
  onConfirm,
  onCancel,
}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <ModalLayer
      isVisible={isVisible}
      label={title}
      position="center"
      onDismiss={onCancel}
      style={styles.dialog}>
      <View style={styles.content}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="secondaryText" style={styles.message}>
          {message}
        </AppText>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isCompact
          isLoading={isPending}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel}
          variant="secondary"
          isCompact
          onPress={onCancel}
        />
      </View>
    </ModalLayer>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    dialog: {
      margin: spacing.xl,
      borderRadius: radii.sheet,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    content: {gap: spacing.sm, padding: spacing.xl},
    message: {marginBottom: spacing.md},
  });

export default ConfirmDialog;
