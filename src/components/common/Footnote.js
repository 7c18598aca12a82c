import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';

/** A centered line of small text with an optional icon. */
const Footnote = ({icon, color = 'secondaryText', children}) => (
  <View style={styles.row}>
    {icon && <Icon name={icon} size={15} color={color} />}
    <AppText variant="metadata" color={color} isCentered style={styles.text}>
      {children}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  text: {flexShrink: 1},
});

export default Footnote;
