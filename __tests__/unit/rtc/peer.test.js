import {createPeer} from '../../../src/rtc/peer';
import {createSignaling} from '../../../src/rtc/signaling';
import {createFakePeerConnections} from '../../support/fakePeerConnections';

jest.useFakeTimers();

const SIGNAL_DELAY_MS = 30;

const createInbox = () => {
  const signals = new Map();
  const inbox = {signals, observer: null};
  inbox.publishSignals = () => {
    const snapshot = [...signals.values()];
    setTimeout(() => inbox.observer.onValue(snapshot), SIGNAL_DELAY_MS);
  };
  return inbox;
};

const createRepository = (inboxes, userId) => ({
  subscribeToSignals: observer => {
    inboxes[userId].observer = observer;
  },
  writeSignal: async (recipientId, id, fields) => {
    inboxes[recipientId].signals.set(id, {id, ...fields});
    inboxes[recipientId].publishSignals();
  },
  deleteSignal: async (recipientId, id) => {
    inboxes[recipientId].signals.delete(id);
    inboxes[recipientId].publishSignals();
  },
});

const setUpPair = () => {
  const fake = createFakePeerConnections();
  const inboxes = {offerer: createInbox(), answerer: createInbox()};
  const createStarter = (userId, remoteUserId) => {
    const signaling = createSignaling({
      userId,
      repository: createRepository(inboxes, userId),
    });
    signaling.startListening();
    return options =>
      createPeer(
        {webrtc: fake.webrtc, signaling, getIceConfiguration: async () => ({})},
        {
          remoteUserId,
          isOfferer: userId === 'offerer',
          getScope: () => ({scope: 'call', scopeId: 'call'}),
          directions: {audio: 'sendrecv'},
          ...options,
        },
      );
  };
  return {
    ...fake,
    inboxes,
    startOfferer: createStarter('offerer', 'answerer'),
    startAnswerer: createStarter('answerer', 'offerer'),
  };
};

const connectPair = async answererOptions => {
  const pair = setUpPair();
  const peers = {
    offerer: pair.startOfferer(),
    answerer: pair.startAnswerer(answererOptions),
  };
  await jest.advanceTimersByTimeAsync(200);
  return {...pair, ...peers};
};

test('negotiates once when both sides start together', async () => {
  const {connections} = await connectPair();

  expect(connections.map(({dataChannel}) => dataChannel.readyState)).toEqual([
    'open',
    'open',
  ]);
});

test.each([
  ['startOfferer', 'startAnswerer'],
  ['startAnswerer', 'startOfferer'],
])('connects when %s precedes %s by an hour', async (first, second) => {
  const pair = setUpPair();
  const peer = pair[first]();
  await jest.advanceTimersByTimeAsync(3600000);

  pair[second]();
  await jest.advanceTimersByTimeAsync(200);

  expect(peer.getState()).toBe('connected');
});

test.each([
  [999, 0],
  [1000, 1],
])(
  '%i ms without an expected offer produce %i requests',
  async (delayMs, expectedCount) => {
    const {inboxes, startAnswerer} = setUpPair();

    startAnswerer({expectsOffer: true});
    await jest.advanceTimersByTimeAsync(delayMs);

    expect(inboxes.offerer.signals.size).toBe(expectedCount);
  },
);

test('does not answer an offer from a user who has no peer', async () => {
  const {inboxes, startOfferer} = setUpPair();

  startOfferer();
  await jest.advanceTimersByTimeAsync(60000);

  expect(inboxes.answerer.signals.size).toBe(1);
  expect(inboxes.offerer.signals.size).toBe(0);
});

test('deletes both signals once connected', async () => {
  const {inboxes} = await connectPair();

  expect(Object.values(inboxes).map(({signals}) => signals.size)).toEqual([
    0, 0,
  ]);
});

test.each(['offerer', 'answerer'])(
  'replaces the connection when the %s reconnects',
  async side => {
    const pair = await connectPair();

    pair[side].reconnectPeer();
    await jest.advanceTimersByTimeAsync(200);

    expect(
      pair.connections.map(({dataChannel}) => dataChannel.readyState),
    ).toEqual(['closed', 'closed', 'open', 'open']);
  },
);

test('leaves both senders inactive without a track', async () => {
  const {connections} = await connectPair();

  const encodings = connections.map(
    connection =>
      connection.getTransceivers()[0].sender.getParameters().encodings[0],
  );
  expect(encodings).toMatchObject([{active: false}, {active: false}]);
});

test('keeps sending its track after a reconnection', async () => {
  const {offerer, getOpenConnections} = await connectPair();
  const track = {kind: 'audio'};
  await offerer.setOutgoingTrack('audio', track);

  offerer.reconnectPeer();
  await jest.advanceTimersByTimeAsync(200);

  expect(getOpenConnections()[0].getTransceivers()[0].sender.track).toBe(track);
});

test.each([
  ['setOutgoingTrack', undefined],
  ['getStats', new Map()],
])(
  'a pending %s resolves when the connection closes',
  async (methodName, expected) => {
    const {
      offerer,
      connections: [connection],
    } = await connectPair();
    const createPendingRequest = () => new Promise(() => {});
    connection.getStats = createPendingRequest;
    connection.getTransceivers()[0].sender.replaceTrack = createPendingRequest;
    const onResolved = jest.fn();
    offerer[methodName]('audio', {kind: 'audio'}).then(onResolved);
    await jest.advanceTimersByTimeAsync(0);

    offerer.reconnectPeer();
    await jest.advanceTimersByTimeAsync(0);

    expect(onResolved).toHaveBeenCalledWith(expected);
  },
);

test('delivers a data channel message', async () => {
  const onMessage = jest.fn();
  const {offerer} = await connectPair({onMessage});

  offerer.sendMessage({type: 'start'});

  expect(onMessage).toHaveBeenCalledWith({type: 'start'});
});

test('stops retrying while WebRTC is blocked', async () => {
  const {network, startOfferer, startAnswerer} = setUpPair();
  network.isBlocked = true;
  const peers = [startOfferer(), startAnswerer()];

  await jest.runAllTimersAsync();

  expect(peers.map(peer => peer.getState())).toEqual(['failed', 'failed']);
});

test('opens no connection after an immediate close', async () => {
  const {connections, startOfferer} = setUpPair();

  startOfferer().closePeer();
  await jest.runAllTimersAsync();

  expect(connections).toEqual([]);
});
