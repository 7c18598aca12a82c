import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import Skeleton from '../common/Skeleton';
import {TILE_HEIGHT} from './ChannelTile';

const ChannelGridSkeleton = () => {
  const column = <Skeleton rowCount={2} cardHeight={TILE_HEIGHT} />;
  return (
    <View style={styles.grid}>
      <View style={styles.column}>{column}</View>
      <View aria-hidden style={styles.column}>
        {column}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', gap: spacing.md},
  column: {flex: 1},
});

export default ChannelGridSkeleton;
