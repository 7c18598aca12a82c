import {FAILED_PEER_RETRY_MS} from '../../../src/radio/peerPool';
import {
  advanceTime,
  createChannelInput,
  createTestRadio,
} from '../../support/testRadio';

jest.useFakeTimers();

const VIDEO_SDP = 'm=video 9\r\na=extmap:3 transport-wide-cc\r\n';
const DEFAULT_SDP = `m=audio 9\r\na=extmap:1 ssrc-audio-level\r\n${VIDEO_SDP}`;

let radio;

const createIds = (prefix, count) =>
  Array.from({length: count}, (_, index) => `${prefix}${index}`);

const setChannels = (...channels) =>
  radio.updateInputs({
    channels: channels.map(args => createChannelInput(...args)),
  });

const getOpenIds = () =>
  Object.keys(radio.peers).filter(id => !radio.peers[id].isClosed);

beforeEach(() => {
  radio = createTestRadio();
});
afterEach(() => radio.stopRadio());

test('keeps one connection to a user who is in several channels', () => {
  const peer = radio.peers.maya;

  setChannels(['gate', ['maya']], ['crew', ['maya']]);

  expect(getOpenIds()).toEqual(['maya']);
  expect(radio.peers.maya).toBe(peer);
});

test('admits the active channel first, then the others that fit into 24', () => {
  setChannels(
    ['crew', createIds('a', 20)],
    ['gate', createIds('b', 5)],
    ['family', createIds('c', 4)],
  );

  expect(getOpenIds()).toEqual([...createIds('a', 20), ...createIds('c', 4)]);
});

test.each([
  ['is muted', {isAudible: false}],
  ['does not list the user as live', {liveMemberIds: ['maya', 'theo']}],
])('holds no connection for a channel that %s', (_, changes) => {
  radio.updateChannel('crew', changes);

  expect(getOpenIds()).toEqual(['jonas']);
});

test('holds no connection to a blocked user', () => {
  radio.updateInputs({blockedUserIds: new Set(['maya'])});

  expect(getOpenIds()).toEqual(['theo', 'jonas']);
});

test('treats a user as a stranger only if every shared channel is public', () => {
  setChannels(['town', ['maya', 'theo'], {type: 'public'}], ['crew', ['maya']]);

  expect(radio.peers.maya.options.isStranger).toBe(false);
  expect(radio.peers.theo.options.isStranger).toBe(true);
});

test('tries a failed connection again later', async () => {
  radio.peers.maya.options.onStateChange('failed');

  await advanceTime(FAILED_PEER_RETRY_MS);

  expect(radio.peers.maya.reconnectPeer).toHaveBeenCalledTimes(1);
});

test('renegotiates every connection after a network change', () => {
  radio.updateInputs({networkChangeCount: 1});

  expect(radio.peers.maya.reconnectPeer).toHaveBeenCalledTimes(1);
});

test.each([
  [[4], 10],
  [[5], 20],
  [[4, 9], 10],
  [[4, 10], 20],
  [[10, 1], 20],
])('after %j listeners, audio packets last %i ms', (counts, expected) => {
  counts.forEach(count => setChannels(['crew', createIds('a', count)]));

  const sdp = radio.peers.a0.options.transformRemoteSdp(DEFAULT_SDP);

  expect(sdp).toBe(`m=audio 9\r\na=ptime:${expected}\r\n${VIDEO_SDP}`);
});

test.each([
  [1, 32000],
  [13, 32000],
  [19, 16000],
  [24, 8500],
])('with %i listeners, the bitrate limit is %s', async (count, maxBitrate) => {
  setChannels(['crew', createIds('a', count)]);
  getOpenIds().forEach(id =>
    radio.peers[id].options.onStateChange('connected'),
  );

  radio.transmitter.startTransmission('crew');
  await advanceTime();

  expect(radio.peers.a0.outgoing.audio.encoding.maxBitrate).toBe(maxBitrate);
});
