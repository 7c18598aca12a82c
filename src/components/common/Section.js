import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import AppText from './AppText';
import Card from './Card';

/** A titled card of ListItems, with an optional note below it. */
const Section = ({title, note, children}) => (
  <View style={styles.section}>
    {title ? (
      <AppText
        role="heading"
        variant="label"
        color="secondaryText"
        style={styles.text}>
        {title}
      </AppText>
    ) : null}
    <Card isPadded={false} style={styles.card}>
      {children}
    </Card>
    {note ? (
      <AppText variant="metadata" color="secondaryText" style={styles.text}>
        {note}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  card: {paddingVertical: spacing.xs},
  text: {paddingHorizontal: spacing.xs},
});

export default Section;
