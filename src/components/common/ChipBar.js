import {ScrollView, StyleSheet, View} from 'react-native';
import {useScaledWindow} from '../../hooks/common/useScaledWindow';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../theme/tokens';
import AppText from './AppText';
import SpringPressable from './SpringPressable';

// A narrower window needs less padding to show three segments.
const MIN_REGULAR_WINDOW_WIDTH = 290;

/**
 * A scrolling single choice among options, each `{value, label}`.
 * isTonal suits a filter below a tab's segments.
 */
const ChipBar = ({label, options, value, onChange, isTonal = false}) => {
  const styles = useThemedStyles(createStyles);
  const {width} = useScaledWindow();
  const paddingHorizontal = width < MIN_REGULAR_WINDOW_WIDTH ? 10 : spacing.lg;
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <SpringPressable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.target}>
              <View
                style={[
                  styles.chip,
                  {paddingHorizontal},
                  isSelected &&
                    (isTonal ? styles.tonalChip : styles.selectedChip),
                ]}>
                <AppText
                  variant="label"
                  color={isSelected && !isTonal ? 'onFill' : 'text'}>
                  {option.label}
                </AppText>
              </View>
            </SpringPressable>
          );
        })}
      </ScrollView>
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    row: {gap: spacing.sm, paddingHorizontal: spacing.lg},
    target: {
      minWidth: MIN_TOUCH_SIZE,
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
    },
    chip: {
      alignItems: 'center',
      paddingVertical: spacing.sm,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    tonalChip: {
      backgroundColor: colors.primaryContainer,
      borderColor: colors.selection,
    },
    selectedChip: {
      backgroundColor: colors.primary,
      borderColor: colors.primary,
    },
  });

export default ChipBar;
