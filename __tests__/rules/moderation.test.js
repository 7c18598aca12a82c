import {where} from 'firebase/firestore';
import {setUpRulesSuite} from '../support/rulesClient.js';

const REPORT_PATH = 'reports/reporter:post:first';
const CASE_PATH = 'moderationCases/post:first';

const {getClient} = setUpRulesSuite('moderation.rules', {
  'users/moderator': {role: 'moderator'},
  'users/author': {isSuspended: true},
  [REPORT_PATH]: {reporterId: 'reporter'},
  [CASE_PATH]: {authorId: 'author', reportCount: 1},
});

test.each([
  ['reporter', 'allowed'],
  ['author', 'denied'],
  ['moderator', 'denied'],
  [null, 'denied'],
])('listing a user’s reports as %s is %s', async (userId, expected) => {
  const outcome = await getClient(userId).listCollection(
    'reports',
    where('reporterId', '==', 'reporter'),
  );

  expect(outcome).toBe(expected);
});

describe.each(['reporter', 'author', 'moderator', null])('%s', userId => {
  test('cannot read a case', async () => {
    expect(await getClient(userId).getDocument(CASE_PATH)).toBe('denied');
  });

  test.each([REPORT_PATH, CASE_PATH])('cannot write %s', async path => {
    expect(
      await getClient(userId).setDocument(path, {reporterId: userId}),
    ).toBe('denied');
  });
});

test.each([{role: 'moderator'}, {isSuspended: false}, {rulesAcceptedAt: 1}])(
  'denies a user setting %j on their profile',
  async fields => {
    expect(
      await getClient('author').updateDocument('users/author', fields),
    ).toBe('denied');
  },
);
