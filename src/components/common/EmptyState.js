import {StyleSheet, View} from 'react-native';
import {useIsShortWindow} from '../../hooks/common/useIsShortWindow';
import {spacing} from '../../theme/tokens';
import AppText from './AppText';
import Button from './Button';
import ConcentricRings from './ConcentricRings';
import Icon from './Icon';

const EmptyState = ({
  icon,
  title,
  message,
  actionLabel,
  onAction,
  children,
}) => {
  const scale = useIsShortWindow() ? 0.55 : 1;
  return (
    <View style={styles.container}>
      <ConcentricRings
        size={112 * scale}
        coreSize={72 * scale}
        color="primaryContainer">
        <Icon name={icon} size={34 * scale} color="accent" />
      </ConcentricRings>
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
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  message: {maxWidth: 300},
  action: {marginTop: spacing.sm, paddingHorizontal: spacing.xl},
});

export default EmptyState;
