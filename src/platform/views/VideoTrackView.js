import {RTCView} from 'react-native-webrtc';
import {getStreamUrl} from '../webrtc';

const VideoTrackView = ({
  track,
  fit = 'cover',
  isMirrored = false,
  isOverlay = false,
  style,
}) => (
  <RTCView
    streamURL={getStreamUrl(track)}
    objectFit={fit}
    mirror={isMirrored}
    // Android stacks video surfaces by zOrder, not by their order in the tree.
    zOrder={isOverlay ? 1 : 0}
    style={style}
  />
);

export default VideoTrackView;
