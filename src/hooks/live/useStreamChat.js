import {streamMessageSchema} from '../../../functions/shared/live';
import {selectListenerValue} from '../../store/common/observers';
import {callOperation} from '../../store/common/requestEndpoints';
import {getStreamMessages} from '../../store/live/liveEndpoints';
import {useBlockedUserIds} from '../auth/useBlockedUserIds';
import {useListener} from '../common/useListener';
import {useTextSubmission} from '../common/useTextSubmission';

/** Returns the latest messages, newest first, without those of blocked users. */
export const useStreamMessages = streamId => {
  const blockedUserIds = useBlockedUserIds();
  const {data: messages = []} = useListener(getStreamMessages, streamId);
  return messages.filter(({authorId}) => !blockedUserIds.has(authorId));
};

export const useStreamComposer = streamId => {
  const {sendText, ...composer} = useTextSubmission({
    draftKey: `streamMessage/${streamId}`,
    textSchema: streamMessageSchema.entries.text,
    createThunk: ({id, ...fields}) =>
      callOperation('sendStreamMessage', {streamId, messageId: id, ...fields}),
    selectItem: (state, messageId) =>
      selectListenerValue(state, getStreamMessages, streamId)?.find(
        ({id}) => id === messageId,
      ),
  });
  return {...composer, sendMessage: sendText};
};
