import {embedName} from '../../../shared/bidi.js';
import {ROLE_RANKS} from '../../../shared/channels.js';
import {DomainError} from '../../../shared/errors.js';
import {createIfAbsent, readDocument, readQuery} from '../common/documents.js';
import {isBlockedBetween, requireUser} from '../common/users.js';
import {
  assertNotBanned,
  getChannelSummary,
  readMember,
  requireChannel,
  requireMember,
} from './access.js';
import {addMember, requireChannelCapacity} from './membership.js';
import {
  getDailyNotificationId,
  getRequestReference,
  queryMembersByRank,
} from './references.js';

const MAX_NOTIFIED_ADMIN_COUNT = 25;

// These refusals concern the requester, but their codes describe the caller.
const APPROVAL_ERROR_CODES = {
  'channel-limit-reached': 'requester-at-channel-limit',
  'account-disabled': 'requester-suspended',
};

const notifyAdmins = async (context, channelId, notification) => {
  const admins = await readQuery(
    queryMembersByRank(context, channelId)
      .endAt(ROLE_RANKS.admin)
      .limit(MAX_NOTIFIED_ADMIN_COUNT),
  );
  await Promise.all(
    admins.map(async ({userId}) => {
      if (!(await isBlockedBetween(context, userId, notification.senderId))) {
        await context.push.send(userId, notification);
      }
    }),
  );
};

export const createJoinRequest = async (context, channel, userId) => {
  await assertNotBanned(context, channel.id, userId);
  await requireChannelCapacity(context, userId);
  const {displayName} = await requireUser(context, userId);
  const nowMs = context.clock.now();
  const isCreated = await createIfAbsent(
    getRequestReference(context, channel.id, userId),
    {
      channelId: channel.id,
      userId,
      channel: getChannelSummary(channel),
      createdAt: new Date(nowMs),
    },
  );
  if (isCreated) {
    await notifyAdmins(context, channel.id, {
      id: getDailyNotificationId(`request-${channel.id}-${userId}`, nowMs),
      category: 'channels',
      senderId: userId,
      title: channel.name,
      body: `${embedName(displayName)} asked to join.`,
      link: `channels/${channel.id}/requests`,
    });
  }
};

export const cancelJoinRequest = async (context, userId, {channelId}) => {
  await getRequestReference(context, channelId, userId).delete();
};

export const declineJoinRequest = async (
  context,
  userId,
  {channelId, memberId},
) => {
  await requireMember(context, channelId, userId, 'admin');
  await getRequestReference(context, channelId, memberId).delete();
};

export const approveJoinRequest = async (
  context,
  userId,
  {channelId, memberId},
) => {
  await requireMember(context, channelId, userId, 'admin');
  const channel = await requireChannel(context, channelId);
  const request = await readDocument(
    getRequestReference(context, channelId, memberId),
  );
  if (await readMember(context, channelId, memberId)) {
    return;
  }
  if (!request) {
    throw new DomainError(
      'not-found',
      `memberId "${memberId}" has no request for channelId "${channelId}"`,
    );
  }
  await addMember(context, channelId, memberId).catch(error => {
    const code = APPROVAL_ERROR_CODES[error.code];
    throw code ? new DomainError(code, error.message) : error;
  });
  await context.push.send(memberId, {
    id: `channel-approval-${channelId}-${request.createdAt}`,
    category: 'channels',
    title: channel.name,
    body: 'Your request to join was approved.',
    link: `channels/${channelId}`,
  });
};
