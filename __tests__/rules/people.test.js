import {limit} from 'firebase/firestore';
import {setUpRulesSuite} from '../support/rulesClient.js';

const {getClient} = setUpRulesSuite('people.rules', {
  'follows/follower_followee': {followerId: 'follower', followeeId: 'followee'},
  'users/followee/stats/counts': {followerCount: 1},
});

describe.each(['follows/follower_followee', 'users/followee/stats/counts'])(
  '%s',
  path => {
    test.each([
      ['follower', 'allowed'],
      ['outsider', 'allowed'],
      [null, 'denied'],
    ])('reading as %s is %s', async (userId, expected) => {
      expect(await getClient(userId).getDocument(path)).toBe(expected);
    });

    test.each(['follower', 'followee', 'outsider', null])(
      'is unwritable for %s',
      async userId => {
        expect(await getClient(userId).setDocument(path, {})).toBe('denied');
      },
    );
  },
);

test.each([
  ['outsider', 50, 'allowed'],
  ['outsider', 51, 'denied'],
  [null, 50, 'denied'],
])('listing as %s with limit %i is %s', async (userId, count, expected) => {
  expect(await getClient(userId).listCollection('follows', limit(count))).toBe(
    expected,
  );
});
