import {
  DRAIN_MS,
  FLOOR_CONFIRMATION_TIMEOUT_MS,
} from '../../../src/radio/receiver';
import {createClip, createFloor} from '../../support/radioFakes';
import {advanceTime, createTestRadio} from '../../support/testRadio';

jest.useFakeTimers();

let radio;

const getAudibleIds = () =>
  Object.keys(radio.peers).filter(id => radio.peers[id].volume > 0);

beforeEach(() => {
  radio = createTestRadio();
});
afterEach(() => radio.stopRadio());

test('plays from the announcement, and whole, when the floor is 150 ms late', async () => {
  radio.deliverAnnouncement('maya', {type: 'start'});
  expect(getAudibleIds()).toEqual(['maya']);
  await advanceTime(150);
  radio.updateChannel('crew', {floor: createFloor('maya')});
  await advanceTime(2000);

  await radio.endSpeech('maya');

  expect(radio.getHeardIds()).toEqual(['maya-1']);
});

test('plays the next speaker while a late floor still names the last one', async () => {
  radio.startSpeech('maya');
  await radio.endSpeech('maya');

  radio.deliverAnnouncement('theo', {type: 'start'});

  expect(getAudibleIds()).toContain('theo');
});

test('plays a reply while a late floor still names the user', () => {
  radio.updateChannel('crew', {floor: createFloor('alex')});

  radio.deliverAnnouncement('maya', {type: 'start'});

  expect(getAudibleIds()).toEqual(['maya']);
});

test('mutes a speaker whom the floor does not confirm', async () => {
  radio.deliverAnnouncement('maya', {type: 'start'});

  await advanceTime(FLOOR_CONFIRMATION_TIMEOUT_MS);

  expect(getAudibleIds()).toEqual([]);
});

test('mutes a speaker who continues after losing the floor', async () => {
  radio.startSpeech('maya');

  radio.updateChannel('crew', {floor: null});
  await advanceTime(FLOOR_CONFIRMATION_TIMEOUT_MS);

  expect(getAudibleIds()).toEqual([]);
});

test.each([
  ['while the floor names someone else', 'theo', {}],
  ['from a member of another channel', 'jonas', {}],
  ['for an unknown channel', 'theo', {channelId: 'other'}],
  ['that is malformed', 'theo', {transmissionId: 7}],
])('ignores a start %s', (_, userId, fields) => {
  radio.startSpeech('maya');

  radio.deliverAnnouncement(userId, {type: 'start', ...fields});

  expect(getAudibleIds()).toEqual(['maya']);
});

test('lets the jitter buffer drain before it mutes', async () => {
  radio.startSpeech('maya');
  await radio.endSpeech('maya');
  expect(getAudibleIds()).toEqual(['maya']);

  await advanceTime(DRAIN_MS);

  expect(getAudibleIds()).toEqual([]);
});

test('does not mute a speaker who starts again while draining', async () => {
  radio.startSpeech('maya');
  await radio.endSpeech('maya');

  radio.startSpeech('maya');
  await advanceTime(DRAIN_MS);

  expect(getAudibleIds()).toEqual(['maya']);
});

test('applies a change of the channel’s volume at once', () => {
  radio.startSpeech('maya');

  radio.updateChannel('crew', {volume: 0.4});

  expect(radio.peers.maya.volume).toBe(0.4);
});

test('lets the active channel interrupt another, which then needs its clip', async () => {
  radio.startSpeech('jonas', 'gate');
  expect(getAudibleIds()).toEqual(['jonas']);

  radio.startSpeech('maya');
  await radio.endSpeech('jonas', {channelId: 'gate'});

  expect(getAudibleIds()).toEqual(['maya']);
  expect(radio.getHeardIds()).toEqual([]);
});

test.each([
  ['speech on the active channel', () => radio.startSpeech('maya')],
  ['a clip', () => radio.queue.enqueueClip(createClip('first'))],
  [
    'the user’s transmission',
    () => radio.transmitter.startTransmission('crew'),
  ],
  ['a pause', () => radio.updateInputs({isPaused: true})],
])('leaves another channel to its clip during %s', async (_, occupyAudio) => {
  occupyAudio();
  await advanceTime();

  radio.startSpeech('jonas', 'gate');
  expect(getAudibleIds()).not.toContain('jonas');
  await radio.endSpeech('jonas', {channelId: 'gate'});

  expect(radio.getHeardIds()).toEqual([]);
});

