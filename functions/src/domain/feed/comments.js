import {readDocument, requireDocument} from '../common/documents.js';
import {applyResubmission} from '../common/resubmission.js';
import {assertNotBlocked, requireUser} from '../common/users.js';
import {createCountedDocument, deleteCountedDocument} from './counters.js';
import {assertCanContribute, assertCanManagePost} from './posts.js';

const getCommentReference = (db, postId, commentId) =>
  db.doc(`posts/${postId}/comments/${commentId}`);

export const createComment = async (context, userId, input) => {
  const {db, clock, push} = context;
  const {postId, commentId, text, submittedAtMs} = input;
  const [post, user] = await Promise.all([
    requireDocument(db.doc(`posts/${postId}`)),
    requireUser(context, userId),
  ]);
  await assertCanContribute(context, userId, post.communityId);
  await assertNotBlocked(context, userId, post.authorId);
  const reference = getCommentReference(db, postId, commentId);
  const isCreated = await createCountedDocument(reference, {
    postId,
    authorId: userId,
    text,
    submittedAtMs,
    createdAt: new Date(clock.now()),
  });
  if (!isCreated) {
    await applyResubmission(
      reference,
      {ownerField: 'authorId', userId},
      {text, submittedAtMs},
    );
  }
  if (post.authorId !== userId) {
    // The body omits text, which would outlive a removal by a moderator.
    await push.send(post.authorId, {
      id: `comment_${commentId}`,
      category: 'feed',
      senderId: userId,
      title: user.displayName,
      body: 'Commented on your post',
      link: `posts/${postId}`,
    });
  }
};

/** Deletes a comment without a permission check. Idempotent. */
export const removeComment = async ({db}, postId, commentId) => {
  await deleteCountedDocument(getCommentReference(db, postId, commentId));
};

export const deleteComment = async (context, userId, {postId, commentId}) => {
  const {db} = context;
  const comment = await readDocument(
    getCommentReference(db, postId, commentId),
  );
  if (!comment) {
    return;
  }
  if (comment.authorId !== userId) {
    const post = await requireDocument(db.doc(`posts/${postId}`));
    await assertCanManagePost(context, post, userId);
  }
  await removeComment(context, postId, commentId);
};
