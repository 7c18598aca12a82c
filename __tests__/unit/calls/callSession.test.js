import {
  CALL_HEARTBEAT_TIMEOUT_MS,
  RING_TIMEOUT_MS,
} from '../../../functions/shared/calls';
import {
  addParticipant,
  createRingingCall,
  removeParticipants,
} from '../../../functions/src/domain/calls/transitions';
import {selectCallSession} from '../../../src/store/calls/callSlice';
import {
  answerCall,
  startCall,
  stopCall,
} from '../../../src/store/calls/callThunks';
import {selectAudioFocusHolders} from '../../../src/store/common/audioFocusSlice';
import {foregroundChanged} from '../../../src/store/common/shellSlice';
import {
  createFakeCapture,
  createFakeListener,
  recordPeers,
} from '../../support/mediaSessions';
import {createTestSession} from '../../support/testSession';

jest.mock('../../../src/rtc/peer');
jest.useFakeTimers();

const advanceTime = jest.advanceTimersByTimeAsync;

const createIncomingCall = ({id = 'call', ageMs = 0} = {}) => ({
  id,
  ...createRingingCall(
    {chat: {id: 'chat'}, kind: 'video', callerId: 'maya', calleeIds: ['alex']},
    Date.now() - ageMs,
  ),
});

const getAnsweredCall = call => ({
  ...addParticipant(call, 'alex', Date.now()),
  revision: 2,
});

const getClosedCall = call => ({
  ...removeParticipants(call, ['maya'], Date.now()),
  revision: 3,
});

/** The server answers every call operation as if the user had joined. */
const createPhone = async ({deviceState, responseDelayMs = 0} = {}) => {
  const {webrtc, getOpenTracks} = createFakeCapture();
  const incomingCalls = createFakeListener([]);
  const callDocument = createFakeListener();
  const call = createIncomingCall();
  const callOperation = jest.fn(
    name =>
      new Promise(resolve => {
        if (name.endsWith('Call')) {
          setTimeout(resolve, responseDelayMs, getAnsweredCall(call));
        }
      }),
  );
  const {store, device} = await createTestSession({
    deviceState,
    services: {webrtc},
    repositories: {
      callOperation,
      calls: {
        subscribeToIncomingCalls: incomingCalls.subscribe,
        subscribeToCall: callDocument.subscribe,
      },
    },
  });
  const bindStep = runStep => async argument => {
    runStep(argument);
    await advanceTime(10);
  };
  await advanceTime(10);
  return {
    call,
    store,
    device,
    callOperation,
    getOpenTracks,
    getPeers: recordPeers(),
    getSession: () => selectCallSession(store.getState()),
    dispatch: bindStep(store.dispatch),
    emitIncomingCalls: bindStep(incomingCalls.emit),
    emitCall: bindStep(callDocument.emit),
  };
};

const createRingingPhone = async options => {
  const phone = await createPhone(options);
  await phone.emitIncomingCalls([phone.call]);
  return phone;
};

const createPhoneInCall = async options => {
  const phone = await createRingingPhone(options);
  await phone.dispatch(answerCall());
  return phone;
};

describe('ringing', () => {
  test('opens no device before the user answers', async () => {
    const phone = await createRingingPhone();

    expect(phone.getSession().phase).toBe('incoming');
    expect(phone.getOpenTracks()).toEqual([]);
  });

  test.each([RING_TIMEOUT_MS, CALL_HEARTBEAT_TIMEOUT_MS + 1])(
    'ignores a call whose last heartbeat was %i ms ago',
    async ageMs => {
      const phone = await createPhone();

      await phone.emitIncomingCalls([createIncomingCall({ageMs})]);

      expect(phone.getSession()).toBeNull();
    },
  );

  test('does not ring again for a call declined while offline', async () => {
    const phone = await createRingingPhone();
    phone.device.setState({isOnline: false});
    await phone.dispatch(stopCall());

    await phone.emitIncomingCalls([{...phone.call}]);

    expect(phone.getSession()).toBeNull();
  });

  test.each([getAnsweredCall, getClosedCall])(
    'stops the ringtone when the document changes: %p',
    async getNextCall => {
      const phone = await createRingingPhone();

      await phone.emitCall(getNextCall(phone.call));

      expect(phone.device.getEvents('toneStopped')).toMatchObject([
        {name: 'ringtone'},
      ]);
    },
  );

  test('displays a notification in the background until the call ends', async () => {
    const phone = await createPhone();
    await phone.dispatch(foregroundChanged(false));
    await phone.emitIncomingCalls([phone.call]);

    await phone.emitCall(getClosedCall(phone.call));

    expect(phone.device.getEvents('notificationDisplayed')).toMatchObject([
      {id: 'call-call', category: 'calls', body: 'Incoming video call'},
    ]);
    expect(phone.device.getEvents('notificationCancelled')).toContainEqual(
      expect.objectContaining({id: 'call-call'}),
    );
  });

  test('reports busy to a second caller', async () => {
    const phone = await createPhoneInCall();

    await phone.emitIncomingCalls([createIncomingCall({id: 'second'})]);

    expect(phone.callOperation).toHaveBeenCalledWith('declineCall', {
      callId: 'second',
      isBusy: true,
    });
  });
});

