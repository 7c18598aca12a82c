import {DomainError} from '../../../shared/errors.js';
import {getFollowId, MAX_FOLLOWING_COUNT} from '../../../shared/people.js';
import {tryCommitBatch} from '../common/batches.js';
import {forEachSnapshot} from '../common/documents.js';
import {assertNotBlocked, requireUser} from '../common/users.js';
import {backfillTimeline, removeAuthorFromTimeline} from '../feed/timelines.js';
import {incrementUserCount, readUserCount} from './userCounts.js';

const getFollowReference = ({db}, {followerId, followeeId}) =>
  db.doc(`follows/${getFollowId(followerId, followeeId)}`);

const assertOtherUser = (userId, otherUserId) => {
  if (otherUserId === userId) {
    throw new DomainError('invalid-input', `userId "${userId}" is the caller`);
  }
};

const createCountBatch = (context, {followerId, followeeId}, amount) => {
  const batch = context.db.batch();
  incrementUserCount(context, batch, {
    userId: followerId,
    field: 'followingCount',
    amount,
  });
  incrementUserCount(context, batch, {
    userId: followeeId,
    field: 'followerCount',
    amount,
  });
  return batch;
};

const createFollowDocument = (context, follow) =>
  tryCommitBatch(
    createCountBatch(context, follow, 1).create(
      getFollowReference(context, follow),
      {...follow, createdAt: new Date(context.clock.now())},
    ),
  );

const deleteFollowDocument = (context, follow) =>
  tryCommitBatch(
    createCountBatch(context, follow, -1).delete(
      getFollowReference(context, follow),
      {exists: true},
    ),
  );

/** Updates the timeline, and repeats if the follow changed in the meantime. */
const synchronizeTimeline = async (context, follow, isFollowing) => {
  const updateTimeline = isFollowing
    ? backfillTimeline
    : removeAuthorFromTimeline;
  await updateTimeline(context, follow.followerId, follow.followeeId);
  const {exists} = await getFollowReference(context, follow).get();
  if (exists !== isFollowing) {
    await synchronizeTimeline(context, follow, exists);
  }
};

export const deleteFollow = async (context, follow) => {
  // The timeline also holds the user's own posts, which must stay.
  assertOtherUser(follow.followerId, follow.followeeId);
  await deleteFollowDocument(context, follow);
  await synchronizeTimeline(context, follow, false);
};

const assertWithinFollowLimit = async (context, userId) => {
  const followingCount = await readUserCount(context, userId, 'followingCount');
  if (followingCount > MAX_FOLLOWING_COUNT) {
    throw new DomainError(
      'follow-limit-reached',
      `followingCount ${followingCount} exceeds ${MAX_FOLLOWING_COUNT}`,
    );
  }
};

/** Throws unless otherUserId is the id of a profile other than that of userId. */
export const requireOtherUser = (context, userId, otherUserId) => {
  assertOtherUser(userId, otherUserId);
  return requireUser(context, otherUserId);
};

export const followUser = async (context, followerId, {userId: followeeId}) => {
  await requireOtherUser(context, followerId, followeeId);
  const [follower] = await Promise.all([
    requireUser(context, followerId),
    assertNotBlocked(context, followerId, followeeId),
  ]);
  const follow = {followerId, followeeId};
  if (await createFollowDocument(context, follow)) {
    // Checks that follow the write also see concurrent follows and blocks.
    try {
      await Promise.all([
        assertWithinFollowLimit(context, followerId),
        assertNotBlocked(context, followerId, followeeId),
      ]);
    } catch (error) {
      await deleteFollow(context, follow);
      throw error;
    }
  }
  await synchronizeTimeline(context, follow, true);
  await context.push.send(followeeId, {
    id: `follow-${followerId}`,
    category: 'feed',
    senderId: followerId,
    title: 'New follower',
    body: `${follower.displayName} started following you.`,
    link: `people/${followerId}`,
  });
};

export const unfollowUser = (context, followerId, {userId: followeeId}) =>
  deleteFollow(context, {followerId, followeeId});

export const removeFollower = (context, followeeId, {userId: followerId}) =>
  deleteFollow(context, {followerId, followeeId});

export const deleteUserFollows = async (context, userId) => {
  for (const field of ['followerId', 'followeeId']) {
    await forEachSnapshot(
      context.db.collection('follows').where(field, '==', userId),
      snapshot => deleteFollowDocument(context, snapshot.data()),
    );
  }
};
