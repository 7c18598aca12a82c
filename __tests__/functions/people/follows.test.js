import {publishPost} from '../../../dev/seed/posts.js';
import {MAX_FOLLOWING_COUNT} from '../../../functions/shared/people.js';
import controller from '../../../functions/src/controllers/people.js';
import {readUserCount} from '../../../functions/src/domain/people/userCounts.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {blockUser, createUsers, followUser} from '../../support/people.js';

const backend = createIsolatedBackend();

const readCounts = (follower, followee) =>
  Promise.all([
    readUserCount(backend.context, follower.userId, 'followingCount'),
    readUserCount(backend.context, followee.userId, 'followerCount'),
  ]);

const readTimelineIds = async ({userId}) =>
  (await backend.readCollection(`users/${userId}/timeline`)).map(({id}) => id);

const setFollowingCount = ({userId}, followingCount) =>
  backend.db.doc(`users/${userId}/stats/counts`).set({followingCount});

const createFollow = async () => {
  const [follower, followee] = await createUsers(backend, 2);
  const postId = await publishPost(followee, {text: 'Hello'});
  await followUser(follower, followee);
  return {follower, followee, postId};
};

test('counts simultaneous repeats of a follow once', async () => {
  const [follower, followee] = await createUsers(backend, 2);

  await Promise.all([1, 2, 3].map(() => followUser(follower, followee)));

  expect(await readCounts(follower, followee)).toEqual([1, 1]);
});

test('counts simultaneous repeats of an unfollow once', async () => {
  const {follower, followee} = await createFollow();

  await Promise.all(
    [1, 2, 3].map(() =>
      follower.call('unfollowUser', {userId: followee.userId}),
    ),
  );

  expect(await readCounts(follower, followee)).toEqual([0, 0]);
});

test('adds earlier posts to the timeline of a new follower', async () => {
  const {follower, postId} = await createFollow();

  expect(await readTimelineIds(follower)).toEqual([postId]);
});

test('clears the timeline of a removed follower', async () => {
  const {follower, followee} = await createFollow();

  await followee.call('removeFollower', {userId: follower.userId});

  expect(await readTimelineIds(follower)).toEqual([]);
});

test('notifies once when a user follows, unfollows and follows', async () => {
  const {follower, followee} = await createFollow();
  await follower.call('unfollowUser', {userId: followee.userId});

  await followUser(follower, followee);

  expect(
    await backend.readCollection(`users/${followee.userId}/notifications`),
  ).toMatchObject([{senderId: follower.userId}]);
});

test.each(['followUser', 'unfollowUser', 'removeFollower', 'blockUser'])(
  'refuses %s with the caller’s own id',
  async operationName => {
    const {call, userId} = await backend.createUser();

    await expect(call(operationName, {userId})).rejects.toMatchObject({
      code: 'invalid-input',
    });
  },
);

test('refuses to follow an unknown user', async () => {
  const request = followUser(await backend.createUser(), {userId: 'unknown'});

  await expect(request).rejects.toMatchObject({code: 'user-not-found'});
});

test('refuses a follow from a blocked user', async () => {
  const [blocker, blocked] = await createUsers(backend, 2);
  await blockUser(blocker, blocked);

  await expect(followUser(blocked, blocker)).rejects.toMatchObject({
    code: 'user-unreachable',
  });
});

test('leaves no follow when it races with a block', async () => {
  const [blocker, blocked] = await createUsers(backend, 2);

  await Promise.allSettled([
    followUser(blocked, blocker),
    blockUser(blocker, blocked),
  ]);

  expect(await readCounts(blocked, blocker)).toEqual([0, 0]);
});

test('allows the follow that reaches the limit', async () => {
  const [follower, followee] = await createUsers(backend, 2);
  await setFollowingCount(follower, MAX_FOLLOWING_COUNT - 1);

  await followUser(follower, followee);

  expect(await readCounts(follower, followee)).toEqual([2000, 1]);
});

test('refuses a follow above the limit and keeps both counts', async () => {
  const [follower, followee] = await createUsers(backend, 2);
  await setFollowingCount(follower, MAX_FOLLOWING_COUNT);

  await expect(followUser(follower, followee)).rejects.toMatchObject({
    code: 'follow-limit-reached',
  });
  expect(await readCounts(follower, followee)).toEqual([2000, 0]);
});

test.each([
  ['follower', 'followee', 'followerCount'],
  ['followee', 'follower', 'followingCount'],
])(
  'on a repeated deletion of the %s, decrements the count of the %s once',
  async (deletedRole, remainingRole, field) => {
    const follow = await createFollow();
    const {context} = backend;

    await controller.deleteUserData(context, follow[deletedRole].userId);
    await controller.deleteUserData(context, follow[deletedRole].userId);

    expect(
      await readUserCount(context, follow[remainingRole].userId, field),
    ).toBe(0);
  },
);
