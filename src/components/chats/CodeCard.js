import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';

/** Shows the groups of a code, four to a line. */
const CodeCard = ({label, groups}) => (
  <Card>
    <View
      accessible
      role="img"
      aria-label={`${label}: ${groups.map(group => [...group].join(' ')).join(', ')}`}
      style={styles.grid}>
      {groups.map((group, index) => (
        <AppText
          key={index}
          variant="heading"
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.group}>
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
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
    paddingVertical: spacing.xs,
  },
  group: {width: '25%', fontWeight: '500', fontVariant: ['tabular-nums']},
});

export default CodeCard;
