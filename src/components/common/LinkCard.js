import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import Card from './Card';
import Icon from './Icon';
import SpringPressable from './SpringPressable';

/**
 * A pressable card with leading beside the text lines in children. action is a
 * separate control beside the pressable area.
 */
const LinkCard = ({leading, action, hasChevron = false, onPress, children}) => (
  <Card isPadded={false} style={styles.card}>
    <SpringPressable onPress={onPress} style={styles.link}>
      {leading}
      <View style={styles.text}>{children}</View>
      {hasChevron && <Icon name="chevron-right" color="secondaryText" />}
    </SpringPressable>
    {action && <View style={styles.action}>{action}</View>}
  </Card>
);

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: {flex: 1, gap: 2},
  action: {paddingRight: spacing.md},
});

export default LinkCard;
