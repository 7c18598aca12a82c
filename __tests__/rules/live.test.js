import {limit, where} from 'firebase/firestore';
import {setUpRulesSuite} from '../support/rulesClient.js';
import {writeSignal} from '../support/signals.js';

const createStream = (audience, communityId = null) => ({
  hostId: 'host',
  state: 'live',
  audience,
  communityId,
  viewerIds: ['viewer', 'follower'],
});

const {getClient} = setUpRulesSuite('live.rules', {
  'liveStreams/public': createStream('public'),
  'liveStreams/followers': createStream('followers'),
  'liveStreams/community': createStream('community', 'crew'),
  'liveStreams/public/streamMessages/message': {authorId: 'viewer'},
  'liveStreams/ended': {...createStream('public'), state: 'ended'},
  'liveStreams/public/streamBans/removed': {},
  'follows/follower_host': {},
  'communities/crew/members/member': {},
  'users/host/blocks/blocked': {},
});

test.each([
  ['public', 'outsider', 'allowed'],
  ['public', 'blocked', 'denied'],
  ['public', null, 'denied'],
  ['followers', 'host', 'allowed'],
  ['followers', 'follower', 'allowed'],
  ['followers', 'member', 'denied'],
  ['community', 'member', 'allowed'],
  ['community', 'follower', 'denied'],
  ['missing', 'host', 'allowed'],
  ['missing', null, 'denied'],
])('reading the %s stream as %s is %s', async (streamId, userId, expected) => {
  const outcome = await getClient(userId).getDocument(
    `liveStreams/${streamId}`,
  );

  expect(outcome).toBe(expected);
});

test.each([
  ['audience', 'public', 'outsider', 30, 'allowed'],
  ['audience', 'public', 'outsider', 31, 'denied'],
  ['audience', 'public', null, 30, 'denied'],
  ['audience', 'followers', 'outsider', 30, 'denied'],
  ['communityId', 'crew', 'outsider', 30, 'denied'],
  ['state', 'live', 'outsider', 30, 'denied'],
  ['hostId', 'host', 'host', 30, 'allowed'],
  ['hostId', 'host', 'outsider', 30, 'denied'],
])(
  'listing by %s %s as %s with limit %i is %s',
  async (field, value, userId, count, expected) => {
    const outcome = await getClient(userId).listCollection(
      'liveStreams',
      where(field, '==', value),
      limit(count),
    );

    expect(outcome).toBe(expected);
  },
);

test.each([
  ['host', 'allowed'],
  ['viewer', 'allowed'],
  ['outsider', 'denied'],
  [null, 'denied'],
])('reading the chat as %s is %s', async (userId, expected) => {
  const outcome = await getClient(userId).listCollection(
    'liveStreams/public/streamMessages',
    limit(50),
  );

  expect(outcome).toBe(expected);
});

describe.each([
  'liveStreams/public',
  'liveStreams/new',
  'liveStreams/public/streamMessages/new',
  'liveStreams/public/streamBans/viewer',
  'streamHeartbeats/public',
])('%s', path => {
  test.each(['host', 'viewer', null])('is unwritable for %s', async userId => {
    const fields = {...createStream('public'), state: 'scheduled'};

    expect(await getClient(userId).setDocument(path, fields)).toBe('denied');
  });
});

test.each([
  ['public', 'viewer', 'host', 'allowed'],
  ['public', 'host', 'viewer', 'allowed'],
  ['public', 'viewer', 'follower', 'denied'],
  ['public', 'blocked', 'host', 'denied'],
  ['public', 'removed', 'host', 'denied'],
  ['public', null, 'host', 'denied'],
  ['ended', 'viewer', 'host', 'denied'],
  ['followers', 'outsider', 'host', 'denied'],
  ['community', 'member', 'host', 'allowed'],
  ['community', 'host', 'member', 'denied'],
])(
  'in the %s stream, a signal from %s to %s is %s',
  async (scopeId, senderId, recipientId, expected) => {
    const signal = {senderId, recipientId, scope: 'stream', scopeId};

    expect(await writeSignal(getClient(senderId), signal)).toBe(expected);
  },
);
