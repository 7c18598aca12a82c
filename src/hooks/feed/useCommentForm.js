import {useRef} from 'react';
import {useController} from 'react-hook-form';
import {commentFormSchema} from '../../../functions/shared/feed';
import {createId} from '../../utils/ids';
import {useOperation} from '../common/useAction';
import {useSchemaForm} from '../common/useSchemaForm';
import {useRulesGate} from '../moderation/useRulesGate';

/** Keeps the typed text until the server has stored the comment. */
export const useCommentForm = (postId, onSent) => {
  const rulesGate = useRulesGate();
  const form = useSchemaForm(commentFormSchema, {text: ''});
  const {field, fieldState} = useController({
    control: form.control,
    name: 'text',
  });
  const attemptRef = useRef(null);
  const [createComment, isSending] = useOperation('createComment', {
    onSuccess: () => {
      // Text that was typed after the request started is not discarded.
      if (field.value === attemptRef.current?.typedText) {
        form.reset();
      }
      attemptRef.current = null;
      onSent();
    },
  });

  const sendComment = form.handleSubmit(({text}) => {
    // The same text keeps its id, so a request that timed out is not duplicated.
    if (attemptRef.current?.typedText !== field.value) {
      attemptRef.current = {typedText: field.value, commentId: createId()};
    }
    const {commentId} = attemptRef.current;
    rulesGate.runAfterAcceptance(() =>
      createComment({postId, commentId, text}),
    );
  });

  return {
    field,
    errorMessage: fieldState.error?.message,
    rulesGate,
    isSending,
    sendComment,
  };
};
