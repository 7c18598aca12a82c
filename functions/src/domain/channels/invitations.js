import {canInvite} from '../../../shared/channels.js';
import {DomainError} from '../../../shared/errors.js';
import {createIfAbsent, readDocument} from '../common/documents.js';
import {assertNotBlocked, requireUser} from '../common/users.js';
import {
  assertNotBanned,
  getChannelSummary,
  readMember,
  requireChannel,
  requireMember,
} from './access.js';
import {addMember} from './membership.js';
import {getInvitationReference} from './references.js';

const assertInvitable = async (context, channelId, inviterId, inviteeId) => {
  await requireUser(context, inviteeId);
  await assertNotBlocked(context, inviterId, inviteeId);
  await assertNotBanned(context, channelId, inviteeId, 'invitee-banned');
  if (await readMember(context, channelId, inviteeId)) {
    throw new DomainError(
      'invitee-is-member',
      `inviteeId "${inviteeId}" is a member of channelId "${channelId}"`,
    );
  }
};

export const inviteToChannel = async (
  context,
  userId,
  {channelId, memberId},
) => {
  const {role} = await requireMember(context, channelId, userId);
  const channel = await requireChannel(context, channelId);
  if (!canInvite(role, channel.type)) {
    throw new DomainError(
      'not-allowed',
      `role "${role}" cannot invite to a channel of type "${channel.type}"`,
    );
  }
  await assertInvitable(context, channelId, userId, memberId);
  const {displayName} = await requireUser(context, userId);
  const nowMs = context.clock.now();
  const isCreated = await createIfAbsent(
    getInvitationReference(context, channelId, memberId),
    {
      channelId,
      userId: memberId,
      inviterId: userId,
      channel: getChannelSummary(channel),
      createdAt: new Date(nowMs),
    },
  );
  if (isCreated) {
    await context.push.send(memberId, {
      id: `channel-invitation-${channelId}-${nowMs}`,
      category: 'channels',
      senderId: userId,
      title: channel.name,
      body: `${displayName} invited you to this channel.`,
      link: 'invitations',
    });
  }
};

/** An invitation is valid only while its sender is still allowed to invite. */
export const acceptChannelInvitation = async (context, userId, {channelId}) => {
  const reference = getInvitationReference(context, channelId, userId);
  const invitation = await readDocument(reference);
  if (await readMember(context, channelId, userId)) {
    await reference.delete();
    return {channelId};
  }
  const inviter =
    invitation && (await readMember(context, channelId, invitation.inviterId));
  if (!inviter || !canInvite(inviter.role, invitation.channel.type)) {
    await reference.delete();
    throw new DomainError(
      'channel-invitation-invalid',
      `userId "${userId}" has no valid invitation to channelId "${channelId}"`,
    );
  }
  await addMember(context, channelId, userId);
  return {channelId};
};

export const declineChannelInvitation = async (
  context,
  userId,
  {channelId},
) => {
  await getInvitationReference(context, channelId, userId).delete();
};
