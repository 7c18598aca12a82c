import {StyleSheet} from 'react-native';
import {formatCoordinates} from '../../../functions/shared/sosMessage';
import {spacing} from '../../theme/tokens';
import Badge from '../common/Badge';

/** Emergency services ask for coordinates, and an offline map has no tiles. */
const CoordinatesLabel = ({position}) => (
  <Badge
    text={formatCoordinates(position, ', ')}
    fill="surface"
    color="text"
    style={styles.label}
  />
);

const styles = StyleSheet.create({
  label: {
    alignSelf: 'flex-start',
    margin: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});

export default CoordinatesLabel;
