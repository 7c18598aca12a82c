import {useEffect, useRef} from 'react';
import {Animated, Easing} from 'react-native';
import {useEffectEvent} from '../common/useEffectEvent';

export const PHOTO_STORY_DURATION_MS = 6000;

export const animateProgress = (progress, toValue, duration) =>
  Animated.timing(progress, {
    toValue,
    duration,
    easing: Easing.linear,
    useNativeDriver: true,
  }).start();

/** Advances the Animated value progress while isRunning, then calls onEnd. */
export const useStoryTimer = ({progress, isRunning, onEnd}) => {
  const remainingMsRef = useRef(PHOTO_STORY_DURATION_MS);
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const startedAt = Date.now();
    const remainingMs = Math.max(0, remainingMsRef.current);
    const timer = setTimeout(() => handleEnd(), remainingMs);
    animateProgress(progress, 1, remainingMs);
    return () => {
      clearTimeout(timer);
      progress.stopAnimation();
      remainingMsRef.current -= Date.now() - startedAt;
    };
  }, [isRunning, progress]);
};
