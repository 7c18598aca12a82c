import * as v from 'valibot';
import {
  MAX_MESSAGE_LENGTH,
  messageTextSchema,
} from '../../../functions/shared/chats';
import {
  sendPickedDocument,
  sendPickedMedia,
} from '../../store/chats/attachmentThunks';
import {useAction} from '../common/useAction';
import {useDraft} from './useDraft';
import {useSendText} from './useSendText';
import {useTypingReporter} from './useTyping';

/** destination is `{chatId, replyToId}`. onSent runs when a message is queued. */
export const useComposer = (destination, onSent) => {
  const {chatId} = destination;
  const {text, setText, removeSentText} = useDraft(chatId);
  const {setTyping, resetTyping} = useTypingReporter(chatId);
  const {success: canSend, output} = v.safeParse(messageTextSchema, text);

  const sendText = useSendText(destination, () => {
    removeSentText(text);
    resetTyping();
    onSent();
  });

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
    sendText: () => sendText(output),
    sendMedia,
    sendDocument,
  };
};
