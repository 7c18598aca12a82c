import {selectListenerValue} from '../common/observers';
import {callOperation} from '../common/requestEndpoints';
import {getComments, getNewComments, refetchComments} from './postEndpoints';

/** Returns the argument of getNewComments that continues fetchedComments. */
export const getNewCommentRange = (postId, fetchedComments) => ({
  postId,
  afterMs: fetchedComments?.[0]?.createdAt ?? 0,
});

const selectFetchedComments = (state, postId) =>
  getComments
    .select(postId)(state)
    .data?.pages.flatMap(({items}) => items) ?? [];

/** Returns the comment if a page or the listener has loaded it. */
export const selectComment = (state, postId, commentId) => {
  const fetchedComments = selectFetchedComments(state, postId);
  const range = getNewCommentRange(postId, fetchedComments);
  const newComments = selectListenerValue(state, getNewComments, range) ?? [];
  return [...newComments, ...fetchedComments].find(({id}) => id === commentId);
};

/** A resubmission can change a comment in a page, which no listener updates. */
export const sendComment = input => async (dispatch, getState) => {
  const {postId, commentId} = input;
  await dispatch(callOperation('createComment', input));
  const fetchedComments = selectFetchedComments(getState(), postId);
  if (fetchedComments.some(({id}) => id === commentId)) {
    dispatch(refetchComments(postId));
  }
};
