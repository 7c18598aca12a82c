import {FieldValue} from 'firebase-admin/firestore';
import {ROLE_RANKS} from '../../../shared/channels.js';
import {DomainError} from '../../../shared/errors.js';
import {PLAN_LIMITS} from '../../../shared/plans.js';
import {
  readWithPrecondition,
  retryOnConflict,
} from '../common/compareAndSet.js';
import {requireActiveUser} from '../moderation/publishing.js';
import {assertNotBanned, readMember} from './access.js';
import {
  getBanReference,
  getChannelListReference,
  getChannelReference,
  getInvitationReference,
  getMemberReference,
  getRequestReference,
} from './references.js';

export const getRoleFields = role => ({role, roleRank: ROLE_RANKS[role]});

/** Returns the user's channel list, or throws if it is at the plan's limit. */
export const requireChannelCapacity = async (context, userId) => {
  const [{plan}, list] = await Promise.all([
    requireActiveUser(context, userId),
    readWithPrecondition(getChannelListReference(context, userId)),
  ]);
  const {maxChannelCount} = PLAN_LIMITS[plan];
  if (list?.entries.length >= maxChannelCount) {
    throw new DomainError(
      'channel-limit-reached',
      `userId "${userId}" is at maxChannelCount ${maxChannelCount} for plan "${plan}"`,
      {maxChannelCount, canUpgrade: plan === 'free'},
    );
  }
  return list;
};

/**
 * Returns a batch that adds a member. It fails if the user's channel list has
 * changed since the limit check, so parallel joins cannot exceed the plan.
 */
export const createAdditionBatch = async (context, channelId, userId, role) => {
  const list = await requireChannelCapacity(context, userId);
  const listReference = getChannelListReference(context, userId);
  const joinedAt = new Date(context.clock.now());
  const listFields = {entries: FieldValue.arrayUnion({channelId, joinedAt})};
  const batch = context.db
    .batch()
    .create(getMemberReference(context, channelId, userId), {
      userId,
      ...getRoleFields(role),
      joinedAt,
    });
  return list
    ? batch.update(listReference, listFields, list.precondition)
    : batch.create(listReference, listFields);
};

/** Returns a batch that removes member. It fails if member has changed. */
export const createRemovalBatch = (context, channelId, member) =>
  context.db
    .batch()
    .delete(
      getMemberReference(context, channelId, member.userId),
      member.precondition,
    )
    // The floor accepts this document as proof of membership.
    .delete(context.db.doc(`channels/${channelId}/listeners/${member.userId}`))
    .update(getChannelListReference(context, member.userId), {
      entries: FieldValue.arrayRemove({
        channelId,
        joinedAt: new Date(member.joinedAt),
      }),
    });

/** Adds userId to the channel. Does nothing for an existing member. */
export const addMember = (context, channelId, userId) =>
  retryOnConflict(async () => {
    if (await readMember(context, channelId, userId)) {
      return;
    }
    await assertNotBanned(context, channelId, userId);
    const batch = await createAdditionBatch(
      context,
      channelId,
      userId,
      'member',
    );
    await batch
      // Changes nothing, but fails if a ban was written after the check.
      .delete(getBanReference(context, channelId, userId), {exists: false})
      .update(getChannelReference(context, channelId), {
        memberCount: FieldValue.increment(1),
      })
      .delete(getInvitationReference(context, channelId, userId))
      .delete(getRequestReference(context, channelId, userId))
      .commit();
  });
