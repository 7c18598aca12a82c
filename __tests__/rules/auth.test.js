import {limit, where} from 'firebase/firestore';
import {setUpRulesSuite} from '../support/rulesClient.js';

const {getClient} = setUpRulesSuite('auth.rules', {
  'users/owner': {handle: 'owner', plan: 'free'},
  'users/owner/blocks/outsider': {blockedId: 'outsider'},
  'handles/@owner': {userId: 'owner'},
  'media/key': {ownerId: 'owner'},
  'rateLimits/owner_createUpload_1': {count: 1},
});

test.each([
  ['owner', 'allowed'],
  ['outsider', 'allowed'],
  [null, 'denied'],
])('reading a profile as %s is %s', async (userId, expected) => {
  expect(await getClient(userId).getDocument('users/owner')).toBe(expected);
});

test.each([
  [50, 'allowed'],
  [51, 'denied'],
])('listing %i profiles is %s', async (count, expected) => {
  const outcome = await getClient('owner').listCollection(
    'users',
    limit(count),
  );

  expect(outcome).toBe(expected);
});

test.each(['owner', 'outsider', null])(
  'denies a plan change by %s',
  async userId => {
    const outcome = await getClient(userId).updateDocument('users/owner', {
      plan: 'plus',
    });

    expect(outcome).toBe('denied');
  },
);

test.each([
  ['owner', 'allowed'],
  ['outsider', 'denied'],
  [null, 'denied'],
])('listing blocks as %s is %s', async (userId, expected) => {
  const outcome = await getClient(userId).listCollection('users/owner/blocks');

  expect(outcome).toBe(expected);
});

test.each([
  ['outsider', 1000, 'allowed'],
  ['outsider', 1001, 'denied'],
  ['stranger', 1000, 'denied'],
  [null, 1000, 'denied'],
])(
  'listing the blockers of outsider as %s with limit %i is %s',
  async (userId, count, expected) => {
    const outcome = await getClient(userId).listCollectionGroup(
      'blocks',
      where('blockedId', '==', 'outsider'),
      limit(count),
    );

    expect(outcome).toBe(expected);
  },
);

describe.each([
  'handles/@owner',
  'media/key',
  'rateLimits/owner_createUpload_1',
])('%s', path => {
  test.each(['owner', 'outsider', null])(
    'is unreadable for %s',
    async userId => {
      expect(await getClient(userId).getDocument(path)).toBe('denied');
    },
  );

  test.each(['owner', 'outsider', null])(
    'is unwritable for %s',
    async userId => {
      expect(await getClient(userId).deleteDocument(path)).toBe('denied');
    },
  );
});
