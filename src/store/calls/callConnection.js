import {
  CALL_HEARTBEAT_INTERVAL_MS,
  CALL_HEARTBEAT_TIMEOUT_MS,
} from '../../../functions/shared/calls';
import {DomainError} from '../../../functions/shared/errors';
import {isTransientError} from '../../utils/errors';
import {observeEffect} from '../common/observeEffect';
import {observeListener} from '../common/observers';
import {callOperation} from '../common/requestEndpoints';
import {selectIsOnline} from '../common/shellSlice';
import {getCall} from './callEndpoints';
import {
  callUpdated,
  deferredRequestsCleared,
  selectDeferredRequests,
  selectSessionInPhase,
} from './callSlice';
import {sendStopRequest, stopCall} from './callThunks';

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

export const sendDeferredRequests = store =>
  observeEffect(
    store,
    state => selectIsOnline(state) && selectDeferredRequests(state).length > 0,
    () => {
      const requests = selectDeferredRequests(store.getState());
      store.dispatch(deferredRequestsCleared());
      requests.forEach(request => store.dispatch(sendStopRequest(request)));
    },
  );
