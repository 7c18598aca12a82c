import {
  CALL_HEARTBEAT_TIMEOUT_MS,
  RING_TIMEOUT_MS,
} from '../../../functions/shared/calls';
import {DomainError} from '../../../functions/shared/errors';
import {
  answerCall,
  startCall,
  stopCall,
} from '../../../src/store/calls/callThunks';
import {selectAudioFocusHolders} from '../../../src/store/common/audioFocusSlice';
import {foregroundChanged} from '../../../src/store/common/shellSlice';
import {
  createCall,
  createPhone,
  createPhoneInCall,
  createRingingPhone,
  getAnsweredCall,
  getClosedCall,
} from '../../support/callSessions';

jest.mock('../../../src/rtc/peer');
jest.useFakeTimers();

const advanceTime = jest.advanceTimersByTimeAsync;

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

describe('after a failed request', () => {
  const FAILURE_DELAY_MS = 1000;

  const failOperation = ({call, callOperation}, operationName, code) =>
    callOperation.mockImplementation(async name => {
      if (name !== operationName) {
        return call;
      }
      await new Promise(resolve => setTimeout(resolve, FAILURE_DELAY_MS));
      throw new DomainError(code, 'Injected failure');
    });

  const createFailingPhone = async (code, options) => {
    const phone = await createPhone(options);
    failOperation(phone, 'startCall', code);
    await phone.dispatch(startCall({chatId: 'chat', kind: 'audio'}));
    return phone;
  };

  test('cancels a call whose start timed out', async () => {
    const phone = await createFailingPhone('timeout');

    await advanceTime(FAILURE_DELAY_MS);

    expect(phone.getInputs('cancelCall')).toEqual([
      {callId: phone.getSession().id, chatId: 'chat', kind: 'audio'},
    ]);
  });

  test('cancels a call on reconnection if the network failed during its start', async () => {
    const phone = await createFailingPhone('unavailable');
    await phone.setDevice({isOnline: false});
    await advanceTime(FAILURE_DELAY_MS);

    await phone.setDevice({isOnline: true});

    expect(phone.getInputs('cancelCall')).toHaveLength(1);
  });

  test('cancels a call before it starts the next one, which would join it', async () => {
    const phone = await createFailingPhone('timeout');
    await phone.dispatch(stopCall());
    await phone.dispatch(startCall({chatId: 'chat', kind: 'audio'}));

    await advanceTime(FAILURE_DELAY_MS);

    const names = phone.callOperation.mock.calls.map(([name]) => name);
    expect(names.filter(name => name.endsWith('Call'))).toEqual([
      'startCall',
      'cancelCall',
      'startCall',
    ]);
  });

  test.each([
    ['the server refused', 'not-allowed', []],
    ['was never requested', 'timeout', ['microphone']],
  ])('does not cancel a call that %s', async (_, code, deniedPermissions) => {
    const deviceState = {deniedPermissions};
    const phone = await createFailingPhone(code, {deviceState});

    await advanceTime(FAILURE_DELAY_MS);

    expect(phone.getInputs('cancelCall')).toEqual([]);
  });

  test('declines and leaves on reconnection if the network failed during the answer', async () => {
    const phone = await createRingingPhone();
    failOperation(phone, 'answerCall', 'unavailable');
    await phone.dispatch(answerCall('audio'));
    await phone.setDevice({isOnline: false});
    await advanceTime(FAILURE_DELAY_MS);

    await phone.setDevice({isOnline: true});

    expect(phone.getInputs('declineCall')).toHaveLength(1);
    expect(phone.getInputs('leaveCall')).toEqual([{callId: 'call'}]);
  });
});

describe('while the callee’s phone rings', () => {
  const createCallerPhone = async () => {
    const call = createCall({isOutgoing: true});
    const phone = await createPhone({call, getResponse: () => call});
    await phone.dispatch(startCall({chatId: 'chat', kind: 'video'}));
    return phone;
  };

  test('opens no connection, which would reveal the IP address', async () => {
    const phone = await createCallerPhone();

    expect(phone.getPeers()).toEqual([]);
  });

  test('accepts the offer of the callee after the answer', async () => {
    const phone = await createCallerPhone();

    await phone.emitCall(getAnsweredCall(phone.call));

    expect(phone.getPeers()).toMatchObject([
      {remoteUserId: 'maya', isOfferer: false},
    ]);
  });

  test('waits until RING_TIMEOUT_MS for the connection', async () => {
    const phone = await createCallerPhone();

    await advanceTime(RING_TIMEOUT_MS - 1000);

    expect(phone.getSession().phase).toBe('joined');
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
    const phone = await createPhoneInCall({call: createCall({isGroup: true})});

    await phone.emitCall({
      ...getAnsweredCall(phone.call),
      participantIds: ['alex', 'maya'],
      revision: 4,
    });

    expect(phone.getPeers()).toMatchObject([{isOfferer: false}]);
  });

  test('does not connect to a member who is still ringing', async () => {
    const phone = await createPhoneInCall({call: createCall({isGroup: true})});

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

test.each([
  ['leaveCall', createPhoneInCall],
  ['declineCall', createRingingPhone],
])(
  'sends an offline %s once after reconnecting',
  async (name, createSubject) => {
    const phone = await createSubject();
    await phone.setDevice({isOnline: false});
    await phone.dispatch(stopCall());

    await phone.setDevice({isOnline: true});
    await phone.setDevice({networkType: 'cellular'});

    expect(phone.getInputs(name)).toMatchObject([{callId: 'call'}]);
  },
);
