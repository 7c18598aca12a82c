import {StyleSheet, View} from 'react-native';
import {useColors} from '../../hooks/common/useThemedStyles';
import {radii} from '../../theme/tokens';

/** A filled circle of coreSize inside rings that fade out towards size. */
const ConcentricRings = ({
  size,
  coreSize,
  ringCount = 2,
  color = 'primary',
  children,
}) => {
  const backgroundColor = useColors()[color];
  const getCircleStyle = ringIndex => {
    const diameter = coreSize + ((size - coreSize) * ringIndex) / ringCount;
    const opacity = ringIndex === 0 ? 1 : 0.3 / ringIndex;
    return {width: diameter, height: diameter, opacity, backgroundColor};
  };
  return (
    <View style={[styles.container, {width: size, height: size}]}>
      {Array.from({length: ringCount + 1}, (_, ringIndex) => (
        <View
          key={ringIndex}
          style={[styles.circle, getCircleStyle(ringIndex)]}
        />
      ))}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
  circle: {position: 'absolute', borderRadius: radii.full},
});

export default ConcentricRings;
