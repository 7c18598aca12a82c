import {requireDocument} from '../common/documents.js';
import {assertNotBlocked, requireUser} from '../common/users.js';
import {createCountedDocument, deleteCountedDocument} from './counters.js';

export const setPostLike = async (context, userId, {postId, isLiked}) => {
  const {db, clock} = context;
  const reference = db.doc(`posts/${postId}/likes/${userId}`);
  if (!isLiked) {
    await deleteCountedDocument(reference);
    return;
  }
  const [post] = await Promise.all([
    requireDocument(db.doc(`posts/${postId}`)),
    requireUser(context, userId),
  ]);
  await assertNotBlocked(context, userId, post.authorId);
  await createCountedDocument(reference, {
    userId,
    createdAt: new Date(clock.now()),
  });
};
