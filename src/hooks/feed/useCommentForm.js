import {commentFormSchema} from '../../../functions/shared/feed';
import {selectComment, sendComment} from '../../store/feed/comments';
import {useTextSubmission} from '../common/useTextSubmission';
import {useRulesGate} from '../moderation/useRulesGate';

/** Keeps the typed text until the server has stored the comment. */
export const useCommentForm = (postId, onSent) => {
  const rulesGate = useRulesGate();
  const {text, setText, canSend, sendText, errorMessage, isSending} =
    useTextSubmission({
      draftKey: `comment/${postId}`,
      textSchema: commentFormSchema.entries.text,
      createThunk: ({id, ...fields}) =>
        sendComment({postId, commentId: id, ...fields}),
      selectItem: (state, commentId) => selectComment(state, postId, commentId),
      onSent,
    });

  return {
    field: {value: text, onChange: setText},
    errorMessage,
    rulesGate,
    isSending,
    sendComment: () => canSend && rulesGate.runAfterAcceptance(sendText),
  };
};
