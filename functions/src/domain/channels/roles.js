import {DomainError} from '../../../shared/errors.js';
import {retryOnConflict} from '../common/compareAndSet.js';
import {readMember, requireMember} from './access.js';
import {getRoleFields} from './membership.js';
import {getChannelReference, getMemberReference} from './references.js';

const requireTarget = async (context, channelId, memberId) => {
  const member = await readMember(context, channelId, memberId);
  if (!member) {
    throw new DomainError(
      'channel-member-not-found',
      `memberId "${memberId}" is not a member of channelId "${channelId}"`,
    );
  }
  return member;
};

/** Adds a role change to batch, which then fails if member has changed. */
export const appendRoleChange = (context, batch, {channelId, member, role}) =>
  batch.update(
    getMemberReference(context, channelId, member.userId),
    getRoleFields(role),
    member.precondition,
  );

export const setChannelRole = (context, userId, {channelId, memberId, role}) =>
  retryOnConflict(async () => {
    await requireMember(context, channelId, userId, 'owner');
    const member = await requireTarget(context, channelId, memberId);
    if (member.role === 'owner') {
      throw new DomainError(
        'not-allowed',
        `memberId "${memberId}" is the owner, whose role only a transfer changes`,
      );
    }
    const batch = context.db.batch();
    await appendRoleChange(context, batch, {channelId, member, role}).commit();
  });

/** Makes memberId the owner, and the previous owner an admin. */
export const transferChannel = (context, userId, {channelId, memberId}) =>
  retryOnConflict(async () => {
    await requireMember(context, channelId, userId, 'admin');
    const member = await requireTarget(context, channelId, memberId);
    if (member.role === 'owner') {
      return;
    }
    const owner = await requireMember(context, channelId, userId, 'owner');
    const batch = context.db.batch();
    appendRoleChange(context, batch, {channelId, member: owner, role: 'admin'});
    appendRoleChange(context, batch, {channelId, member, role: 'owner'});
    await batch
      .update(getChannelReference(context, channelId), {ownerId: memberId})
      .commit();
  });