test('plays the rest after a reconnection, without counting it as heard', async () => {
  radio.startSpeech('maya');
  radio.peers.maya.options.onStateChange('connecting');
  radio.peers.maya.options.onStateChange('connected');

  radio.deliverAnnouncement('maya', {type: 'start', isLate: true});
  await radio.endSpeech('maya');

  expect(getAudibleIds()).toEqual(['maya']);
  expect(radio.getHeardIds()).toEqual([]);
});

test.each([
  [20, 17, true],
  [100, 95, true],
  [100, 80, false],
  [3000, 2970, true],
  [3000, 2900, false],
  [0, 0, false],
  [null, 100, false],
])(
  'with %s packets sent, %i received and scattered loss, heard is %s',
  async (packetCount, receivedCount, expected) => {
    radio.startSpeech('maya');
    radio.peers.maya.packetCount = receivedCount;
    radio.peers.maya.inboundStats = {concealmentEvents: 100};

    await radio.endSpeech('maya', {packetCount});

    expect(radio.getHeardIds().includes('maya-1')).toBe(expected);
  },
);

test.each([
  ['one outage', {concealmentEvents: 2}, false],
  ['concealed gaps', {concealmentEvents: 12}, true],
  ['corrected gaps', {fecPacketsReceived: 480, fecPacketsDiscarded: 466}, true],
])(
  'with 300 ms of 10 s lost in %s, %j, heard is %s',
  async (_, inboundStats, expected) => {
    radio.startSpeech('maya');
    Object.assign(radio.peers.maya, {packetCount: 485, inboundStats});

    await radio.endSpeech('maya', {packetCount: 500});

    expect(radio.getHeardIds().includes('maya-1')).toBe(expected);
  },
);

test('does not count an earlier loss against the next transmission', async () => {
  radio.peers.maya.packetCount = 20;
  await radio.endSpeech('maya', {transmissionId: 'earlier'});
  radio.startSpeech('maya');
  radio.peers.maya.packetCount = 120;

  await radio.endSpeech('maya', {packetCount: 200});

  expect(radio.getHeardIds()).toEqual(['maya-1']);
});

test('detects a loss after a transmission whose statistics were unavailable', async () => {
  jest.spyOn(radio.peers.maya, 'getStats').mockResolvedValueOnce(new Map());
  await radio.endSpeech('maya', {transmissionId: 'earlier'});
  radio.startSpeech('maya');
  radio.peers.maya.packetCount = 120;

  await radio.endSpeech('maya', {packetCount: 200});

  expect(radio.getHeardIds()).toEqual([]);
});

test.each([
  [10, true],
  [20, false],
])(
  'with 8 lost packets of %i ms, heard is %s',
  async (packetTimeMs, expected) => {
    radio.startSpeech('maya');

    await radio.endSpeech('maya', {packetCount: 108, packetTimeMs});

    expect(radio.getHeardIds().includes('maya-1')).toBe(expected);
  },
);

test('holds a clip that arrives during live speech until that ends', async () => {
  radio.startSpeech('maya');
  radio.queue.enqueueClip(createClip('first'));
  expect(radio.media.getPlayedUris()).toEqual([]);

  await radio.endSpeech('maya');

  expect(radio.media.getPlayedUris()).toEqual(['url-first']);
});

test('exposes the speaker’s video only while they announce it', async () => {
  const track = {kind: 'video'};
  radio.peers.maya.options.onVideoTrack(track);
  radio.startSpeech('maya');
  const tracks = [radio.getVideoTrack('crew')];

  radio.deliverAnnouncement('maya', {type: 'video', hasVideo: true});
  tracks.push(radio.getVideoTrack('crew'));
  await radio.endSpeech('maya');

  expect([...tracks, radio.getVideoTrack('crew')]).toEqual([null, track, null]);
});

describe('a floor without heartbeats', () => {
  beforeEach(() => radio.updateChannel('crew', {floor: createFloor('maya')}));

  test.each([
    [2999, []],
    [3150, ['expire']],
  ])('after %i ms has caused %j', async (delayMs, expected) => {
    await advanceTime(delayMs);

    expect(radio.getFloorActions()).toEqual(expected);
  });

  test('is not expired once a heartbeat arrives', async () => {
    await advanceTime(2000);

    radio.updateChannel('crew', {floor: createFloor('maya')});
    await advanceTime(2000);

    expect(radio.getFloorActions()).toEqual([]);
  });
});
