import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import Badge from '../common/Badge';

const MAX_SINGLE_LINE_COUNT = 2;

const SkillList = ({skills, isSingleLine = false}) => {
  const maxCount = isSingleLine ? MAX_SINGLE_LINE_COUNT : skills.length;
  const hiddenCount = skills.length - maxCount;

  const renderBadge = (text, style) => (
    <Badge
      key={text}
      text={text}
      fill="primaryContainer"
      color="text"
      style={[styles.badge, style]}
    />
  );

  return skills.length === 0 ? null : (
    <View style={[styles.list, !isSingleLine && styles.wrappedList]}>
      {skills.slice(0, maxCount).map(skill => renderBadge(skill, styles.skill))}
      {hiddenCount > 0 && renderBadge(`+${hiddenCount}`)}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {flexDirection: 'row', gap: spacing.sm},
  wrappedList: {flexWrap: 'wrap'},
  badge: {paddingHorizontal: spacing.md, paddingVertical: 6},
  skill: {flexShrink: 1, maxWidth: '100%'},
});

export default SkillList;
