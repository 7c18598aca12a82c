import {act, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {DomainError} from '../../../functions/shared/errors';
import {callDialed} from '../../../src/store/calls/callSlice';
import {foregroundChanged} from '../../../src/store/common/shellSlice';
import {recordPeers} from '../../support/mediaSessions';
import {
  pressControl,
  renderPlayer,
  renderStream,
} from '../../support/renderStream';

jest.mock('../../../src/rtc/peer');

beforeEach(() => {
  recordPeers();
});

describe('the host’s camera', () => {
  test.each([
    foregroundChanged(false),
    callDialed({id: 'call', target: {chatId: 'chat', kind: 'audio'}}),
  ])('closes on $type', async action => {
    const {store, getOpenTracks} = await renderStream();
    await screen.findByText('Resume stream');
    expect(getOpenTracks()).toHaveLength(2);

    await act(async () => store.dispatch(action));

    expect(getOpenTracks()).toEqual([]);
  });

  test('cannot go live without any permission', async () => {
    const deviceState = {deniedPermissions: ['camera', 'microphone']};

    await renderStream({deviceState});

    expect(await screen.findByText('No camera access')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Resume stream'})).toBeDisabled();
  });
});

describe('the preview', () => {
  const defaultWindow = Dimensions.get('window');

  afterAll(() => Dimensions.set({window: defaultWindow}));

  test.each([
    [568, 'Shares your location (±100 m)'],
    [844, /^Your audience gets your location/],
  ])(
    'discloses the location in a window of height %i',
    async (height, text) => {
      Dimensions.set({window: {width: 320, height, scale: 1, fontScale: 1}});

      await renderStream({stream: {location: {lat: 47.606, lng: -122.332}}});

      expect(await screen.findByText(text)).toBeOnTheScreen();
    },
  );
});

test.each([
  ['stream-full', 'This stream is full', 'Try again'],
  ['unavailable', /can’t be reached/, 'Try again'],
  ['stream-viewer-removed', 'You can’t watch anymore', 'Done'],
  ['stream-viewer-removed', /^The host removed you/, 'Done'],
])('explains the refusal %s to a viewer', async (refusalCode, text, name) => {
  await renderStream({
    stream: {hostId: 'priya'},
    callOperation: () =>
      Promise.reject(new DomainError(refusalCode, 'Refused')),
  });

  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});

test('tells a viewer that the host has paused', async () => {
  const {peer} = await renderPlayer();

  await act(async () =>
    peer.onMessage({isCameraOn: false, isMicrophoneOn: false}),
  );

  expect(screen.getByText('The host has paused')).toBeOnTheScreen();
});

test('moves the chat switch before the server answers', async () => {
  await renderStream({
    callOperation: async name =>
      name === 'startStream' ? null : new Promise(() => {}),
  });
  await pressControl('button', 'Resume stream');
  await pressControl('button', 'Settings');

  await pressControl('switch', /Chat/);

  expect(screen.getByRole('switch', {name: /Chat/})).not.toBeChecked();
});
