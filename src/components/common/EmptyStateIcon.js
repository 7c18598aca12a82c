import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ConcentricRings from './ConcentricRings';
import Icon from './Icon';

const MIN_SIZE = 52;
const MAX_SIZE = 112;

/** Takes only spare height, so that it never pushes an action out of view. */
const EmptyStateIcon = ({name}) => {
  const [size, setSize] = useState(0);
  return (
    <View
      onLayout={({nativeEvent}) => setSize(nativeEvent.layout.height)}
      style={styles.area}>
      {size >= MIN_SIZE && (
        <View style={styles.rings}>
          <ConcentricRings
            size={size}
            coreSize={size * 0.64}
            color="primaryContainer">
            <Icon name={name} size={Math.round(size * 0.32)} color="accent" />
          </ConcentricRings>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    width: MAX_SIZE,
    maxHeight: MAX_SIZE,
    alignItems: 'center',
  },
  rings: {position: 'absolute'},
});

export default EmptyStateIcon;
