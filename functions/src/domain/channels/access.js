import {hasRole} from '../../../shared/channels.js';
import {DomainError} from '../../../shared/errors.js';
import {readWithPrecondition} from '../common/compareAndSet.js';
import {readDocument, requireDocument} from '../common/documents.js';
import {
  getBanReference,
  getChannelListReference,
  getChannelReference,
  getMemberReference,
} from './references.js';

export const requireChannel = (context, channelId) =>
  requireDocument(getChannelReference(context, channelId));

export const readMember = (context, channelId, userId) =>
  readWithPrecondition(getMemberReference(context, channelId, userId));

/** Returns the member, or throws `not-allowed` below minimumRole. */
export const requireMember = async (
  context,
  channelId,
  userId,
  minimumRole = 'member',
) => {
  const member = await readMember(context, channelId, userId);
  if (!hasRole(member?.role, minimumRole)) {
    throw new DomainError(
      'not-allowed',
      `userId "${userId}" lacks role "${minimumRole}" in channelId "${channelId}"`,
    );
  }
  return member;
};

export const readJoinedChannelIds = async (context, userId) => {
  const list = await readDocument(getChannelListReference(context, userId));
  return list?.entries.map(({channelId}) => channelId) ?? [];
};

/** Throws errorCode if userId is banned from channelId. */
export const assertNotBanned = async (
  context,
  channelId,
  userId,
  errorCode = 'banned-from-channel',
) => {
  if (await readDocument(getBanReference(context, channelId, userId))) {
    throw new DomainError(
      errorCode,
      `userId "${userId}" is banned from channelId "${channelId}"`,
    );
  }
};

/** Returns the fields of channel that a prospective member may see. */
export const getChannelSummary = ({name, type, org}) => ({name, type, org});
