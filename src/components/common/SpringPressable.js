import {useState} from 'react';
import {Animated, Pressable} from 'react-native';
import {useReducedMotion} from '../../context/ReducedMotionContext';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A button that dims and contracts while it is pressed. */
const SpringPressable = ({
  pressedScale = 0.97,
  isDisabled = false,
  onPress,
  onPressIn,
  onPressOut,
  style,
  ...props
}) => {
  const isReducedMotion = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  const animateTo = toValue =>
    Animated.spring(progress, {
      toValue,
      speed: 50,
      bounciness: 4,
      useNativeDriver: true,
    }).start();

  const interpolateProgress = outputRange =>
    progress.interpolate({inputRange: [0, 1], outputRange});

  const feedbackStyle = {
    opacity: interpolateProgress(isDisabled ? [0.45, 0.45] : [1, 0.75]),
    transform: [
      {scale: interpolateProgress([1, isReducedMotion ? 1 : pressedScale])},
    ],
  };

  return (
    <AnimatedPressable
      role="button"
      disabled={isDisabled}
      onPress={onPress && (() => onPress())}
      onPressIn={event => {
        onPressIn?.(event);
        animateTo(1);
      }}
      onPressOut={event => {
        onPressOut?.(event);
        animateTo(0);
      }}
      style={[style, feedbackStyle]}
      {...props}
    />
  );
};

export default SpringPressable;
