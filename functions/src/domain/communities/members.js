import {FieldValue} from 'firebase-admin/firestore';
import {MAX_JOINED_COMMUNITY_COUNT} from '../../../shared/communities.js';
import {DomainError} from '../../../shared/errors.js';
import {tryCommitBatch} from '../common/batches.js';
import {retryOnConflict} from '../common/compareAndSet.js';
import {
  deleteMatches,
  forEachSnapshot,
  readQuery,
  requireDocument,
} from '../common/documents.js';
import {requireActiveUser} from '../moderation/publishing.js';
import {requireOtherUser} from '../people/follows.js';
import {assertCommunityOwner} from './access.js';
import {purgeCommunity} from './deletion.js';
import {
  getBanReference,
  getCommunityReference,
  getMemberReference,
  getMembershipReference,
} from './references.js';

const getMemberships = ({db}, userId) =>
  db.collection(`users/${userId}/communityMemberships`);

export const addMemberWrites = (context, batch, member) => {
  const {communityId, userId, role} = member;
  const joinedAt = new Date(context.clock.now());
  batch.create(getMemberReference(context, communityId, userId), {
    userId,
    role,
    joinedAt,
  });
  batch.set(getMembershipReference(context, communityId, userId), {joinedAt});
};

const findSuccessorId = async (communityReference, ownerId) => {
  const members = await readQuery(
    communityReference.collection('members').orderBy('joinedAt').limit(2),
  );
  return members.find(({id}) => id !== ownerId)?.id;
};

const commitDeparture = async (context, communityId, userId) => {
  const [community, member] = await context.db.getAll(
    getCommunityReference(context, communityId),
    getMemberReference(context, communityId, userId),
  );
  if (!member.exists) {
    return;
  }
  const isOwner = member.get('role') === 'owner';
  const successorId = isOwner && (await findSuccessorId(community.ref, userId));
  if (!community.exists || (isOwner && !successorId)) {
    await purgeCommunity(context, communityId);
    return;
  }
  const batch = context.db
    .batch()
    .delete(member.ref, {lastUpdateTime: member.updateTime})
    .delete(getMembershipReference(context, communityId, userId))
    .update(community.ref, {
      memberCount: FieldValue.increment(-1),
      ...(isOwner && {ownerId: successorId}),
    });
  if (isOwner) {
    batch.update(getMemberReference(context, communityId, successorId), {
      role: 'owner',
    });
  }
  await batch.commit();
};

/**
 * The longest-standing member succeeds an owner who leaves. The community is
 * deleted with its last member.
 */
export const leaveCommunity = (context, userId, {communityId}) =>
  retryOnConflict(() => commitDeparture(context, communityId, userId));

const assertNotBanned = async (context, communityId, userId) => {
  if ((await getBanReference(context, communityId, userId).get()).exists) {
    throw new DomainError(
      'community-banned',
      `userId "${userId}" is banned from communityId "${communityId}"`,
    );
  }
};

const assertWithinJoinLimit = async (context, userId) => {
  const {count} = (await getMemberships(context, userId).count().get()).data();
  if (count > MAX_JOINED_COMMUNITY_COUNT) {
    throw new DomainError(
      'community-limit-reached',
      `Membership count ${count} exceeds ${MAX_JOINED_COMMUNITY_COUNT}`,
    );
  }
};

/**
 * Reverts a new membership and throws if it violates a ban or the limit. It runs
 * after the write, so it also sees concurrent requests.
 */
export const verifyMembership = async (context, communityId, userId) => {
  try {
    await Promise.all([
      assertNotBanned(context, communityId, userId),
      assertWithinJoinLimit(context, userId),
    ]);
  } catch (error) {
    await leaveCommunity(context, userId, {communityId});
    throw error;
  }
};

export const joinCommunity = async (context, userId, {communityId}) => {
  await Promise.all([
    requireActiveUser(context, userId),
    assertNotBanned(context, communityId, userId),
  ]);
  const reference = getCommunityReference(context, communityId);
  const batch = context.db.batch();
  batch.update(reference, {memberCount: FieldValue.increment(1)});
  addMemberWrites(context, batch, {communityId, userId, role: 'member'});
  if (await tryCommitBatch(batch)) {
    await verifyMembership(context, communityId, userId);
  } else {
    // Either the user is a member already, or the community does not exist.
    await requireDocument(reference);
  }
};

/** Removes a member and bans them from joining again. */
export const removeCommunityMember = async (context, ownerId, input) => {
  const {communityId, userId} = input;
  await assertCommunityOwner(context, communityId, ownerId);
  await requireOtherUser(context, ownerId, userId);
  await getBanReference(context, communityId, userId).set({
    userId,
    createdAt: new Date(context.clock.now()),
  });
  await leaveCommunity(context, userId, {communityId});
};

export const unbanCommunityMember = async (context, ownerId, input) => {
  await assertCommunityOwner(context, input.communityId, ownerId);
  await getBanReference(context, input.communityId, input.userId).delete();
};

export const leaveAllCommunities = (context, userId) =>
  forEachSnapshot(getMemberships(context, userId), ({id: communityId}) =>
    leaveCommunity(context, userId, {communityId}),
  );

export const deleteUserMemberships = async (context, userId) => {
  await leaveAllCommunities(context, userId);
  await deleteMatches(
    context.db.collectionGroup('communityBans').where('userId', '==', userId),
  );
};
