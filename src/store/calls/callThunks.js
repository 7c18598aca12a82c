import {getDirectChatId} from '../../../functions/shared/chats';
import {DomainError} from '../../../functions/shared/errors';
import {serializeError} from '../../utils/errors';
import {createId} from '../../utils/ids';
import {ignoreError} from '../../utils/promises';
import {requirePermission} from '../common/permissionsSlice';
import {assertOnline, callOperation} from '../common/requestEndpoints';
import {errorReported} from '../common/shellSlice';
import {
  callAnswered,
  callDialed,
  callJoined,
  callStopped,
  selectOngoingSession,
  selectOpenSession,
  selectSessionInPhase,
} from './callSlice';
import {requestCapturePermission} from './mediaSessions';

export const getCallMedia =
  () =>
  (dispatch, getState, {callMedia}) =>
    callMedia;

// The server's timeouts close the call if one of these requests is lost.
export const sendDecline = (callId, isBusy) => dispatch =>
  dispatch(callOperation('declineCall', {callId, isBusy})).catch(ignoreError);

const sendLeave = callId => dispatch =>
  dispatch(callOperation('leaveCall', {callId})).catch(ignoreError);

/** Declines, cancels or leaves the current call. error is why it failed. */
export const stopCall =
  (error = null) =>
  async (dispatch, getState, {runCallRequest}) => {
    const session = selectOpenSession(getState());
    if (!session) {
      return;
    }
    dispatch(callStopped(error && serializeError(error)));
    if (session.call) {
      const {id} = session.call;
      const request =
        session.phase === 'joined' ? sendLeave(id) : sendDecline(id, false);
      await runCallRequest(() => dispatch(request));
    }
  };

/** Opens the devices while the server runs operationName for the session. */
const joinCall =
  operationName =>
  async (dispatch, getState, {callMedia, runCallRequest}) => {
    const {id, target} = selectOngoingSession(getState());
    const isCurrent = () => selectOngoingSession(getState())?.id === id;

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
      const call = await dispatch(
        callOperation(operationName, {...target, callId: id}),
      );
      await dispatch(isCurrent() ? callJoined(call) : sendLeave(call.id));
    };

    try {
      await runCallRequest(requestJoin);
    } catch (error) {
      if (isCurrent()) {
        dispatch(stopCall(error));
      }
      // The server can have applied a request whose response was lost.
      dispatch(sendLeave(id));
    }
  };

export const answerCall = () => async (dispatch, getState) => {
  if (selectSessionInPhase(getState(), 'incoming')) {
    dispatch(callAnswered());
    await dispatch(joinCall('answerCall'));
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
      dispatch(callDialed({id: createId(), target}));
      await dispatch(joinCall('startCall'));
    } else if (getChatId(session.target) !== getChatId(target)) {
      const message = `Session "${session.id}" has phase "${session.phase}"`;
      dispatch(errorReported(new DomainError('call-in-progress', message)));
    } else if (session.target.kind === target.kind) {
      await dispatch(answerCall());
    }
  };
