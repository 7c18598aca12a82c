import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {DomainError} from '../../../functions/shared/errors';
import LiveStreamScreen from '../../../src/screens/live/LiveStreamScreen';
import StreamEditorScreen from '../../../src/screens/live/StreamEditorScreen';
import {callDialed} from '../../../src/store/calls/callSlice';
import {foregroundChanged} from '../../../src/store/common/shellSlice';
import {createFakeCapture} from '../../support/mediaSessions';
import {renderScreen} from '../../support/renderScreen';
import {emitValue, TEST_USER} from '../../support/testSession';

const STREAM = {
  id: 'stream',
  hostId: TEST_USER.id,
  title: 'Sound check',
  audience: 'public',
  communityId: null,
  state: 'live',
  viewerIds: [],
};

const renderStream = async (
  Screen,
  {stream, refusalCode, deviceState} = {},
) => {
  const {webrtc, getOpenTracks} = createFakeCapture();
  const {store} = await renderScreen(Screen, {
    params: {streamId: STREAM.id},
    deviceState,
    services: {webrtc},
    repositories: {
      liveStreams: {subscribeToStream: emitValue({...STREAM, ...stream})},
      callOperation:
        refusalCode &&
        (() => Promise.reject(new DomainError(refusalCode, refusalCode))),
    },
  });
  return {store, getOpenTracks};
};

const pressControl = (role, name) =>
  fireEventAsync.press(screen.getByRole(role, {name}));

describe('the editor', () => {
  test('requires a title', async () => {
    await renderScreen(StreamEditorScreen);

    await pressControl('button', 'Preview camera');

    expect(screen.getByText('Give your stream a title.')).toBeOnTheScreen();
  });

  test('offers Plus to a free user who schedules', async () => {
    await renderScreen(StreamEditorScreen);

    await pressControl('switch', /Schedule for later/);

    expect(await screen.findByText('See Plus')).toBeOnTheScreen();
    expect(screen.queryByText('Start time')).toBeNull();
  });

  test('has no form for a stream that has started', async () => {
    await renderStream(StreamEditorScreen);

    expect(await screen.findByText(/only be changed before/)).toBeOnTheScreen();
  });
});

describe('the host’s camera', () => {
  test.each([
    foregroundChanged(false),
    callDialed({id: 'call', target: {chatId: 'chat', kind: 'audio'}}),
  ])('closes on $type', async action => {
    const {store, getOpenTracks} = await renderStream(LiveStreamScreen);
    await screen.findByText('Resume stream');
    expect(getOpenTracks()).toHaveLength(2);

    await act(async () => store.dispatch(action));

    expect(getOpenTracks()).toEqual([]);
  });

  test('cannot go live without any permission', async () => {
    const deviceState = {deniedPermissions: ['camera', 'microphone']};

    await renderStream(LiveStreamScreen, {deviceState});

    expect(await screen.findByText(/^Allow camera access/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Resume stream'})).toBeDisabled();
  });
});

test.each([
  ['stream-full', 'This stream is full', 'Try again'],
  ['unavailable', /can’t be reached/, 'Try again'],
  ['stream-viewer-removed', /^The host removed you/, 'Done'],
])('explains the refusal %s to a viewer', async (refusalCode, text, name) => {
  await renderStream(LiveStreamScreen, {
    stream: {hostId: 'priya'},
    refusalCode,
  });

  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});
