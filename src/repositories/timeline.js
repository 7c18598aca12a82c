import {
  collection,
  doc,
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

const MAX_LATE_ENTRY_COUNT = 500;

export const createTimelineRepository = ({db, userId}) => {
  const getEntries = () => collection(db, 'users', userId, 'timeline');
  const getAuthors = () => collection(db, 'users', userId, 'timelineAuthors');

  const fetchCount = async (...queryParts) => {
    const snapshot = await awaitRequest(
      getCountFromServer(query(...queryParts)),
    );
    return snapshot.data().count;
  };

  /**
   * Returns the ids of the posts that were created by seenDate and delivered
   * after it, and the number of their authors who have not posted since.
   */
  const fetchLatePosts = async seenDate => {
    const entries = await fetchQuery(
      query(
        getEntries(),
        where('deliveredAt', '>', seenDate),
        where('createdAt', '<=', seenDate),
        orderBy('deliveredAt'),
        orderBy('createdAt'),
        limit(MAX_LATE_ENTRY_COUNT),
      ),
    );
    const authorIds = new Set(entries.map(({authorId}) => authorId));
    const authors = await Promise.all(
      [...authorIds].map(id => fetchDocument(doc(getAuthors(), id))),
    );
    return {
      ids: entries.map(({id}) => id),
      authorCount: authors.filter(
        author => author?.lastPostAt <= seenDate.getTime(),
      ).length,
    };
  };

  return {
    /** Omits a post that was deleted after its entry was read. */
    fetchTimelinePage: async cursor => {
      const page = await fetchPage(getEntries(), {cursor});
      const posts = await Promise.all(
        page.items.map(({id}) => fetchDocument(doc(db, 'posts', id))),
      );
      return {...page, items: posts.filter(Boolean)};
    },

    /** Emits the timeline entry with the highest timeField, or null. */
    subscribeToNewestEntry: (timeField, {onValue, onError}) =>
      subscribeToQuery(
        query(getEntries(), orderBy(timeField, 'desc'), limit(1)),
        {onValue: ([entry = null]) => onValue(entry), onError},
      ),

    /** Counts other people's posts that arrived after feedSeenAt, and their authors. */
    fetchFeedSummary: async () => {
      const lastSeen = await fetchDocument(doc(db, 'lastSeen', userId));
      if (!lastSeen) {
        return {postCount: 0, authorCount: 0, latePostIds: []};
      }
      const seenDate = new Date(lastSeen.feedSeenAt);
      const [postCount, authorCount, latePosts] = await Promise.all([
        fetchCount(
          getEntries(),
          where('isOwn', '==', false),
          where('createdAt', '>', seenDate),
        ),
        fetchCount(getAuthors(), where('lastPostAt', '>', seenDate)),
        fetchLatePosts(seenDate),
      ]);
      return {
        postCount: postCount + latePosts.ids.length,
        authorCount: authorCount + latePosts.authorCount,
        latePostIds: latePosts.ids,
        feedSeenAt: lastSeen.feedSeenAt,
      };
    },

    markFeedSeen: () =>
      awaitRequest(
        setDoc(doc(db, 'lastSeen', userId), {feedSeenAt: serverTimestamp()}),
      ),
  };
};
