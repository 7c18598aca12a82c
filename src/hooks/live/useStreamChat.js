import {useState} from 'react';
import * as v from 'valibot';
import {streamMessageSchema} from '../../../functions/shared/live';
import {getStreamMessages} from '../../store/live/liveEndpoints';
import {createId} from '../../utils/ids';
import {useBlockedUserIds} from '../auth/useBlockedUserIds';
import {useOperation} from '../common/useAction';
import {useListener} from '../common/useListener';

/** Returns the latest messages, newest first, without those of blocked users. */
export const useStreamMessages = streamId => {
  const blockedUserIds = useBlockedUserIds();
  const {data: messages = []} = useListener(getStreamMessages, streamId);
  return messages.filter(({authorId}) => !blockedUserIds.has(authorId));
};

// The id changes with the text, so a retry of the same text is not a duplicate.
const createDraft = text => ({messageId: createId(), text});

export const useStreamComposer = streamId => {
  const [draft, setDraft] = useState(() => createDraft(''));
  const [sendMessage, isSending] = useOperation('sendStreamMessage', {
    // Keeps only what the user has typed since the press on Send.
    onSuccess: (_, {text: sentText}) =>
      setDraft(current =>
        current.text.startsWith(sentText)
          ? createDraft(current.text.slice(sentText.length))
          : current,
      ),
  });
  const message = {streamId, ...draft};
  const {success, issues} = v.safeParse(streamMessageSchema, message);

  return {
    text: draft.text,
    setText: text => setDraft(createDraft(text)),
    canSend: success,
    errorMessage: issues?.find(({type}) => type === 'max_length')?.message,
    isSending,
    sendMessage: () => sendMessage(message),
  };
};
