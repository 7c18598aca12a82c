import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import {subscribeToDocument, subscribeToQuery} from './common/listeners';

const MAX_PENDING_COUNT = 100;

export const createChannelMemberRepository = ({db, userId}) => {
  const queryNewest = (collectionName, field, value, maxCount) =>
    query(
      collection(db, collectionName),
      where(field, '==', value),
      orderBy('createdAt', 'desc'),
      limit(maxCount),
    );

  return {
    subscribeToMembers: ({channelId, maxCount}, observer) =>
      subscribeToQuery(
        query(
          collection(db, 'channels', channelId, 'members'),
          orderBy('roleRank'),
          orderBy('joinedAt'),
          limit(maxCount),
        ),
        observer,
      ),

    subscribeToMembership: (channelId, observer) =>
      subscribeToDocument(
        doc(db, 'channels', channelId, 'members', userId),
        observer,
      ),

    subscribeToInvitations: observer =>
      subscribeToQuery(
        queryNewest('channelInvitations', 'userId', userId, MAX_PENDING_COUNT),
        observer,
      ),

    subscribeToSentRequests: observer =>
      subscribeToQuery(
        queryNewest('channelRequests', 'userId', userId, MAX_PENDING_COUNT),
        observer,
      ),

    subscribeToJoinRequests: (channelId, observer) =>
      subscribeToQuery(
        queryNewest(
          'channelRequests',
          'channelId',
          channelId,
          MAX_PENDING_COUNT,
        ),
        observer,
      ),

    subscribeToBans: ({channelId, maxCount}, observer) =>
      subscribeToQuery(
        queryNewest('channelBans', 'channelId', channelId, maxCount),
        observer,
      ),
  };
};
