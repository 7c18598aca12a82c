import {DomainError} from '../../../shared/errors.js';
import {getFollowId} from '../../../shared/people.js';
import {isBlockedBetween} from '../common/users.js';
import {requireCommunityMember} from '../communities/access.js';
import {getMemberReference} from '../communities/references.js';
import {assertCanPublish} from '../moderation/publishing.js';
import {getCommunityKey, getHostKey} from './listing.js';

const isInAudience = async (context, userId, stream) => {
  if (stream.audience === 'public') {
    return true;
  }
  const reference =
    stream.audience === 'followers'
      ? context.db.doc(`follows/${getFollowId(userId, stream.hostId)}`)
      : getMemberReference(context, stream.communityId, userId);
  return (await reference.get()).exists;
};

export const canWatchStream = async (context, userId, stream) => {
  if (userId === stream.hostId) {
    return true;
  }
  const [isIncluded, isBlocked] = await Promise.all([
    isInAudience(context, userId, stream),
    isBlockedBetween(context, userId, stream.hostId),
  ]);
  return isIncluded && !isBlocked;
};

export const assertCanWatch = async (context, userId, stream) => {
  if (!(await canWatchStream(context, userId, stream))) {
    throw new DomainError(
      'not-allowed',
      `userId "${userId}" is outside the audience of streamId "${stream.id}"`,
    );
  }
};

/** Checks that hostId may address the audience, and returns its stored fields. */
export const authorizeDetails = async (
  context,
  hostId,
  {title, audience, communityId},
) => {
  await Promise.all([
    assertCanPublish(context, hostId),
    communityId && requireCommunityMember(context, communityId, hostId),
  ]);
  const listingKey = communityId
    ? getCommunityKey(communityId)
    : getHostKey(hostId);
  return {title, audience, communityId, listingKey};
};
