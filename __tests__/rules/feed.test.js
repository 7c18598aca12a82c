import {limit, serverTimestamp} from 'firebase/firestore';
import {HOUR_MS} from '../../functions/shared/time.js';
import {setUpRulesSuite} from '../support/rulesClient.js';

const STORY_ENTRY_PATH = 'users/owner/storyTimeline/current';
const PUBLIC_DOCUMENTS = {
  'posts/post': {authorId: 'owner', likeCount: 0},
  'posts/post/comments/comment': {authorId: 'owner'},
  'stories/current': {
    authorId: 'owner',
    expiresAt: new Date(Date.now() + HOUR_MS),
  },
};
const PRIVATE_DOCUMENTS = {
  'posts/post/likes/owner': {userId: 'owner'},
  'users/owner/timeline/post': {authorId: 'owner'},
  'users/owner/timelineAuthors/followee': {authorId: 'followee'},
  [STORY_ENTRY_PATH]: {authorId: 'followee'},
  'lastSeen/owner': {feedSeenAt: new Date(0)},
};
const UNREADABLE_DOCUMENTS = {
  'stories/expired': {authorId: 'owner', expiresAt: new Date(0)},
  'classificationJobs/job': {documentPath: 'posts/post'},
  'fanOutJobs/job': {documentPath: 'posts/post'},
};
const DOCUMENTS = {
  ...PUBLIC_DOCUMENTS,
  ...PRIVATE_DOCUMENTS,
  ...UNREADABLE_DOCUMENTS,
};

const {getClient} = setUpRulesSuite('feed.rules', DOCUMENTS);

/** Returns the users for whom sendRequest(client) is allowed. */
const findAllowedUsers = async sendRequest => {
  const userIds = ['owner', 'outsider', null];
  const outcomes = await Promise.all(
    userIds.map(userId => sendRequest(getClient(userId))),
  );
  return userIds.filter((_, index) => outcomes[index] === 'allowed');
};

test.each([
  ...Object.keys(PUBLIC_DOCUMENTS).map(path => [path, ['owner', 'outsider']]),
  ...Object.keys(PRIVATE_DOCUMENTS).map(path => [path, ['owner']]),
  ...Object.keys(UNREADABLE_DOCUMENTS).map(path => [path, []]),
])('%s is readable by %j', async (path, expected) => {
  expect(await findAllowedUsers(client => client.getDocument(path))).toEqual(
    expected,
  );
});

test.each(Object.keys(DOCUMENTS))(
  '%s accepts no server field and no deletion',
  async path => {
    const changes = {likeCount: 9, sensitive: false};

    expect(
      await findAllowedUsers(client => client.updateDocument(path, changes)),
    ).toEqual([]);
    expect(
      await findAllowedUsers(client => client.deleteDocument(path)),
    ).toEqual([]);
  },
);

test.each([
  ['posts', 200, ['owner', 'outsider']],
  ['posts', 201, []],
  ['posts/post/comments', 50, ['owner', 'outsider']],
  ['posts/post/comments', 51, []],
  ['posts/post/likes', 1, []],
  ['stories', 1, []],
  ['users/owner/timeline', 20, ['owner']],
  ['users/owner/storyTimeline', 300, ['owner']],
  ['users/owner/storyTimeline', 301, []],
])('%s with limit %i can be listed by %j', async (path, count, expected) => {
  expect(
    await findAllowedUsers(client => client.listCollection(path, limit(count))),
  ).toEqual(expected);
});

test('lets only the owner of a timeline mark a story as seen', async () => {
  const userIds = await findAllowedUsers(client =>
    client.updateDocument(STORY_ENTRY_PATH, {isSeen: true}),
  );

  expect(userIds).toEqual(['owner']);
});

test.each([
  ['the server time', serverTimestamp(), ['owner']],
  ['a client time', new Date(1), []],
])('feedSeenAt with %s', async (_, feedSeenAt, expected) => {
  expect(
    await findAllowedUsers(client =>
      client.setDocument('lastSeen/owner', {feedSeenAt}),
    ),
  ).toEqual(expected);
});
