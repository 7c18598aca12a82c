import {DomainError} from '../../../functions/shared/errors';
import {STREAM_HEARTBEAT_INTERVAL_MS} from '../../../functions/shared/live';
import {isTransientError} from '../../utils/errors';
import {ignoreError} from '../../utils/promises';
import {observeListener} from '../common/observers';
import {callOperation} from '../common/requestEndpoints';
import {selectUserId} from '../common/shellSlice';
import {getStream} from './liveEndpoints';
import {activateStreamMedia, getStreamPeerOptions} from './streamMedia';

// Longer than the host's grace period, so a lost host is reported as the end.
const MAX_DISCONNECTED_CHECK_COUNT = 6;

/**
 * Joins a live stream and receives it until the returned function is called.
 * onError reports a refusal, or a connection that cannot be established.
 */
export const startWatching = (store, {hostId, onError, ...options}) => {
  const {streamId, mediaSession} = options;
  const userId = selectUserId(store.getState());
  let hasJoined = false;
  let wasListed = false;
  let disconnectedCheckCount = 0;
  let isStopped = false;

  const sendLeave = () =>
    store.dispatch(callOperation('leaveStream', {streamId})).catch(ignoreError);

  const joinStream = async () => {
    // The offer waits in the host's inbox until the server admits this viewer.
    mediaSession.setPeers([
      getStreamPeerOptions(streamId, hostId, {isHost: false}),
    ]);
    try {
      await store.dispatch(callOperation('joinStream', {streamId}));
    } catch (error) {
      if (!isStopped && !(hasJoined && isTransientError(error))) {
        onError(error);
      }
      return;
    }
    hasJoined = true;
    if (isStopped) {
      sendLeave();
    }
  };

  // Joining again tells a removal by the host from one after a disconnection.
  const handleStream = stream => {
    const isListed = Boolean(stream?.viewerIds.includes(userId));
    if (wasListed && !isListed && stream?.state === 'live') {
      mediaSession.setPeers([]);
      joinStream();
    }
    wasListed = isListed;
  };

  const checkConnection = () => {
    const host = mediaSession.getState().remotesByUserId[hostId];
    disconnectedCheckCount = host?.isConnected ? 0 : disconnectedCheckCount + 1;
    if (disconnectedCheckCount > MAX_DISCONNECTED_CHECK_COUNT) {
      const message = `No connection to hostId "${hostId}"`;
      onError(new DomainError('connection-failed', message));
    } else if (disconnectedCheckCount > 0) {
      joinStream();
    }
  };

  joinStream();
  const timer = setInterval(checkConnection, STREAM_HEARTBEAT_INTERVAL_MS);
  const stopFunctions = [
    activateStreamMedia(store, {...options, title: 'Watching a live stream'}),
    observeListener(store, getStream, streamId, handleStream),
  ];
  return () => {
    isStopped = true;
    clearInterval(timer);
    stopFunctions.forEach(stopFunction => stopFunction());
    if (hasJoined) {
      sendLeave();
    }
  };
};
