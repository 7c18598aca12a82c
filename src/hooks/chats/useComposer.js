import * as v from 'valibot';
import {
  MAX_MESSAGE_LENGTH,
  messageTextSchema,
} from '../../../functions/shared/chats';
import {
  sendPickedDocument,
  sendPickedMedia,
} from '../../store/chats/attachmentThunks';
import {enqueueMessage} from '../../store/chats/messageJobs';
import {useAction} from '../common/useAction';
import {useDraft} from './useDraft';
import {useTypingReporter} from './useTyping';

/** destination is `{chatId, replyToId}`. onSent runs when a message is queued. */
export const useComposer = (destination, onSent) => {
  const {chatId, replyToId} = destination;
  const [text, setText] = useDraft(chatId);
  const {setTyping, resetTyping} = useTypingReporter(chatId);
  const {success: canSend, output} = v.safeParse(messageTextSchema, text);

  const [enqueueText] = useAction(
    content => async dispatch => {
      // Clearing first keeps the next keystrokes out of this message.
      setText('');
      try {
        await dispatch(enqueueMessage({chatId, content}));
      } catch (error) {
        setText(laterText => content.text + laterText);
        throw error;
      }
    },
    {
      onSuccess: () => {
        resetTyping();
        onSent();
      },
    },
  );

  const pickerCallbacks = {onSuccess: sentCount => sentCount > 0 && onSent()};
  const [sendMedia, isPickingMedia] = useAction(
    () => sendPickedMedia(destination),
    pickerCallbacks,
  );
  const [sendDocument, isPickingDocument] = useAction(
    () => sendPickedDocument(destination),
    pickerCallbacks,
  );

  return {
    text,
    canSend,
    excessLength: Math.max(0, output.length - MAX_MESSAGE_LENGTH),
    isPicking: isPickingMedia || isPickingDocument,
    changeText: nextText => {
      setText(nextText);
      setTyping(nextText !== '');
    },
    sendText: () => enqueueText({kind: 'text', text: output, replyToId}),
    sendMedia,
    sendDocument,
  };
};
