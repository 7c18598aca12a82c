import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import SpringPressable from '../common/SpringPressable';

/** A number over its label. count is undefined while it loads. */
const ProfileCount = ({count, label, onPress}) => {
  const Container = onPress ? SpringPressable : View;
  return (
    <Container accessible onPress={onPress} style={styles.column}>
      <AppText variant="heading" isCentered>
        {count?.toLocaleString() ?? '–'}
      </AppText>
      <AppText
        variant="metadata"
        color="secondaryText"
        isCentered
        maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Container>
  );
};

const styles = StyleSheet.create({
  column: {flex: 1, paddingVertical: spacing.md},
});

export default ProfileCount;
