import {useContext} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {TextViewsContext} from '../../context/TextViewsContext';
import {MAX_FONT_SCALE, MIN_TOUCH_SIZE, spacing} from '../../theme/tokens';

/** A themed input without a frame, which fills the row that contains it. */
const AppTextInput = ({style, ...props}) => {
  const {colors, dark} = useTheme();
  const {TextInput} = useContext(TextViewsContext);
  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.selection}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        {color: colors.text},
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Scrolled text is drawn over padding, but it is clipped at a border.
  multiline: {
    paddingVertical: spacing.xs,
    borderTopWidth: spacing.sm,
    borderBottomWidth: spacing.sm,
    borderColor: 'transparent',
  },
});

export default AppTextInput;
