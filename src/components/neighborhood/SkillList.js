import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import Badge from '../common/Badge';

/** Skills beyond maxCount are shown as a count. */
const SkillList = ({skills, maxCount = skills.length}) => {
  const hiddenCount = skills.length - maxCount;

  const renderBadge = text => (
    <Badge
      key={text}
      text={text}
      fill="primaryContainer"
      color="text"
      style={styles.badge}
    />
  );

  return skills.length === 0 ? null : (
    <View style={styles.list}>
      {skills.slice(0, maxCount).map(renderBadge)}
      {hiddenCount > 0 && renderBadge(`+${hiddenCount}`)}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  badge: {maxWidth: '100%', paddingHorizontal: spacing.md, paddingVertical: 6},
});

export default SkillList;
