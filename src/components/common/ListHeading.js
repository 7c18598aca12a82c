import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/tokens';
import AppText from './AppText';

/** A row of a DataList that names the cards below it. */
const ListHeading = ({title}) => (
  <AppText
    role="heading"
    variant="label"
    color="secondaryText"
    style={styles.heading}>
    {title}
  </AppText>
);

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    marginBottom: -spacing.xs,
  },
});

export default ListHeading;
