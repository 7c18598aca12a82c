import {getDirectChatId} from '../../../functions/shared/chats';
import {DomainError} from '../../../functions/shared/errors';
import {isTransientError, serializeError} from '../../utils/errors';
import {createId} from '../../utils/ids';
import {ignoreError} from '../../utils/promises';
import {requirePermission} from '../common/permissionsSlice';
import {assertOnline, callOperation} from '../common/requestEndpoints';
import {errorReported, selectIsOnline} from '../common/shellSlice';
import {
  callAnswered,
  callDialed,
  callJoined,
  callStopped,
  requestDeferred,
  selectOngoingSession,
  selectOpenSession,
  selectSessionInPhase,
} from './callSlice';
import {requestCapturePermission} from './mediaSessions';

export const getCallMedia =
  () =>
  (dispatch, getState, {callMedia}) =>
    callMedia;

const createLeaveRequest = callId => ({name: 'leaveCall', input: {callId}});

const createDeclineRequest = (callId, isBusy) => ({
  name: 'declineCall',
  input: {callId, isBusy},
});

// The server's timeouts close the call if one of these requests is lost.
const sendRequest =
  ({name, input}) =>
  dispatch =>
    dispatch(callOperation(name, input)).catch(ignoreError);

export const sendBusy = callId =>
  sendRequest(createDeclineRequest(callId, true));

/** Offline, request is deferred until the phone reconnects. */
const sendOrDeferRequest = request => (dispatch, getState) =>
  dispatch(
    selectIsOnline(getState())
      ? sendRequest(request)
      : requestDeferred(request),
  );

export const sendStopRequest =
  request =>
  (dispatch, getState, {runCallRequest}) =>
    runCallRequest(() => dispatch(sendOrDeferRequest(request)));

/** Declines, cancels or leaves the current call. error is why it failed. */
export const stopCall =
  (error = null) =>
  async (dispatch, getState) => {
    const session = selectOpenSession(getState());
    if (!session) {
      return;
    }
    const {phase, call} = session;
    const isMissed = phase === 'incoming' && error !== null;
    dispatch(callStopped(error && serializeError(error)));
    if (phase === 'joined') {
      await dispatch(sendStopRequest(createLeaveRequest(call.id)));
    } else if (call && !isMissed) {
      await dispatch(sendStopRequest(createDeclineRequest(call.id, false)));
    }
  };

/**
 * Opens the devices while the server runs operationName for the session.
 * rollbackRequest follows a transient failure, since the server can have applied
 * the operation, or can still apply it.
 */
const joinCall =
  (operationName, rollbackRequest) =>
  async (dispatch, getState, {callMedia, runCallRequest}) => {
    const {id, target} = selectOngoingSession(getState());
    const isCurrent = () => selectOngoingSession(getState())?.id === id;
    let isRequestSent = false;

    const requestJoin = async () => {
      assertOnline(getState());
      await dispatch(requirePermission('microphone'));
      const isCameraOn =
        target.kind === 'video' &&
        (await dispatch(requestCapturePermission('camera')));
      if (!isCurrent()) {
        return;
      }
      callMedia
        .updateCapture({isMicrophoneOn: true, isCameraOn})
        .catch(error => dispatch(errorReported(error)));
      isRequestSent = true;
      const call = await dispatch(
        callOperation(operationName, {...target, callId: id}),
      );
      await dispatch(
        isCurrent()
          ? callJoined(call)
          : sendOrDeferRequest(createLeaveRequest(call.id)),
      );
    };

    const handleFailure = async error => {
      if (isCurrent()) {
        dispatch(stopCall(error));
      }
      if (isRequestSent && isTransientError(error)) {
        await dispatch(sendOrDeferRequest(rollbackRequest));
      }
    };

    await runCallRequest(() => requestJoin().catch(handleFailure));
  };

/** A kind of `audio` answers a video call with the camera off. */
export const answerCall = kind => async (dispatch, getState) => {
  const session = selectSessionInPhase(getState(), 'incoming');
  if (session) {
    dispatch(callAnswered(kind));
    await dispatch(joinCall('answerCall', createLeaveRequest(session.id)));
  }
};

/** target is `{chatId, kind}` or `{userId, kind}`. */
export const startCall =
  target =>
  async (dispatch, getState, {userId}) => {
    const getChatId = ({chatId, userId: remoteUserId}) =>
      chatId ?? getDirectChatId(userId, remoteUserId);
    const session = selectOpenSession(getState());

    if (!session) {
      const callId = createId();
      const input = {callId, chatId: getChatId(target), kind: target.kind};
      dispatch(callDialed({id: callId, target}));
      await dispatch(joinCall('startCall', {name: 'cancelCall', input}));
    } else if (getChatId(session.target) !== getChatId(target)) {
      const message = `Session "${session.id}" has phase "${session.phase}"`;
      dispatch(errorReported(new DomainError('call-in-progress', message)));
    } else {
      await dispatch(answerCall(target.kind));
    }
  };
