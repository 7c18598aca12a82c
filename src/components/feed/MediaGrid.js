import {StyleSheet, View} from 'react-native';
import {splitIntoChunks} from '../../../functions/shared/arrays';
import {clampValue} from '../../../functions/shared/numbers';
import {radii} from '../../theme/tokens';

const COLUMN_COUNT = 2;
const MIN_ASPECT_RATIO = 0.9;
const MAX_ASPECT_RATIO = 2.2;

const getRowAspectRatio = ([{width, height}, ...otherItems]) =>
  width && otherItems.length === 0
    ? clampValue(width / height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO)
    : MAX_ASPECT_RATIO;

/** Gives each item a cell whose size is known before its image loads. */
const MediaGrid = ({media, renderItem}) => (
  <View style={styles.grid}>
    {splitIntoChunks(media, COLUMN_COUNT).map((rowItems, rowIndex) => (
      <View
        key={rowIndex}
        style={[styles.row, {aspectRatio: getRowAspectRatio(media)}]}>
        {rowItems.map((item, columnIndex) => (
          <View key={item.url ?? item.uri} style={styles.cell}>
            {renderItem(item, rowIndex * COLUMN_COUNT + columnIndex)}
          </View>
        ))}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: {gap: 2, borderRadius: radii.media, overflow: 'hidden'},
  row: {width: '100%', flexDirection: 'row', gap: 2},
  cell: {flex: 1},
});

export default MediaGrid;
