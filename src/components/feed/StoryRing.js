import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {radii, spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import SpringPressable from '../common/SpringPressable';

const BUTTON_WIDTH = 76;

/** A captioned ring around children. variant is `add`, `unseen` or `seen`. */
const StoryRing = ({variant, caption, label, onPress, children}) => {
  const styles = useThemedStyles(createStyles);
  const isUnseen = variant === 'unseen';
  return (
    <SpringPressable
      aria-label={label}
      pressedScale={0.92}
      onPress={onPress}
      style={[styles.button, variant !== 'add' && styles.authorButton]}>
      <View style={[styles.ring, styles[variant]]}>{children}</View>
      <AppText
        variant="metadata"
        color={isUnseen ? 'text' : 'secondaryText'}
        numberOfLines={1}
        style={isUnseen && styles.unseenCaption}>
        {caption}
      </AppText>
    </SpringPressable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    button: {
      minWidth: BUTTON_WIDTH,
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: 2,
    },
    authorButton: {width: BUTTON_WIDTH},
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
