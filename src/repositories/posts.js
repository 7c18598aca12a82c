import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import {subscribeToDocument, subscribeToQuery} from './common/listeners';
import {fetchPage} from './common/reads';

export const createPostRepository = ({db, userId}) => {
  const fetchPosts = (filters, cursor) =>
    fetchPage(query(collection(db, 'posts'), ...filters), {cursor});
  const getComments = postId => collection(db, 'posts', postId, 'comments');

  return {
    subscribeToPost: (postId, observer) =>
      subscribeToDocument(doc(db, 'posts', postId), observer),

    subscribeToLike: (postId, observer) =>
      subscribeToDocument(doc(db, 'posts', postId, 'likes', userId), observer),

    fetchUserPosts: (authorId, cursor) =>
      fetchPosts(
        [where('authorId', '==', authorId), where('scope', '==', 'status')],
        cursor,
      ),

    fetchCommunityPosts: (communityId, cursor) =>
      fetchPosts([where('communityId', '==', communityId)], cursor),

    fetchComments: (postId, cursor) => fetchPage(getComments(postId), {cursor}),

    /** Emits the comments that were created after afterMs, newest first. */
    subscribeToNewComments: ({postId, afterMs, maxCount}, observer) =>
      subscribeToQuery(
        query(
          getComments(postId),
          where('createdAt', '>', new Date(afterMs)),
          orderBy('createdAt', 'desc'),
          limit(maxCount),
        ),
        observer,
      ),
  };
};
