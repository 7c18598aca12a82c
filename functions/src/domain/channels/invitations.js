import {embedName} from '../../../shared/bidi.js';
import {canInvite} from '../../../shared/channels.js';
import {DomainError} from '../../../shared/errors.js';
import {readDocument} from '../common/documents.js';
import {
  assertNotBlocked,
  isBlockedBetween,
  requireUser,
} from '../common/users.js';
import {requireActiveUser} from '../moderation/publishing.js';
import {
  assertNotBanned,
  getChannelSummary,
  readMember,
  requireChannel,
  requireMember,
} from './access.js';
import {addMember} from './membership.js';
import {getDailyNotificationId, getInvitationReference} from './references.js';

/** An invitation is valid only while its sender could still send it. */
const readValidInvitation = async (context, reference) => {
  const invitation = await readDocument(reference);
  if (!invitation) {
    return null;
  }
  const {channelId, userId, inviterId, channel} = invitation;
  const [inviter, isBlocked] = await Promise.all([
    readMember(context, channelId, inviterId),
    isBlockedBetween(context, inviterId, userId),
  ]);
  return canInvite(inviter?.role, channel.type) && !isBlocked
    ? invitation
    : null;
};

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
  const reference = getInvitationReference(context, channelId, memberId);
  if (await readValidInvitation(context, reference)) {
    return;
  }
  const {displayName} = await requireActiveUser(context, userId);
  const nowMs = context.clock.now();
  await reference.set({
    channelId,
    userId: memberId,
    inviterId: userId,
    channel: getChannelSummary(channel),
    createdAt: new Date(nowMs),
  });
  await context.push.send(memberId, {
    id: getDailyNotificationId(`invitation-${channelId}`, nowMs),
    category: 'channels',
    senderId: userId,
    title: channel.name,
    body: `${embedName(displayName)} invited you to this channel.`,
    link: 'invitations',
  });
};

export const acceptChannelInvitation = async (context, userId, {channelId}) => {
  const reference = getInvitationReference(context, channelId, userId);
  if (await readValidInvitation(context, reference)) {
    await addMember(context, channelId, userId);
  }
  await reference.delete();
  if (!(await readMember(context, channelId, userId))) {
    throw new DomainError(
      'channel-invitation-invalid',
      `userId "${userId}" has no valid invitation to channelId "${channelId}"`,
    );
  }
  return {channelId};
};

export const declineChannelInvitation = async (
  context,
  userId,
  {channelId},
) => {
  await getInvitationReference(context, channelId, userId).delete();
};
