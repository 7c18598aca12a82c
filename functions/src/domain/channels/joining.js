import {DomainError} from '../../../shared/errors.js';
import {MINUTE_MS} from '../../../shared/time.js';
import {readDocument} from '../common/documents.js';
import {consumeRateLimit} from '../common/rateLimits.js';
import {
  assertNotBanned,
  getChannelSummary,
  readMember,
  requireChannel,
} from './access.js';
import {createJoinRequest} from './joinRequests.js';
import {addMember} from './membership.js';
import {getChannelReference, getCodeReference} from './references.js';

export const CODE_LOOKUP_LIMIT = {maxCount: 30, windowMs: 15 * MINUTE_MS};

const requireChannelByCode = async (context, userId, code) => {
  await consumeRateLimit(context, `${userId}_codeLookup`, CODE_LOOKUP_LIMIT);
  const claim = await readDocument(getCodeReference(context, code));
  if (!claim) {
    throw new DomainError('invite-code-unknown', 'code matches no channel');
  }
  return requireChannel(context, claim.channelId);
};

const requirePublicChannel = async (context, channelId) => {
  const channel = await readDocument(getChannelReference(context, channelId));
  if (channel?.type !== 'public') {
    throw new DomainError(
      'not-found',
      `channelId "${channelId}" is not a public channel`,
    );
  }
  return channel;
};

/** Returns what the confirmation before a join shows. */
export const previewChannel = async (context, userId, {code}) => {
  const channel = await requireChannelByCode(context, userId, code);
  await assertNotBanned(context, channel.id, userId);
  return {
    ...getChannelSummary(channel),
    id: channel.id,
    memberCount: channel.memberCount,
  };
};

/** Returns `{channelId, status}`, with status `joined` or `requested`. */
export const joinChannel = async (context, userId, {code, channelId}) => {
  const channel = await (code
    ? requireChannelByCode(context, userId, code)
    : requirePublicChannel(context, channelId));
  const needsApproval =
    channel.type === 'workplace' &&
    !(await readMember(context, channel.id, userId));
  if (needsApproval) {
    await createJoinRequest(context, channel, userId);
    return {channelId: channel.id, status: 'requested'};
  }
  await addMember(context, channel.id, userId);
  return {channelId: channel.id, status: 'joined'};
};
