import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const StatusLabel = ({icon, color, label, note}) => (
  <View style={styles.container}>
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
    {note && (
      <AppText
        variant="metadata"
        color="secondaryText"
        maxFontSizeMultiplier={1.15}>
        {note}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  container: {alignItems: 'flex-end', gap: 2},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});

export default StatusLabel;
