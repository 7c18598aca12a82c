import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';

/** Shows the groups of a code, up to four to a line. */
const CodeCard = ({label, groups}) => (
  <Card>
    <View
      accessible
      role="img"
      aria-label={`${label}: ${groups.map(group => [...group].join(' ')).join(', ')}`}
      style={styles.grid}>
      {groups.map((group, index) => (
        <AppText key={index} variant="heading" isCentered style={styles.group}>
          {group}
        </AppText>
      ))}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
    paddingVertical: spacing.xs,
  },
  group: {
    minWidth: '25%',
    paddingHorizontal: spacing.xs,
    fontWeight: '500',
    fontVariant: ['tabular-nums'],
  },
});

export default CodeCard;
