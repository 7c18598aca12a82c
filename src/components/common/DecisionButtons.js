import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import Button from './Button';

const DecisionButtons = ({
  acceptLabel,
  isAccepting,
  isDeclining,
  onAccept,
  onDecline,
  style,
}) => (
  <View style={[styles.row, style]}>
    <Button
      label="Decline"
      variant="secondary"
      isCompact
      isLoading={isDeclining}
      isDisabled={isAccepting}
      onPress={onDecline}
      style={styles.button}
    />
    <Button
      label={acceptLabel}
      isCompact
      isLoading={isAccepting}
      isDisabled={isDeclining}
      onPress={onAccept}
      style={styles.button}
    />
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  button: {flex: 1},
});

export default DecisionButtons;
