import {limit, serverTimestamp} from 'firebase/firestore';
import {setUpRulesSuite} from '../support/rulesClient.js';

const {getClient} = setUpRulesSuite('radio.rules', {
  'channels/crew/members/owner': {role: 'owner'},
  'channels/crew/members/member': {role: 'member'},
  'channels/crew/locks/floor': {holderId: 'owner'},
  'channels/crew/state/floor': {holderId: 'owner'},
  'channels/crew/state/presence': {onlineCount: 1},
  'channels/crew/listeners/owner': {},
  'channels/crew/grants/first': {speakerId: 'owner'},
  'channels/crew/voiceClips/first': {speakerId: 'owner'},
  'presence/owner': {channelIds: ['crew'], heartbeatAt: new Date(0)},
  'recountJobs/job': {channelIds: ['crew']},
});

const MEMBERS_ONLY = [
  ['owner', 'allowed'],
  ['member', 'allowed'],
  ['outsider', 'denied'],
  [null, 'denied'],
];
const OWNER_ONLY = [
  ['owner', 'allowed'],
  ['member', 'denied'],
  ['outsider', 'denied'],
  [null, 'denied'],
];

describe.each(['state', 'voiceClips'])('the collection %s', name => {
  test.each(MEMBERS_ONLY)('listing as %s is %s', async (userId, expected) => {
    const outcome = await getClient(userId).listCollection(
      `channels/crew/${name}`,
      limit(50),
    );

    expect(outcome).toBe(expected);
  });
});

test('denies listing more than 50 clips', async () => {
  const outcome = await getClient('owner').listCollection(
    'channels/crew/voiceClips',
    limit(51),
  );

  expect(outcome).toBe('denied');
});

describe.each([
  'locks/floor',
  'state/floor',
  'state/presence',
  'listeners/owner',
  'grants/first',
  'voiceClips/first',
])('the document %s', path => {
  test.each(['owner', 'member', 'outsider', null])(
    'is unwritable for %s',
    async userId => {
      const outcome = await getClient(userId).setDocument(
        `channels/crew/${path}`,
        {},
      );

      expect(outcome).toBe('denied');
    },
  );
});

describe.each([
  'presence/owner',
  'recountJobs/job',
  'channels/crew/locks/floor',
  'channels/crew/listeners/owner',
  'channels/crew/grants/first',
])('the document %s', path => {
  test.each(['owner', 'member', 'outsider', null])(
    'is unreadable for %s',
    async userId => {
      expect(await getClient(userId).getDocument(path)).toBe('denied');
    },
  );
});

describe('a cursor', () => {
  const path = 'channels/crew/cursors/owner';
  const cursor = {heardThroughAt: new Date(1000)};

  test.each(OWNER_ONLY)('reading as %s is %s', async (userId, expected) => {
    expect(await getClient(userId).getDocument(path)).toBe(expected);
  });

  test.each(OWNER_ONLY)('writing as %s is %s', async (userId, expected) => {
    expect(await getClient(userId).setDocument(path, cursor)).toBe(expected);
  });

  test('cannot be created by a non-member', async () => {
    const outcome = await getClient('outsider').setDocument(
      'channels/crew/cursors/outsider',
      cursor,
    );

    expect(outcome).toBe('denied');
  });

  test.each([{heardThroughAt: 'now'}, {...cursor, note: ''}])(
    'cannot be %j',
    async fields => {
      expect(await getClient('owner').setDocument(path, fields)).toBe('denied');
    },
  );
});

describe('a presence heartbeat', () => {
  const heartbeat = {heartbeatAt: serverTimestamp()};

  test.each(OWNER_ONLY)('from %s is %s', async (userId, expected) => {
    const outcome = await getClient(userId).updateDocument(
      'presence/owner',
      heartbeat,
    );

    expect(outcome).toBe(expected);
  });

  test.each([
    ['a time of the phone', {heartbeatAt: new Date(2100, 0)}],
    ['other channels', {...heartbeat, channelIds: ['gate']}],
  ])('cannot carry %s', async (_, fields) => {
    const outcome = await getClient('owner').updateDocument(
      'presence/owner',
      fields,
    );

    expect(outcome).toBe('denied');
  });
});

test.each([
  ['owner', 'member', 'allowed'],
  ['member', 'owner', 'allowed'],
  ['owner', 'outsider', 'denied'],
  ['outsider', 'owner', 'denied'],
  [null, 'owner', 'denied'],
])(
  'a channel signal from %s to %s is %s',
  async (senderId, recipientId, expected) => {
    const outcome = await getClient(senderId).setDocument(
      `users/${recipientId}/signals/${senderId}:channel`,
      {
        senderId,
        scope: 'channel',
        scopeId: 'crew',
        payload: '{}',
        updatedAt: serverTimestamp(),
      },
    );

    expect(outcome).toBe(expected);
  },
);
