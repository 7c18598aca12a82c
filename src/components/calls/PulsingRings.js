import {useEffect, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useReducedMotion} from '../../context/ReducedMotionContext';
import ConcentricRings from '../common/ConcentricRings';

/** ConcentricRings that pulse around motionless children while isPulsing. */
const PulsingRings = ({isPulsing, children, ...props}) => {
  const isReducedMotion = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (!isPulsing || isReducedMotion) {
      return undefined;
    }
    const createStep = toValue =>
      Animated.timing(scale, {toValue, duration: 800, useNativeDriver: true});
    const animation = Animated.loop(
      Animated.sequence([createStep(0.84), createStep(1)]),
    );
    animation.start();
    return () => animation.reset();
  }, [isPulsing, isReducedMotion, scale]);

  return (
    <View style={styles.container}>
      <Animated.View style={{transform: [{scale}]}}>
        <ConcentricRings {...props} />
      </Animated.View>
      <View style={styles.content}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
  content: {position: 'absolute'},
});

export default PulsingRings;
