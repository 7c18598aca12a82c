import {useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {useIsScreenVisible} from '../../hooks/feed/useIsScreenVisible';
import {animateProgress, useStoryTimer} from '../../hooks/feed/useStoryTimer';
import FullMedia from './FullMedia';

const VIDEO_PROGRESS_INTERVAL_MS = 250;

/** Plays a photo for a fixed time or a video to its end, and drives progress. */
const StoryPlayer = ({item, progress, isPaused, onEnd}) => {
  const isScreenVisible = useIsScreenVisible();
  const [isLoaded, setIsLoaded] = useState(false);
  useStoryTimer({
    progress,
    isRunning:
      item.type === 'image' && isLoaded && isScreenVisible && !isPaused,
    onEnd,
  });

  const handleProgress = positionMs =>
    animateProgress(
      progress,
      positionMs / Math.max(1, positionMs, item.durationMs),
      VIDEO_PROGRESS_INTERVAL_MS,
    );

  return (
    <>
      <Image
        source={{uri: item.blurredUri}}
        resizeMode="stretch"
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <FullMedia
        type={item.type}
        uri={item.url}
        isPaused={isPaused}
        onLoad={() => setIsLoaded(true)}
        onProgress={handleProgress}
        onEnd={onEnd}
      />
    </>
  );
};

const styles = StyleSheet.create({backdrop: {opacity: 0.4}});

export default StoryPlayer;
