import {ignoreError} from '../../utils/promises';
import {assertOnline, callOperation} from '../common/requestEndpoints';
import {selectIsOnline} from '../common/shellSlice';
import {removeListedChat} from './chatEndpoints';
import {decryptWithLoadedKey} from './decryption';

export const fetchOlderMessages =
  (range, oldestMessage) => async (dispatch, getState, extra) => {
    assertOnline(getState());
    const messages = await extra.repositories.messages.fetchMessagesBefore(
      range,
      oldestMessage,
    );
    await Promise.all(
      messages.map(message =>
        decryptWithLoadedKey(extra, range.chatId, message),
      ),
    );
    return messages;
  };

/** A lost receipt is written again when the chat is next opened. */
export const markChatRead =
  (chatId, readAtMs) =>
  (dispatch, getState, {repositories}) =>
    repositories.chatReceipts.markRead(chatId, readAtMs).catch(ignoreError);

export const reportTyping =
  (chatId, isTyping) =>
  (dispatch, getState, {repositories}) => {
    if (selectIsOnline(getState())) {
      repositories.typing.writeTyping(chatId, isTyping).catch(ignoreError);
    }
  };

export const setChatMuted =
  (chatId, isMuted) =>
  async (dispatch, getState, {repositories}) => {
    assertOnline(getState());
    await repositories.chats.writeMuted(chatId, isMuted);
  };

export const leaveGroup = chatId => async dispatch => {
  await dispatch(callOperation('leaveGroup', {chatId}));
  dispatch(removeListedChat(chatId));
};
