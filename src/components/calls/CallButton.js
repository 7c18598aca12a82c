import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';

/** A large round button with its label below it. */
const CallButton = ({label, ...props}) => (
  <View style={styles.container}>
    <IconButton label={label} size={72} {...props} />
    <AppText aria-hidden variant="label" isCentered>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  container: {flex: 1, alignItems: 'center', gap: spacing.sm},
});

export default CallButton;
