import {DomainError} from '../../../functions/shared/errors';
import {STREAM_HEARTBEAT_INTERVAL_MS} from '../../../functions/shared/live';
import {startBroadcasting} from '../../../src/store/live/broadcasting';
import {createStreamMedia} from '../../../src/store/live/streamMedia';
import {startWatching} from '../../../src/store/live/watching';
import {createFakeListener, recordPeers} from '../../support/mediaSessions';
import {createTestSession} from '../../support/testSession';

jest.mock('../../../src/rtc/peer');
jest.useFakeTimers();

const advanceHeartbeats = count =>
  jest.advanceTimersByTimeAsync(count * STREAM_HEARTBEAT_INTERVAL_MS + 10);

const startSession = async (startRole, viewerIds) => {
  const getPeers = recordPeers();
  const stream = createFakeListener({state: 'live', viewerIds});
  const respond = jest.fn(async () => null);
  const onError = jest.fn();
  const {store, device} = await createTestSession({
    repositories: {
      callOperation: (name, input) =>
        name.includes('Stream') ? respond(name, input) : new Promise(() => {}),
      liveStreams: {subscribeToStream: stream.subscribe},
    },
  });
  const stopRole = startRole(store, {
    streamId: 'stream',
    hostId: 'host',
    mediaSession: store.dispatch(createStreamMedia()),
    onError,
  });
  await advanceHeartbeats(0);

  const removeViewers = () => {
    stream.emit({state: 'live', viewerIds: []});
    return advanceHeartbeats(0);
  };
  return {device, getPeers, respond, onError, stopRole, removeViewers};
};

afterEach(() => jest.clearAllTimers());

test.each([startBroadcasting, startWatching])(
  'connects only through the relay: %p',
  async startRole => {
    const {getPeers} = await startSession(startRole, ['alex']);

    expect(getPeers()).toMatchObject([{isStranger: true}]);
  },
);

test.each([
  [startBroadcasting, 'endStream'],
  [startWatching, 'leaveStream'],
])('stopping %p closes the peers and sends %s', async (startRole, name) => {
  const {getPeers, respond, stopRole} = await startSession(startRole, ['alex']);

  stopRole();

  expect(getPeers()).toEqual([]);
  expect(respond).toHaveBeenLastCalledWith(name, {streamId: 'stream'});
});

describe('the host', () => {
  test('stops sending to a viewer whom the server removed', async () => {
    const host = await startSession(startBroadcasting, ['maya']);

    await host.removeViewers();

    expect(host.getPeers()).toEqual([]);
  });

  test('ends the stream after reconnecting if it was stopped offline', async () => {
    const host = await startSession(startBroadcasting, []);
    host.device.setState({isOnline: false});
    host.stopRole();
    await advanceHeartbeats(0);

    host.device.setState({isOnline: true});
    await advanceHeartbeats(0);

    expect(host.respond.mock.calls).toEqual([
      ['endStream', {streamId: 'stream'}],
    ]);
  });

  test('reports a viewer who is disconnected at three heartbeats', async () => {
    const host = await startSession(startBroadcasting, ['maya', 'theo']);
    host.getPeers()[0].onStateChange('connected');

    await advanceHeartbeats(3);

    expect(
      host.respond.mock.calls.map(([, input]) => input.disconnectedViewerIds),
    ).toEqual([[], [], ['theo']]);
  });
});

describe('a viewer', () => {
  test('connects again after being removed for a disconnection', async () => {
    const viewer = await startSession(startWatching, ['alex']);
    const [previousPeer] = viewer.getPeers();

    await viewer.removeViewers();

    expect(viewer.getPeers()).toHaveLength(1);
    expect(viewer.getPeers()).not.toContain(previousPeer);
  });

  test('keeps waiting through a transient server error', async () => {
    const viewer = await startSession(startWatching, ['alex']);
    viewer.respond.mockRejectedValue(
      new DomainError('unavailable', 'No response'),
    );

    await advanceHeartbeats(2);

    expect(viewer.onError).not.toHaveBeenCalled();
  });

  test('reports a connection that is never established', async () => {
    const viewer = await startSession(startWatching, ['alex']);

    await advanceHeartbeats(7);

    expect(viewer.onError.mock.calls).toMatchObject([
      [{code: 'connection-failed'}],
    ]);
  });
});
