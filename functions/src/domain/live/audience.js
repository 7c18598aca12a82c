import {splitIntoChunks} from '../../../shared/arrays.js';
import {MAX_JOINED_COMMUNITY_COUNT} from '../../../shared/communities.js';
import {MAX_DISJUNCTION_COUNT} from '../../../shared/documents.js';
import {DomainError} from '../../../shared/errors.js';
import {MAX_LISTED_STREAM_COUNT} from '../../../shared/live.js';
import {getFollowId, MAX_FOLLOWING_COUNT} from '../../../shared/people.js';
import {readQuery} from '../common/documents.js';
import {isBlockedBetween} from '../common/users.js';
import {requireCommunityMember} from '../communities/access.js';
import {getMemberReference} from '../communities/references.js';
import {assertCanPublish} from '../moderation/publishing.js';

const getHostKey = hostId => `host:${hostId}`;
const getCommunityKey = communityId => `community:${communityId}`;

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

const readListingKeys = async ({db}, userId) => {
  const [follows, memberships] = await Promise.all([
    readQuery(
      db
        .collection('follows')
        .where('followerId', '==', userId)
        .select('followeeId')
        .limit(MAX_FOLLOWING_COUNT),
    ),
    readQuery(
      db
        .collection(`users/${userId}/communityMemberships`)
        .limit(MAX_JOINED_COMMUNITY_COUNT),
    ),
  ]);
  return [
    ...follows.map(({followeeId}) => getHostKey(followeeId)),
    ...memberships.map(({id}) => getCommunityKey(id)),
  ];
};

/**
 * Returns the ids of the open streams of followed hosts and joined communities.
 * A client cannot query them, since rules allow only ten lookups per query.
 */
export const listFollowedStreams = async (context, userId) => {
  const listingKeys = await readListingKeys(context, userId);
  const streamGroups = await Promise.all(
    splitIntoChunks(listingKeys, MAX_DISJUNCTION_COUNT).map(keys =>
      readQuery(
        context.db
          .collection('liveStreams')
          .where('listingKey', 'in', keys)
          .orderBy('startsAt')
          .limit(MAX_LISTED_STREAM_COUNT),
      ),
    ),
  );
  return streamGroups
    .flat()
    .sort((a, b) => a.startsAt - b.startsAt)
    .slice(0, MAX_LISTED_STREAM_COUNT)
    .map(({id}) => id);
};
