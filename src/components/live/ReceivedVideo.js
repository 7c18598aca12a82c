import {useMediaState} from '../../hooks/calls/useMediaSession';
import {useConnectivity} from '../../hooks/common/useConnectivity';
import StreamVideo from './StreamVideo';

const getNotice = ({host, isInCall, isOnline}) => {
  if (isInCall) {
    return {icon: 'phone-in-talk', title: 'Paused during your call'};
  }
  if (host?.isConnected && isOnline) {
    const isPaused = host.isCameraOn === false && !host.isMicrophoneOn;
    return isPaused ? {icon: 'pause', title: 'The host has paused'} : null;
  }
  return host?.hasConnected
    ? {tone: 'warning', icon: 'sync', title: 'Reconnecting…'}
    : {icon: 'broadcast', title: 'Connecting…'};
};

/** The host's video and the state of the viewer's connection. */
const ReceivedVideo = ({stream, mediaSession, isInCall}) => {
  const {isOnline} = useConnectivity();
  const host = useMediaState(mediaSession, 'remotesByUserId')[stream.hostId];
  return (
    <StreamVideo
      stream={stream}
      source={host}
      notice={getNotice({host, isInCall, isOnline})}
    />
  );
};

export default ReceivedVideo;
