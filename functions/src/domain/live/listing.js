import {splitIntoChunks} from '../../../shared/arrays.js';
import {MAX_JOINED_COMMUNITY_COUNT} from '../../../shared/communities.js';
import {MAX_DISJUNCTION_COUNT} from '../../../shared/documents.js';
import {MAX_LISTED_STREAM_COUNT} from '../../../shared/live.js';
import {getFollowId, MAX_FOLLOWING_COUNT} from '../../../shared/people.js';
import {readQuery} from '../common/documents.js';
import {getMembershipReference} from '../communities/references.js';

// The stream, and the follow or membership that would list it.
const READS_PER_OPEN_STREAM = 2;

export const getHostKey = hostId => `host:${hostId}`;
export const getCommunityKey = communityId => `community:${communityId}`;

const queryFollows = ({db}, userId) =>
  db
    .collection('follows')
    .where('followerId', '==', userId)
    .limit(MAX_FOLLOWING_COUNT);

const queryMemberships = ({db}, userId) =>
  db
    .collection(`users/${userId}/communityMemberships`)
    .limit(MAX_JOINED_COMMUNITY_COUNT);

/** The listingKey of a stream that has ended or is cancelled is null. */
const queryOpenStreams = ({db}) =>
  db.collection('liveStreams').where('listingKey', '>', '');

const countMatches = async query => (await query.count().get()).data().count;

const readStreamsByListingKey = async (context, userId) => {
  const [follows, memberships] = await Promise.all([
    readQuery(queryFollows(context, userId).select('followeeId')),
    readQuery(queryMemberships(context, userId)),
  ]);
  const listingKeys = [
    ...follows.map(({followeeId}) => getHostKey(followeeId)),
    ...memberships.map(({id}) => getCommunityKey(id)),
  ];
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
  return streamGroups.flat();
};

const filterOpenStreams = async (context, userId) => {
  const {db} = context;
  const streams = await readQuery(
    queryOpenStreams(context).select('hostId', 'communityId', 'startsAt'),
  );
  if (streams.length === 0) {
    return [];
  }
  const snapshots = await db.getAll(
    ...streams.map(({hostId, communityId}) =>
      communityId
        ? getMembershipReference(context, communityId, userId)
        : db.doc(`follows/${getFollowId(userId, hostId)}`),
    ),
  );
  return streams.filter((_, index) => snapshots[index].exists);
};

/**
 * Returns the ids of the open streams of followed hosts and joined communities.
 * A client cannot query them, since rules allow only ten lookups per query. The
 * join starts from the side that takes fewer reads.
 */
export const listFollowedStreams = async (context, userId) => {
  const [streamCount, followCount, membershipCount] = await Promise.all(
    [
      queryOpenStreams(context).limit(MAX_FOLLOWING_COUNT),
      queryFollows(context, userId),
      queryMemberships(context, userId),
    ].map(countMatches),
  );
  const readStreams =
    READS_PER_OPEN_STREAM * streamCount < followCount + membershipCount
      ? filterOpenStreams
      : readStreamsByListingKey;
  return (await readStreams(context, userId))
    .sort((a, b) => a.startsAt - b.startsAt)
    .slice(0, MAX_LISTED_STREAM_COUNT)
    .map(({id}) => id);
};
