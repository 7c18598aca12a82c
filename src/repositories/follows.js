import {collection, doc, query, where} from 'firebase/firestore';
import {getFollowId} from '../../functions/shared/people';
import {subscribeToDocument} from './common/listeners';
import {fetchPage} from './common/reads';

const ZERO_COUNTS = {followerCount: 0, followingCount: 0, postCount: 0};

const FIELDS_BY_KIND = {
  followers: {subjectField: 'followeeId', listedField: 'followerId'},
  following: {subjectField: 'followerId', listedField: 'followeeId'},
};

export const createFollowRepository = ({db}) => ({
  /** Emits true while the follow exists. */
  subscribeToFollow: ({followerId, followeeId}, {onValue, onError}) =>
    subscribeToDocument(
      doc(db, 'follows', getFollowId(followerId, followeeId)),
      {
        onValue: follow => onValue(follow !== null),
        onError,
      },
    ),

  subscribeToCounts: (userId, {onValue, onError}) =>
    subscribeToDocument(doc(db, 'users', userId, 'stats', 'counts'), {
      onValue: counts => onValue({...ZERO_COUNTS, ...counts}),
      onError,
    }),

  /** The id of each item is that of the listed user. */
  fetchFollowPage: async ({userId, kind}, cursor) => {
    const {subjectField, listedField} = FIELDS_BY_KIND[kind];
    const {items, nextCursor} = await fetchPage(
      query(collection(db, 'follows'), where(subjectField, '==', userId)),
      {cursor},
    );
    return {
      items: items.map(follow => ({id: follow[listedField]})),
      nextCursor,
    };
  },
});
