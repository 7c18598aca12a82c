import {
  CALL_HEARTBEAT_TIMEOUT_MS,
  RING_TIMEOUT_MS,
} from '../../../functions/shared/calls';
import {answerCall, stopCall} from '../../../src/store/calls/callThunks';
import {
  foregroundChanged,
  selectPendingLink,
} from '../../../src/store/common/shellSlice';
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

test('opens the call screen from any screen', async () => {
  const {store} = await createRingingPhone();

  expect(selectPendingLink(store.getState())).toBe('call');
});

test('opens no device or connection before the user answers', async () => {
  const phone = await createRingingPhone();

  expect(phone.getSession().phase).toBe('incoming');
  expect([...phone.getOpenTracks(), ...phone.getPeers()]).toEqual([]);
});

test.each([RING_TIMEOUT_MS, CALL_HEARTBEAT_TIMEOUT_MS + 1])(
  'ignores a call whose last heartbeat was %i ms ago',
  async ageMs => {
    const phone = await createPhone();

    await phone.emitIncomingCalls([createCall({ageMs})]);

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

  await phone.emitIncomingCalls([createCall({id: 'second', chatId: 'other'})]);

  expect(phone.callOperation).toHaveBeenCalledWith('declineCall', {
    callId: 'second',
    isBusy: true,
  });
});

test('rings for a redial that arrives before the end of the previous call', async () => {
  const phone = await createPhoneInCall();

  await phone.emitIncomingCalls([createCall({id: 'second'})]);

  expect(phone.getSession()).toMatchObject({id: 'second', phase: 'incoming'});
  expect(phone.getOpenTracks()).toEqual([]);
});

test('stops ringing at RING_TIMEOUT_MS without a connection', async () => {
  const call = createCall({ageMs: RING_TIMEOUT_MS / 2});
  const phone = await createRingingPhone({call});
  phone.device.setState({isOnline: false});

  await advanceTime(RING_TIMEOUT_MS / 2);

  expect(phone.getSession()).toBeNull();
});

test('does not decline a call that a lost connection stopped', async () => {
  const phone = await createRingingPhone();
  phone.device.setState({isOnline: false});
  await advanceTime(CALL_HEARTBEAT_TIMEOUT_MS);

  await phone.setDevice({isOnline: true});

  expect(phone.getSession()).toBeNull();
  expect(phone.getInputs('declineCall')).toEqual([]);
});

test('answers once after a double tap', async () => {
  const phone = await createRingingPhone({responseDelayMs: 1000});

  await phone.dispatch(answerCall('video'));
  await phone.dispatch(answerCall('video'));
  await advanceTime(2000);

  expect(phone.getInputs('answerCall')).toHaveLength(1);
});
