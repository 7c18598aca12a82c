import {embedName} from '../../../shared/bidi.js';
import {DomainError} from '../../../shared/errors.js';
import {getFollowId, MAX_FOLLOWING_COUNT} from '../../../shared/people.js';
import {tryCommitBatch} from '../common/batches.js';
import {forEachSnapshot} from '../common/documents.js';
import {assertNotBlocked, requireUser} from '../common/users.js';
import {backfillTimeline, removeAuthorFromTimeline} from '../feed/timelines.js';
import {requireActiveUser} from '../moderation/publishing.js';
import {incrementUserCount, readUserCount} from './userCounts.js';

const getFollowReference = ({db}, {followerId, followeeId}) =>
  db.doc(`follows/${getFollowId(followerId, followeeId)}`);

const assertOtherUser = (userId, otherUserId) => {
  if (otherUserId === userId) {
    throw new DomainError('invalid-input', `userId "${userId}" is the caller`);
  }
};

const COUNT_FIELDS_BY_SIDE = {
  followerId: 'followingCount',
  followeeId: 'followerCount',
};

/** Adds amount to the count of each user that sides names. */
const createCountBatch = (context, sides, amount) => {
  const batch = context.db.batch();
  for (const [side, userId] of Object.entries(sides)) {
    const field = COUNT_FIELDS_BY_SIDE[side];
    incrementUserCount(context, batch, {userId, field, amount});
  }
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
    requireActiveUser(context, followerId),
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
    body: `${embedName(follower.displayName)} started following you.`,
    link: `people/${followerId}`,
  });
};

export const unfollowUser = (context, followerId, {userId: followeeId}) =>
  deleteFollow(context, {followerId, followeeId});

export const removeFollower = (context, followeeId, {userId: followerId}) =>
  deleteFollow(context, {followerId, followeeId});

/**
 * Changes only the counts of the other users. Those of userId are deleted with
 * the account, and parallel writes to that one document would contend.
 */
export const deleteUserFollows = async (context, userId) => {
  for (const [ownSide, otherSide] of [
    ['followerId', 'followeeId'],
    ['followeeId', 'followerId'],
  ]) {
    await forEachSnapshot(
      context.db.collection('follows').where(ownSide, '==', userId),
      snapshot => {
        const sides = {[otherSide]: snapshot.get(otherSide)};
        const batch = createCountBatch(context, sides, -1);
        return tryCommitBatch(batch.delete(snapshot.ref, {exists: true}));
      },
    );
  }
};
