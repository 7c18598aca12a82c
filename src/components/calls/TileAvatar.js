import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import UserAvatar from '../common/UserAvatar';

const MIN_SIZE = 32;

/** An avatar sized to the free height of a tile, and omitted below MIN_SIZE. */
const TileAvatar = ({userId, maxSize}) => {
  const [height, setHeight] = useState(0);
  const size = Math.min(height - spacing.sm, maxSize);
  return (
    <View
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
      style={[StyleSheet.absoluteFill, styles.area]}>
      {size >= MIN_SIZE && <UserAvatar userId={userId} size={size} />}
    </View>
  );
};

const styles = StyleSheet.create({
  area: {alignItems: 'center', justifyContent: 'center'},
});

export default TileAvatar;
