import {useEffect, useRef} from 'react';
import VideoElement from './VideoElement.js';

const VideoTrackView = ({track, fit = 'cover', isMirrored, style}) => {
  const videoRef = useRef(null);

  useEffect(() => {
    videoRef.current.srcObject = new MediaStream([track]);
  }, [track]);

  return (
    <VideoElement
      ref={videoRef}
      autoPlay
      muted
      fit={fit}
      isMirrored={isMirrored}
      style={style}
    />
  );
};

export default VideoTrackView;
