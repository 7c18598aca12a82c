import {StyleSheet} from 'react-native';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {radii, spacing} from '../../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import SpringPressable from './SpringPressable';

/** An icon-over-label control that shares a row. isSelected makes it a switch. */
const ActionTile = ({icon, label, isSelected, style, ...props}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <SpringPressable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selected, style]}
      {...props}>
      <Icon name={icon} />
      <AppText variant="caption" isCentered maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </SpringPressable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    tile: {
      flex: 1,
      minHeight: 64,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingHorizontal: 1,
      paddingVertical: spacing.xs,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.controlOutline,
      backgroundColor: colors.control,
    },
    // Border plus padding is constant, so selection does not resize the tile.
    selected: {
      borderWidth: 2,
      borderColor: colors.selection,
      paddingHorizontal: 0,
      paddingVertical: spacing.xs - 1,
    },
  });

export default ActionTile;
