import {act, fireEvent, screen} from '@testing-library/react-native';
import LiveStreamScreen from '../../src/screens/live/LiveStreamScreen';
import {
  createFakeCapture,
  createFakeListener,
  recordPeers,
} from './mediaSessions';
import {renderScreen} from './renderScreen';
import {emitValue, TEST_USER} from './testSession';

export const STREAM = {
  id: 'stream',
  hostId: TEST_USER.id,
  title: 'Sound check',
  audience: 'public',
  communityId: null,
  state: 'live',
  startsAt: 0,
  viewerIds: [],
  isChatEnabled: true,
};

/** Renders Screen for STREAM with the fields of stream. */
export const renderStream = async ({
  Screen = LiveStreamScreen,
  stream,
  callOperation,
  deviceState,
} = {}) => {
  const {webrtc, getOpenTracks} = createFakeCapture();
  const messages = createFakeListener([]);
  const VideoTrackView = jest.fn(() => null);
  const {store} = await renderScreen(Screen, {
    params: {streamId: STREAM.id},
    deviceState,
    services: {webrtc, views: {VideoTrackView}},
    repositories: {
      callOperation,
      users: {
        subscribeToUser: emitValue(id => ({
          ...TEST_USER,
          id,
          rulesAcceptedAt: 1,
        })),
      },
      liveStreams: {
        subscribeToStream: emitValue({...STREAM, ...stream}),
        subscribeToMessages: messages.subscribe,
      },
    },
  });
  return {
    store,
    getOpenTracks,
    VideoTrackView,
    emitMessages: value => act(async () => messages.emit(value)),
  };
};

/** Renders a connected viewer. The test file must mock `src/rtc/peer`. */
export const renderPlayer = async options => {
  const getPeers = recordPeers();
  const stream = {hostId: 'priya', viewerIds: [TEST_USER.id]};
  const player = await renderStream({stream, ...options});
  await screen.findByText('Connecting…');
  const [peer] = getPeers();
  await act(async () => {
    peer.onVideoTrack({kind: 'video'});
    peer.onStateChange('connected');
  });
  return {...player, peer};
};

/** Does not wait for a request that the press starts. */
export const pressControl = async (role, name) => {
  const control = await screen.findByRole(role, {name, disabled: false});
  await act(async () => {
    fireEvent.press(control);
  });
};
