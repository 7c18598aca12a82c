import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/tokens';
import DataList from '../common/DataList';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import SearchField from '../common/SearchField';

// Rows hold no state, so a keystroke updates them instead of mounting new ones.
const getRowKey = (_, index) => String(index);

/** A screen with a search field above a DataList of items that the phone holds. */
const PickerLayout = ({title, label, value, onChangeText, ...listProps}) => (
  <Screen header={<ScreenHeader title={title} />}>
    <SearchField
      label={label}
      value={value}
      onChangeText={onChangeText}
      style={styles.field}
    />
    <DataList keyExtractor={getRowKey} windowSize={5} {...listProps} />
  </Screen>
);

const styles = StyleSheet.create({
  field: {marginHorizontal: spacing.lg, marginVertical: spacing.sm},
});

export default PickerLayout;
