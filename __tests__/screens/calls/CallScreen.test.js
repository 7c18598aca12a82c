import {act, fireEvent, screen} from '@testing-library/react-native';
import {DomainError} from '../../../functions/shared/errors';
import {
  recordBusy,
  recordDecline,
} from '../../../functions/src/domain/calls/transitions';
import CallScreen from '../../../src/screens/calls/CallScreen';
import {
  createCall,
  createCallFakes,
  getAnsweredCall,
  getClosedCall,
} from '../../support/callSessions';
import {renderScreen} from '../../support/renderScreen';

jest.mock('../../../src/rtc/peer');
jest.useFakeTimers({doNotFake: ['queueMicrotask']});

const advanceTime = (durationMs = 100) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

const pressButton = async name => {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceTime();
};

const renderCall = async ({params, ...options}) => {
  const fakes = createCallFakes(options);
  const {device} = await renderScreen(CallScreen, {
    params,
    ...fakes.sessionOptions,
  });
  await advanceTime();
  return {
    ...fakes,
    device,
    emitCall: call => act(async () => fakes.callDocument.emit(call)),
    setPeerState: state =>
      act(async () => fakes.getPeers()[0].onStateChange(state)),
  };
};

const renderOutgoingCall = options =>
  renderCall({
    params: {userId: 'maya', kind: 'video'},
    call: createCall({isOutgoing: true}),
    getResponse: call => call,
    ...options,
  });

describe('an outgoing call', () => {
  test('shows that it rings', async () => {
    await renderOutgoingCall();

    expect(screen.getByText('Ringing…')).toBeOnTheScreen();
    expect(screen.queryByText('Connecting')).toBeNull();
  });

  test.each([
    ['Connecting…', getAnsweredCall],
    ['No answer', getClosedCall],
    ['Call declined', recordDecline],
    ['On another call', recordBusy],
  ])('shows "%s" after %p', async (expectedText, applyTransition) => {
    const {call, emitCall} = await renderOutgoingCall();

    await emitCall({...applyTransition(call, 'maya', Date.now()), revision: 2});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('an active call', () => {
  const renderActiveCall = async () => {
    const phone = await renderOutgoingCall({getResponse: getAnsweredCall});
    await phone.setPeerState('connected');
    return phone;
  };

  test('counts its duration', async () => {
    await renderActiveCall();

    await advanceTime(2000);

    expect(screen.getByText('0:02')).toBeOnTheScreen();
  });

  test('shows the remote video before the camera status arrives', async () => {
    const [peer] = (await renderActiveCall()).getPeers();
    const track = {kind: 'video'};

    await act(async () => peer.onVideoTrack(track));

    expect(screen.UNSAFE_queryByProps({track})).not.toBeNull();
  });

  test('shows a lost connection', async () => {
    const {setPeerState} = await renderActiveCall();

    await setPeerState('connecting');

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  });

  test('shows its end', async () => {
    await renderActiveCall();

    await pressButton('Hang up');

    expect(screen.getByText('Call ended')).toBeOnTheScreen();
  });
});

test.each([
  ['Answer', ['audio', 'video']],
  ['No camera', ['audio']],
])('%s on a video call opens %j', async (buttonName, expectedKinds) => {
  const {call, incomingCalls, getOpenTracks} = await renderCall({});
  await act(async () => incomingCalls.emit([call]));

  await pressButton(buttonName);

  expect(getOpenTracks().map(({kind}) => kind)).toEqual(expectedKinds);
});

describe('a refused call', () => {
  const renderRefusedCall = () =>
    renderOutgoingCall({
      getResponse: () =>
        Promise.reject(new DomainError('call-full', 'The call is full')),
    });

  test('shows the reason and closes the devices', async () => {
    const {getOpenTracks} = await renderRefusedCall();

    expect(screen.getByText(/^This call is full/)).toBeOnTheScreen();
    expect(getOpenTracks()).toEqual([]);
  });

  test('is dialed once more on Call again', async () => {
    const {getInputs} = await renderRefusedCall();

    await pressButton('Call again');

    expect(getInputs('startCall')).toHaveLength(2);
  });
});

test('rings nobody without the microphone, and leads to Settings', async () => {
  const {device, getInputs} = await renderOutgoingCall({
    deviceState: {deniedPermissions: ['microphone']},
  });

  await pressButton('Settings');

  expect(getInputs('startCall')).toEqual([]);
  expect(device.getEvents('settingsOpened')).toHaveLength(1);
});
