import {STREAM_HEARTBEAT_INTERVAL_MS} from '../../../functions/shared/live';
import {ignoreError} from '../../utils/promises';
import {prefetchIceConfiguration} from '../calls/mediaSessions';
import {callOrEnqueueOperation} from '../common/callOrEnqueueOperation';
import {observeListener} from '../common/observers';
import {callOperation} from '../common/requestEndpoints';
import {getStream} from './liveEndpoints';
import {activateStreamMedia, getStreamPeerOptions} from './streamMedia';

const MAX_DISCONNECTED_HEARTBEAT_COUNT = 2;

/** Reports viewers who stay disconnected, so that others can join instead. */
const startHeartbeats = (store, {streamId, mediaSession}) => {
  let countsByViewerId = {};

  const sendHeartbeat = () => {
    countsByViewerId = Object.fromEntries(
      Object.values(mediaSession.getState().remotesByUserId)
        .filter(({isConnected}) => !isConnected)
        .map(({userId}) => [userId, (countsByViewerId[userId] ?? 0) + 1]),
    );
    const disconnectedViewerIds = Object.keys(countsByViewerId).filter(
      id => countsByViewerId[id] > MAX_DISCONNECTED_HEARTBEAT_COUNT,
    );
    store
      .dispatch(
        callOperation('sendStreamHeartbeat', {streamId, disconnectedViewerIds}),
      )
      .catch(() => {
        // The host's own outage does not count against the viewers.
        countsByViewerId = {};
      });
  };

  const timer = setInterval(sendHeartbeat, STREAM_HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
};

/** Sends to each viewer of a live stream. The returned function ends it. */
export const startBroadcasting = (store, options) => {
  const {streamId, mediaSession} = options;
  const connectViewers = stream =>
    mediaSession.setPeers(
      (stream?.viewerIds ?? []).map(viewerId =>
        getStreamPeerOptions(streamId, viewerId, {isHost: true}),
      ),
    );
  store.dispatch(prefetchIceConfiguration());
  const stopFunctions = [
    activateStreamMedia(store, {...options, title: 'You’re live'}),
    observeListener(store, getStream, streamId, connectViewers),
    startHeartbeats(store, options),
  ];
  return () => {
    stopFunctions.forEach(stopFunction => stopFunction());
    store
      .dispatch(
        callOrEnqueueOperation({type: 'endStream', payload: {streamId}}),
      )
      .catch(ignoreError);
  };
};
