import {fireEventAsync, screen} from '@testing-library/react-native';
import {DomainError} from '../../../functions/shared/errors';
import CallScreen from '../../../src/screens/calls/CallScreen';
import {createFakeCapture} from '../../support/mediaSessions';
import {renderScreen} from '../../support/renderScreen';

const renderRefusedCall = async deviceState => {
  const {webrtc, getOpenTracks} = createFakeCapture();
  const callOperation = jest.fn(() =>
    Promise.reject(new DomainError('call-full', 'The call is full')),
  );
  const {device} = await renderScreen(CallScreen, {
    params: {userId: 'maya', kind: 'video'},
    deviceState,
    services: {webrtc},
    repositories: {callOperation},
  });
  await screen.findByRole('button', {name: 'Close'});
  const countStarts = () =>
    callOperation.mock.calls.filter(([name]) => name === 'startCall').length;
  return {device, getOpenTracks, countStarts};
};

const pressButton = name =>
  fireEventAsync.press(screen.getByRole('button', {name}));

test('shows the reason for a refusal and closes the devices', async () => {
  const {getOpenTracks} = await renderRefusedCall();

  expect(screen.getByText(/^This call is full/)).toBeOnTheScreen();
  expect(getOpenTracks()).toEqual([]);
});

test('dials once more on Call again', async () => {
  const {countStarts} = await renderRefusedCall();

  await pressButton('Call again');

  expect(countStarts()).toBe(2);
});

test('rings nobody without the microphone, and leads to Settings', async () => {
  const {device, countStarts} = await renderRefusedCall({
    deniedPermissions: ['microphone'],
  });

  await pressButton('Settings');

  expect(countStarts()).toBe(0);
  expect(device.getEvents('settingsOpened')).toHaveLength(1);
});
