import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {radii, spacing} from '../../theme/tokens';
import AppText from './AppText';
import AppTextInput from './AppTextInput';
import Icon from './Icon';

/** A labelled input. errorMessage replaces hint below it. */
const TextField = ({label, icon, hint, errorMessage, onBlur, ...props}) => {
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const note = errorMessage ?? hint;

  return (
    <View style={styles.field}>
      <AppText variant="label" color="secondaryText" style={styles.text}>
        {label}
      </AppText>
      <View
        style={[
          styles.frame,
          props.multiline && styles.multilineFrame,
          isFocused && styles.focusedFrame,
          errorMessage && styles.invalidFrame,
        ]}>
        {icon && <Icon name={icon} size={20} color="secondaryText" />}
        <AppTextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...props}
          style={[props.multiline && styles.multilineInput, props.style]}
        />
      </View>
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
    multilineInput: {minHeight: 120, textAlignVertical: 'top'},
  });

export default TextField;
