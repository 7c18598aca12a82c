import * as v from 'valibot';
import {
  MAX_MESSAGE_LENGTH,
  messageTextSchema,
} from '../../../functions/shared/chats';
import {
  sendPickedDocument,
  sendPickedMedia,
} from '../../store/chats/attachmentThunks';
import {chatDraftSchema, getChatDraftKey} from '../../store/common/draftsSlice';
import {useAction} from '../common/useAction';
import {useDraft} from '../common/useDraft';
import {useSendText} from './useSendText';
import {useTypingReporter} from './useTyping';

/** destination is `{chatId, replyToId}`. onSent runs when a message is queued. */
export const useComposer = (destination, onSent) => {
  const {chatId} = destination;
  const [text, updateText] = useDraft(getChatDraftKey(chatId), chatDraftSchema);
  const {setTyping, resetTyping} = useTypingReporter(chatId);
  const {success: canSend, output} = v.safeParse(messageTextSchema, text);

  const sendText = useSendText(destination, () => {
    // Keystrokes that followed the press belong to the next message.
    updateText(draft => draft.replace(text, '') || null);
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
      updateText(() => nextText || null);
      setTyping(nextText !== '');
    },
    sendText: () => sendText(output),
    sendMedia,
    sendDocument,
  };
};
