import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useColors} from '../../hooks/common/useThemedStyles';

const SIZE = 36;
const STROKE_WIDTH = 3;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** progress is a fraction from 0 to 1. */
const ProgressRing = ({label, progress = 0, color = 'accent', style}) => {
  const circleProps = {
    cx: SIZE / 2,
    cy: SIZE / 2,
    r: RADIUS,
    fill: 'none',
    stroke: useColors()[color],
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.ring, style]}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...circleProps} strokeOpacity={0.3} />
        <Circle
          {...circleProps}
          strokeDasharray={`${progress * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({ring: {transform: [{rotate: '-90deg'}]}});

export default ProgressRing;
