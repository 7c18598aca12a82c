import {
  collection,
  doc,
  documentId,
  getCountFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import {awaitRequest} from './common/firebaseErrors';
import {subscribeToQuery} from './common/listeners';
import {fetchDocument, fetchPage, fetchQuery} from './common/reads';

export const createTimelineRepository = ({db, userId}) => {
  const getUserCollection = name => collection(db, 'users', userId, name);

  /** Keeps the order of postIds and omits deleted posts. */
  const fetchPostsById = async postIds => {
    const posts = await fetchQuery(
      query(
        collection(db, 'posts'),
        where(documentId(), 'in', postIds),
        limit(postIds.length),
      ),
    );
    return posts.sort((a, b) => postIds.indexOf(a.id) - postIds.indexOf(b.id));
  };

  const fetchCount = async (collectionName, ...filters) => {
    const snapshot = await awaitRequest(
      getCountFromServer(query(getUserCollection(collectionName), ...filters)),
    );
    return snapshot.data().count;
  };

  return {
    fetchTimelinePage: async cursor => {
      const page = await fetchPage(getUserCollection('timeline'), {cursor});
      const postIds = page.items.map(({id}) => id);
      return postIds.length > 0
        ? {...page, items: await fetchPostsById(postIds)}
        : page;
    },

    /** Emits the newest timeline entry, or null. */
    subscribeToNewestEntry: ({onValue, onError}) =>
      subscribeToQuery(
        query(
          getUserCollection('timeline'),
          orderBy('createdAt', 'desc'),
          limit(1),
        ),
        {onValue: ([entry = null]) => onValue(entry), onError},
      ),

    /** Counts other people's posts after feedSeenAt, and their authors. */
    fetchFeedSummary: async () => {
      const lastSeen = await fetchDocument(doc(db, 'lastSeen', userId));
      if (!lastSeen) {
        return {postCount: 0, authorCount: 0};
      }
      const seenDate = new Date(lastSeen.feedSeenAt);
      const [postCount, authorCount] = await Promise.all([
        fetchCount(
          'timeline',
          where('isOwn', '==', false),
          where('createdAt', '>', seenDate),
        ),
        fetchCount('timelineAuthors', where('lastPostAt', '>', seenDate)),
      ]);
      return {postCount, authorCount, feedSeenAt: lastSeen.feedSeenAt};
    },

    markFeedSeen: () =>
      awaitRequest(
        setDoc(doc(db, 'lastSeen', userId), {feedSeenAt: serverTimestamp()}),
      ),
  };
};