describe('while dialing', () => {
  const createDialingPhone = async () => {
    const phone = await createPhone({responseDelayMs: 1000});
    await phone.dispatch(startCall({chatId: 'chat', kind: 'audio'}));
    return phone;
  };

  test('joins the call of a user who dials at the same time', async () => {
    const phone = await createDialingPhone();

    await phone.emitIncomingCalls([phone.call]);
    await advanceTime(1000);

    expect(phone.getSession().phase).toBe('joined');
    expect(phone.callOperation.mock.calls.flat()).not.toContain('declineCall');
  });

  test('leaves the call if the user hung up before the response', async () => {
    const phone = await createDialingPhone();

    await phone.dispatch(stopCall());
    await advanceTime(1000);

    expect(phone.callOperation).toHaveBeenCalledWith('leaveCall', {
      callId: 'call',
    });
  });

  test('ignores a second press', async () => {
    const phone = await createDialingPhone();
    const {id} = phone.getSession();

    await phone.dispatch(startCall({chatId: 'chat', kind: 'audio'}));

    expect(phone.getSession().id).toBe(id);
  });
});

describe('during a call', () => {
  const getResources = ({getOpenTracks, getPeers, store}) => [
    ...getOpenTracks(),
    ...getPeers(),
    ...selectAudioFocusHolders(store.getState()),
  ];

  test('releases the devices, peer and audio focus at the end', async () => {
    const phone = await createPhoneInCall();
    expect(getResources(phone)).toHaveLength(4);

    await phone.emitCall(getClosedCall(getAnsweredCall(phone.call)));

    expect(getResources(phone)).toEqual([]);
  });

  test.each([
    ['connected', 'joined'],
    ['connecting', 'ended'],
  ])('a peer that stays %s leaves the call %s', async (peerState, expected) => {
    const phone = await createPhoneInCall();
    phone.getPeers()[0].onStateChange(peerState);

    await advanceTime(CALL_HEARTBEAT_TIMEOUT_MS);

    expect(phone.getSession().phase).toBe(expected);
  });

  test('answers a participant who rejoined between two snapshots', async () => {
    const phone = await createPhoneInCall();

    await phone.emitCall({
      ...getAnsweredCall(phone.call),
      participantIds: ['alex', 'maya'],
      revision: 4,
    });

    expect(phone.getPeers()).toMatchObject([{isOfferer: false}]);
  });

  test('does not connect to a member who is still ringing', async () => {
    const phone = await createPhoneInCall();

    await phone.emitCall({
      ...getAnsweredCall(phone.call),
      memberIds: ['maya', 'alex', 'theo'],
      ringingIds: ['theo'],
      revision: 3,
    });

    expect(phone.getPeers()).toMatchObject([{remoteUserId: 'maya'}]);
  });

  test('continues with audio if the camera is denied', async () => {
    const deviceState = {deniedPermissions: ['camera']};

    const phone = await createPhoneInCall({deviceState});

    expect(phone.getOpenTracks()).toMatchObject([{kind: 'audio'}]);
  });

  test('closes only the camera in the background', async () => {
    const phone = await createPhoneInCall();

    await phone.dispatch(foregroundChanged(false));

    expect(phone.getOpenTracks()).toMatchObject([{kind: 'audio'}]);
  });

  test('renegotiates after a switch to mobile data', async () => {
    const phone = await createPhoneInCall();

    phone.device.setState({networkType: 'cellular'});

    expect(phone.getPeers()[0].reconnectPeer).toHaveBeenCalledTimes(1);
  });
});
