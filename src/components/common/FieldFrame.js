import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {radii, spacing} from '../../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import SpringPressable from './SpringPressable';

/**
 * The label and outline of a form field. errorMessage replaces hint below it.
 * buttonProps make the outline a button.
 */
const FieldFrame = ({
  label,
  icon,
  hint,
  errorMessage,
  isFocused = false,
  isMultiline = false,
  buttonProps,
  children,
}) => {
  const styles = useThemedStyles(createStyles);
  const Outline = buttonProps ? SpringPressable : View;
  const note = errorMessage ?? hint;

  return (
    <View style={styles.field}>
      <AppText variant="label" color="secondaryText" style={styles.text}>
        {label}
      </AppText>
      <Outline
        {...buttonProps}
        style={[
          styles.frame,
          isMultiline && styles.multilineFrame,
          isFocused && styles.focusedFrame,
          errorMessage && styles.invalidFrame,
        ]}>
        {icon && <Icon name={icon} size={20} color="secondaryText" />}
        {children}
      </Outline>
      {note ? (
        <AppText
          variant="metadata"
          color={errorMessage ? 'dangerText' : 'secondaryText'}
          aria-live={errorMessage ? 'polite' : 'off'}
          style={styles.text}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    field: {gap: spacing.sm},
    text: {paddingHorizontal: spacing.xs},
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    multilineFrame: {borderRadius: radii.control},
    focusedFrame: {borderColor: colors.selection},
    invalidFrame: {borderColor: colors.dangerText},
  });

export default FieldFrame;
