import {StyleSheet, View} from 'react-native';
import {useScaledWindow} from '../../hooks/common/useScaledWindow';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';

const MIN_FOUR_COLUMN_WIDTH = 310;

/** Shows the groups of a code in four columns, or in three with large text. */
const CodeCard = ({label, groups}) => {
  const {width} = useScaledWindow();
  const minWidth = width < MIN_FOUR_COLUMN_WIDTH ? '33.3%' : '25%';
  return (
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
            style={[styles.group, {minWidth}]}>
            {group}
          </AppText>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
    paddingVertical: spacing.xs,
  },
  group: {
    paddingHorizontal: spacing.xs,
    fontWeight: '500',
    fontVariant: ['tabular-nums'],
  },
});

export default CodeCard;
