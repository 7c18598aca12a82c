import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/tokens';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import SearchField from '../common/SearchField';

/** A screen with a search field above a list that the phone holds. */
const PickerLayout = ({title, children, ...searchProps}) => (
  <Screen header={<ScreenHeader title={title} />}>
    <SearchField {...searchProps} style={styles.field} />
    {children}
  </Screen>
);

const styles = StyleSheet.create({
  field: {marginHorizontal: spacing.lg, marginVertical: spacing.sm},
});

export default PickerLayout;
