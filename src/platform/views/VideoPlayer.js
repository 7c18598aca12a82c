import {useMemo} from 'react';
import Video from 'react-native-video';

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
  const source = useMemo(() => ({uri}), [uri]);
  return (
    <Video
      source={source}
      paused={isPaused}
      controls={hasControls}
      resizeMode={fit}
      disableAudioSessionManagement
      disableFocus
      onLoad={({duration}) => onLoad?.(duration * 1000)}
      onProgress={({currentTime}) => onProgress?.(currentTime * 1000)}
      onEnd={() => onEnd?.()}
      onError={() => onError?.()}
      style={style}
    />
  );
};

export default VideoPlayer;
