import {collection, doc, query, where} from 'firebase/firestore';
import {subscribeToDocument} from './common/listeners';
import {fetchPage} from './common/reads';

export const createPostRepository = ({db, userId}) => {
  const fetchPosts = (filters, cursor) =>
    fetchPage(query(collection(db, 'posts'), ...filters), {cursor});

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

    fetchComments: (postId, cursor) =>
      fetchPage(collection(db, 'posts', postId, 'comments'), {cursor}),
  };
};
