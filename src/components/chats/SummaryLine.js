import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/**
 * The summary of a message. User content is truncated to one line, and the app's
 * own text wraps. The remaining props are those of AppText.
 */
const SummaryLine = ({prefix, icon, text, isUserContent, color, ...props}) => (
  <View style={styles.row}>
    {prefix ? (
      <AppText color={color} numberOfLines={1} style={styles.prefix} {...props}>
        {prefix}:
      </AppText>
    ) : null}
    {icon && <Icon name={icon} size={16} color={color} />}
    <AppText
      color={color}
      numberOfLines={isUserContent ? 1 : 2}
      style={styles.text}
      {...props}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  prefix: {flexShrink: 0, maxWidth: '50%'},
  text: {flexShrink: 1},
});

export default SummaryLine;
