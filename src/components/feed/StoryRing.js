import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {radii, spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import SpringPressable from '../common/SpringPressable';

/** A captioned ring around children. variant is `add`, `unseen` or `seen`. */
const StoryRing = ({variant, caption, label, onPress, children}) => {
  const styles = useThemedStyles(createStyles);
  const isUnseen = variant === 'unseen';
  return (
    <SpringPressable
      aria-label={label}
      pressedScale={0.92}
      onPress={onPress}
      style={styles.button}>
      <View style={[styles.ring, styles[variant]]}>{children}</View>
      <AppText
        variant="metadata"
        color={isUnseen ? 'text' : 'secondaryText'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={isUnseen && styles.unseenCaption}>
        {caption}
      </AppText>
    </SpringPressable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    button: {
      width: 76,
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: 2,
    },
    ring: {
      width: 68,
      height: 68,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
    },
    add: {
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: colors.secondaryText,
    },
    unseen: {borderWidth: 3, borderColor: colors.selection},
    seen: {borderWidth: 1, borderColor: colors.outline},
    unseenCaption: {fontWeight: '600'},
  });

export default StoryRing;
