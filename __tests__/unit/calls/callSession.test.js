import {
  CALL_HEARTBEAT_TIMEOUT_MS,
  RING_TIMEOUT_MS,
} from '../../../functions/shared/calls';
import {startCall, stopCall} from '../../../src/store/calls/callThunks';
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
