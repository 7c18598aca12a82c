import {
  CALL_HEARTBEAT_INTERVAL_MS,
  CALL_HEARTBEAT_TIMEOUT_MS,
} from '../../../functions/shared/calls';
import {DomainError} from '../../../functions/shared/errors';
import {isTransientError} from '../../utils/errors';
import {observeEffect} from '../common/observeEffect';
import {observeListener, observeState} from '../common/observers';
import {callOperation} from '../common/requestEndpoints';
import {errorReported, selectIsForeground} from '../common/shellSlice';
import {getCall} from './callEndpoints';
import {
  callUpdated,
  selectOngoingSession,
  selectSessionInPhase,
  videoChanged,
} from './callSlice';
import {stopCall} from './callThunks';
import {reconnectOnNetworkChange} from './mediaSessions';

const selectFollowedCallId = state =>
  selectSessionInPhase(state, 'incoming', 'joined')?.call.id;

export const followCallDocument = (store, {userId}) =>
  observeEffect(store, selectFollowedCallId, callId =>
    observeListener(store, getCall, callId, call =>
      store.dispatch(call ? callUpdated({call, userId}) : stopCall()),
    ),
  );

const startHeartbeats = (store, {userId, callMedia}, callId) => {
  let failureTimer = null;
  let isStopped = false;

  const failCall = () => {
    const message = `No connection for ${CALL_HEARTBEAT_TIMEOUT_MS} ms`;
    store.dispatch(stopCall(new DomainError('connection-failed', message)));
  };

  const restartFailureTimer = () => {
    clearTimeout(failureTimer);
    failureTimer = setTimeout(failCall, CALL_HEARTBEAT_TIMEOUT_MS);
  };

  const handleResponse = call => {
    const remotes = Object.values(callMedia.getState().remotesByUserId);
    if (remotes.length === 0 || remotes.some(({isConnected}) => isConnected)) {
      restartFailureTimer();
    }
    store.dispatch(callUpdated({call, userId}));
  };

  const sendHeartbeat = () =>
    store.dispatch(callOperation('refreshCall', {callId})).then(
      call => !isStopped && handleResponse(call),
      error =>
        !isStopped && !isTransientError(error) && store.dispatch(stopCall()),
    );

  const heartbeatTimer = setInterval(sendHeartbeat, CALL_HEARTBEAT_INTERVAL_MS);
  restartFailureTimer();
  return () => {
    isStopped = true;
    clearInterval(heartbeatTimer);
    clearTimeout(failureTimer);
  };
};

/**
 * Each heartbeat also makes the server apply its timeouts. The call fails if
 * the server, or every other participant, stays unreachable.
 */
export const sendCallHeartbeats = (store, extra) =>
  observeEffect(store, selectFollowedCallId, callId =>
    startHeartbeats(store, extra, callId),
  );

/** The later participant offers, already while its answerCall is pending. */
const getPeerOptions = ({id, participantIds}, userId) =>
  participantIds
    .map((remoteUserId, index) => ({
      remoteUserId,
      scope: 'call',
      scopeId: id,
      direction: 'sendrecv',
      isOfferer: !participantIds.slice(0, index).includes(userId),
    }))
    .filter(({remoteUserId}) => remoteUserId !== userId);

const reportVideo = (store, {capture, remotesByUserId}) => {
  const hasVideo = [capture, ...Object.values(remotesByUserId)].some(
    ({isCameraOn}) => isCameraOn,
  );
  const session = selectOngoingSession(store.getState());
  if (session && session.hasVideo !== hasVideo) {
    store.dispatch(videoChanged(hasVideo));
  }
};

/** Both systems stop a background app's camera, which would freeze the video. */
const suspendCameraInBackground = (store, callMedia) =>
  observeState(store, selectIsForeground, isForeground =>
    callMedia
      .updateCapture({isCameraSuspended: !isForeground})
      .catch(error => store.dispatch(errorReported(error))),
  );

export const connectCallMedia = (store, {userId, callMedia}) =>
  observeEffect(
    store,
    state => selectOngoingSession(state)?.id,
    () => {
      callMedia.prepareConnections();
      const stopFunctions = [
        callMedia.subscribe(mediaState => reportVideo(store, mediaState)),
        reconnectOnNetworkChange(store, callMedia),
        suspendCameraInBackground(store, callMedia),
        observeState(
          store,
          state => selectOngoingSession(state)?.call,
          call => call && callMedia.setPeers(getPeerOptions(call, userId)),
        ),
        callMedia.closeSession,
      ];
      return () => stopFunctions.forEach(stopFunction => stopFunction());
    },
  );
