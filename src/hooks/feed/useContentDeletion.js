import {callOperation} from '../../store/common/requestEndpoints';
import {deletePost} from '../../store/feed/publicationJobs';
import {useAction} from '../common/useAction';

const THUNKS_BY_TARGET_TYPE = {
  post: ({id}) => deletePost(id),
  comment: ({id, postId}) =>
    callOperation('deleteComment', {postId, commentId: id}),
  story: ({id}) => callOperation('deleteStory', {storyId: id}),
};

/** Returns `[deleteContent(content), isDeleting]`. */
export const useContentDeletion = (targetType, onSuccess) =>
  useAction(THUNKS_BY_TARGET_TYPE[targetType], {onSuccess});
