import {useEffect, useRef} from 'react';
import {ignoreError} from '../../../src/utils/promises.js';
import VideoElement from './VideoElement.js';

const VideoPlayer = ({
  uri,
  isPaused,
  hasControls,
  fit = 'contain',
  onLoad,
  onProgress,
  onEnd,
  onError,
  style,
}) => {
  const videoRef = useRef(null);

  useEffect(() => {
    if (isPaused) {
      videoRef.current.pause();
    } else {
      videoRef.current.play().catch(ignoreError);
    }
  }, [isPaused, uri]);

  return (
    <VideoElement
      ref={videoRef}
      src={uri}
      controls={hasControls}
      fit={fit}
      style={style}
      onLoadedMetadata={({target}) => onLoad?.(target.duration * 1000)}
      onTimeUpdate={({target}) => onProgress?.(target.currentTime * 1000)}
      onEnded={() => onEnd?.()}
      onError={() => onError?.()}
    />
  );
};

export default VideoPlayer;
