import {
  addParticipant,
  createRingingCall,
  removeParticipants,
} from '../../functions/src/domain/calls/transitions';
import {selectCallSession} from '../../src/store/calls/callSlice';
import {answerCall} from '../../src/store/calls/callThunks';
import {
  createFakeCapture,
  createFakeListener,
  recordPeers,
} from './mediaSessions';
import {createTestSession} from './testSession';

/** Returns a ringing video call between the test user and `maya`. */
export const createCall = ({
  id = 'call',
  chatId = 'chat',
  isGroup = false,
  isOutgoing = false,
  ageMs = 0,
} = {}) => {
  const [callerId, ...calleeIds] = isOutgoing
    ? ['alex', 'maya']
    : ['maya', 'alex'];
  const chat = {id: chatId, kind: isGroup ? 'group' : 'direct'};
  const details = {chat, kind: 'video', callerId, calleeIds};
  return {id, ...createRingingCall(details, Date.now() - ageMs)};
};

export const getAnsweredCall = call => ({
  ...addParticipant(call, call.ringingIds[0], Date.now()),
  revision: 2,
});

export const getClosedCall = call => ({
  ...removeParticipants(call, call.participantIds, Date.now()),
  revision: 3,
});

/**
 * Returns `{sessionOptions, …}` with a server that answers each call operation
 * with getResponse(call). The test file must mock `src/rtc/peer`.
 */
export const createCallFakes = ({
  call = createCall(),
  getResponse = getAnsweredCall,
  responseDelayMs = 0,
  deviceState,
} = {}) => {
  const {webrtc, getOpenTracks} = createFakeCapture();
  const incomingCalls = createFakeListener([]);
  const callDocument = createFakeListener();
  const callOperation = jest.fn(async name => {
    await new Promise(
      resolve => name.endsWith('Call') && setTimeout(resolve, responseDelayMs),
    );
    return getResponse(call);
  });
  const calls = {
    subscribeToIncomingCalls: incomingCalls.subscribe,
    subscribeToCall: callDocument.subscribe,
  };
  return {
    call,
    callOperation,
    incomingCalls,
    callDocument,
    getOpenTracks,
    getPeers: recordPeers(),
    getInputs: operationName =>
      callOperation.mock.calls
        .filter(([name]) => name === operationName)
        .map(([, input]) => input),
    sessionOptions: {
      deviceState,
      services: {webrtc},
      repositories: {callOperation, calls},
    },
  };
};

/** Returns a session over createCallFakes(options). It needs fake timers. */
export const createPhone = async options => {
  const fakes = createCallFakes(options);
  const {store, device} = await createTestSession(fakes.sessionOptions);
  const bindStep = runStep => async argument => {
    runStep(argument);
    await jest.advanceTimersByTimeAsync(10);
  };
  await jest.advanceTimersByTimeAsync(10);
  return {
    ...fakes,
    store,
    device,
    getSession: () => selectCallSession(store.getState()),
    dispatch: bindStep(store.dispatch),
    setDevice: bindStep(device.setState),
    emitIncomingCalls: bindStep(fakes.incomingCalls.emit),
    emitCall: bindStep(fakes.callDocument.emit),
  };
};

export const createRingingPhone = async options => {
  const phone = await createPhone(options);
  await phone.emitIncomingCalls([phone.call]);
  return phone;
};

export const createPhoneInCall = async options => {
  const phone = await createRingingPhone(options);
  await phone.dispatch(answerCall('video'));
  return phone;
};
