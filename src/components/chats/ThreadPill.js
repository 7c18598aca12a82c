import {StyleSheet, View} from 'react-native';
import {useColors} from '../../hooks/common/useThemedStyles';
import {radii, spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** A centered label between messages. fill and color name color tokens. */
const ThreadPill = ({icon, text, fill = 'surface', color = 'text'}) => (
  <View style={[styles.pill, {backgroundColor: useColors()[fill]}]}>
    {icon && <Icon name={icon} size={15} color={color} />}
    <AppText
      variant="caption"
      color={color}
      isCentered={!icon}
      style={styles.text}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.card,
  },
  text: {flexShrink: 1},
});

export default ThreadPill;
