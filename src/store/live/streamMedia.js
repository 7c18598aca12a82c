import {createMediaSession} from '../../rtc/mediaSession';
import {reconnectOnNetworkChange} from '../calls/mediaSessions';
import {
  audioFocusReleased,
  audioFocusRequested,
} from '../common/audioFocusSlice';

export const createStreamMedia =
  () =>
  (dispatch, getState, {rtc}) =>
    createMediaSession(rtc);

/** Holds the audio focus and follows network changes. Returns its stop function. */
export const activateStreamMedia = (store, {streamId, mediaSession, title}) => {
  store.dispatch(
    audioFocusRequested({
      id: streamId,
      kind: 'live',
      title,
      route: 'speaker',
      keepsScreenOn: true,
    }),
  );
  const stopReconnecting = reconnectOnNetworkChange(store, mediaSession);
  return () => {
    stopReconnecting();
    mediaSession.setPeers([]);
    store.dispatch(audioFocusReleased(streamId));
  };
};

/** The viewer offers. Both sides use the relay, which hides their addresses. */
export const getStreamPeerOptions = (streamId, remoteUserId, {isHost}) => ({
  remoteUserId,
  scope: 'stream',
  scopeId: streamId,
  direction: isHost ? 'sendonly' : 'recvonly',
  isOfferer: !isHost,
  isStranger: true,
});
