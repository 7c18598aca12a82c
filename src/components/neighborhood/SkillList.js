import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import Badge from '../common/Badge';

const SkillList = ({skills, maxCount = skills.length}) => {
  const hiddenCount = skills.length - maxCount;
  const labels = [
    ...skills.slice(0, maxCount),
    ...(hiddenCount > 0 ? [`+${hiddenCount} more`] : []),
  ];
  return labels.length === 0 ? null : (
    <View style={styles.list}>
      {labels.map(label => (
        <Badge
          key={label}
          text={label}
          fill="surfaceVariant"
          color="text"
          style={styles.skill}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  skill: {maxWidth: '100%', paddingHorizontal: spacing.md, paddingVertical: 6},
});

export default SkillList;
