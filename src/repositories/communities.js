import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
} from 'firebase/firestore';
import {MAX_JOINED_COMMUNITY_COUNT} from '../../functions/shared/communities';
import {subscribeToDocument, subscribeToQuery} from './common/listeners';
import {fetchPage, fetchQuery, PAGE_SIZE} from './common/reads';
import {searchDocuments} from './common/search';

export const createCommunityRepository = ({db, userId}) => ({
  subscribeToCommunity: (communityId, observer) =>
    subscribeToDocument(doc(db, 'communities', communityId), observer),

  subscribeToMemberships: observer =>
    subscribeToQuery(
      query(
        collection(db, 'users', userId, 'communityMemberships'),
        orderBy('joinedAt', 'desc'),
        limit(MAX_JOINED_COMMUNITY_COUNT),
      ),
      observer,
    ),

  /** Returns `{items, nextCursor}` in descending order of memberCount. */
  fetchLargestCommunities: async cursor => {
    const items = await fetchQuery(
      query(
        collection(db, 'communities'),
        orderBy('memberCount', 'desc'),
        orderBy(documentId(), 'desc'),
        ...(cursor ? [startAfter(...cursor)] : []),
        limit(PAGE_SIZE),
      ),
    );
    const lastItem = items[PAGE_SIZE - 1];
    return {
      items,
      nextCursor: lastItem ? [lastItem.memberCount, lastItem.id] : null,
    };
  },

  searchCommunities: searchText =>
    searchDocuments(collection(db, 'communities'), searchText, ({name}) => [
      name,
    ]),

  fetchMemberPage: (communityId, cursor) =>
    fetchPage(collection(db, 'communities', communityId, 'members'), {
      cursor,
      timeField: 'joinedAt',
    }),

  fetchBanPage: (communityId, cursor) =>
    fetchPage(collection(db, 'communities', communityId, 'communityBans'), {
      cursor,
    }),
});
