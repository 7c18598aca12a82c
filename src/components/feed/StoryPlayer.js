import {useState} from 'react';
import {useIsScreenVisible} from '../../hooks/feed/useIsScreenVisible';
import {animateProgress, useStoryTimer} from '../../hooks/feed/useStoryTimer';
import FullMedia from './FullMedia';
import StoryBackdrop from './StoryBackdrop';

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
      <StoryBackdrop uri={item.blurredUri} />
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

export default StoryPlayer;
