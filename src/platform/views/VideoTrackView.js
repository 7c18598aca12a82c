import {RTCView} from 'react-native-webrtc';
import {getStreamUrl} from '../webrtc';

const VideoTrackView = ({track, fit = 'cover', isMirrored = false, style}) => (
  <RTCView
    streamURL={getStreamUrl(track)}
    objectFit={fit}
    mirror={isMirrored}
    // Android stacks video surfaces by zOrder, and the own camera is on top.
    zOrder={track.remote ? 0 : 1}
    style={style}
  />
);

export default VideoTrackView;
