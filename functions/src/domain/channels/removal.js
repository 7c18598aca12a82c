import {FieldValue} from 'firebase-admin/firestore';
import {canManageRole} from '../../../shared/channels.js';
import {DomainError} from '../../../shared/errors.js';
import {
  readWithPrecondition,
  retryOnConflict,
} from '../common/compareAndSet.js';
import {readQuery} from '../common/documents.js';
import {requireUser} from '../common/users.js';
import {removeMemberRadioData} from '../radio/cleanup.js';
import {readMember, requireMember} from './access.js';
import {destroyChannel} from './deletion.js';
import {createRemovalBatch} from './membership.js';
import {
  getBanReference,
  getChannelReference,
  getInvitationReference,
  getRequestReference,
  queryMembersByRank,
} from './references.js';
import {appendRoleChange} from './roles.js';

const MEMBER_COUNT_DECREMENT = {memberCount: FieldValue.increment(-1)};

/** Returns the oldest admin, or else the oldest member, or null. */
const findSuccessor = async (context, channelId, ownerId) => {
  const members = await readQuery(
    queryMembersByRank(context, channelId).limit(2),
  );
  const candidate = members.find(member => member.userId !== ownerId);
  return candidate
    ? ((await readMember(context, channelId, candidate.userId)) ??
        findSuccessor(context, channelId, ownerId))
    : null;
};

const removeOwner = async (context, channel, owner) => {
  const member = await findSuccessor(context, channel.id, owner.userId);
  if (!member) {
    await destroyChannel(context, channel);
    return;
  }
  const batch = createRemovalBatch(context, channel.id, owner);
  await appendRoleChange(context, batch, {
    channelId: channel.id,
    member,
    role: 'owner',
  })
    .update(getChannelReference(context, channel.id), {
      ...MEMBER_COUNT_DECREMENT,
      ownerId: member.userId,
    })
    .commit();
};

/** An owner who leaves hands the channel over, or deletes it if it is empty. */
export const leaveChannel = async (context, userId, {channelId}) => {
  const reference = getChannelReference(context, channelId);
  await retryOnConflict(async () => {
    const member = await readMember(context, channelId, userId);
    if (!member) {
      return;
    }
    const channel = await readWithPrecondition(reference);
    if (channel && member.role === 'owner') {
      await removeOwner(context, channel, member);
      return;
    }
    const batch = createRemovalBatch(context, channelId, member);
    // The channel is absent while its deletion is in progress.
    if (channel) {
      batch.update(reference, MEMBER_COUNT_DECREMENT);
    }
    await batch.commit();
  });
  await removeMemberRadioData(context, channelId, userId);
};

/** Returns the member, or null. Throws `not-allowed` unless userId outranks it. */
const readManagedMember = async (context, userId, {channelId, memberId}) => {
  const admin = await requireMember(context, channelId, userId, 'admin');
  const member = await readMember(context, channelId, memberId);
  if (member && !canManageRole(admin.role, member.role)) {
    throw new DomainError(
      'not-allowed',
      `role "${admin.role}" cannot remove a member with role "${member.role}"`,
    );
  }
  return member;
};

export const removeChannelMember = async (context, userId, input) => {
  const {channelId, memberId} = input;
  await retryOnConflict(async () => {
    const member = await readManagedMember(context, userId, input);
    if (member) {
      await createRemovalBatch(context, channelId, member)
        .update(getChannelReference(context, channelId), MEMBER_COUNT_DECREMENT)
        .commit();
    }
  });
  await removeMemberRadioData(context, channelId, memberId);
};

/** The ban precedes the removal, so that a simultaneous join cannot outlast it. */
export const banChannelMember = async (context, userId, input) => {
  const {channelId, memberId} = input;
  await readManagedMember(context, userId, input);
  await requireUser(context, memberId);
  await context.db
    .batch()
    .set(getBanReference(context, channelId, memberId), {
      channelId,
      userId: memberId,
      createdAt: new Date(context.clock.now()),
    })
    .delete(getInvitationReference(context, channelId, memberId))
    .delete(getRequestReference(context, channelId, memberId))
    .commit();
  await removeChannelMember(context, userId, input);
};

export const unbanChannelMember = async (
  context,
  userId,
  {channelId, memberId},
) => {
  await requireMember(context, channelId, userId, 'admin');
  await getBanReference(context, channelId, memberId).delete();
};
