import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {radii, spacing} from '../../theme/tokens';
import SpringPressable from './SpringPressable';

/** An outlined surface. A card of ListItems sets isPadded to false. */
const Card = ({isPadded = true, style, ...props}) => {
  const styles = useThemedStyles(createStyles);
  const Container = props.onPress ? SpringPressable : View;
  return (
    <Container
      style={[styles.card, isPadded && styles.padded, style]}
      {...props}
    />
  );
};

const createStyles = colors =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.outline,
      overflow: 'hidden',
    },
    padded: {padding: spacing.lg, gap: spacing.sm},
  });

export default Card;
