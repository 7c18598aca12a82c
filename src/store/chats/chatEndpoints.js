import {
  CHAT_PAGE_SIZE,
  MAX_LISTED_CHAT_COUNT,
} from '../../../functions/shared/chats';
import {api} from '../common/api';
import {createListenerEndpoint} from '../common/listenerEndpoint';
import {createRequestEndpoint} from '../common/requestEndpoints';
import {createDecryptingObserver, decryptWithLoadedKey} from './decryption';

export const {
  openDirectChat,
  getChats,
  getChat,
  getMutedChats,
  getOwnChatReceipts,
  getChatReceipts,
  getTypingMembers,
} = api.injectEndpoints({
  endpoints: build => ({
    openDirectChat: build.query(
      createRequestEndpoint({
        fetchValue: (userId, {repositories}) =>
          repositories.callOperation('openDirectChat', {userId}),
      }),
    ),
    getChats: build.query(
      createListenerEndpoint({
        subscribe: (chatCount, extra, observer) =>
          extra.repositories.chats.subscribeToChats(
            chatCount,
            createDecryptingObserver(observer, chat =>
              decryptWithLoadedKey(extra, chat.id, chat.lastMessage),
            ),
          ),
        getCacheKey: chatCount => `chatList/${chatCount}`,
      }),
    ),
    getChat: build.query(
      createListenerEndpoint({
        subscribe: (chatId, {repositories}, observer) =>
          repositories.chats.subscribeToChat(chatId, observer),
        getCacheKey: chatId => `chats/${chatId}`,
      }),
    ),
    getMutedChats: build.query(
      createListenerEndpoint({
        subscribe: (_, {repositories}, observer) =>
          repositories.chats.subscribeToMutedChats(observer),
        getCacheKey: () => 'mutedChats',
      }),
    ),
    getOwnChatReceipts: build.query(
      createListenerEndpoint({
        // Receipts are only roughly in the order of their chats, hence the margin.
        subscribe: (chatCount, {repositories}, observer) =>
          repositories.chatReceipts.subscribeToOwnReceipts(
            Math.min(2 * chatCount, MAX_LISTED_CHAT_COUNT),
            observer,
          ),
        getCacheKey: chatCount => `ownChatReceipts/${chatCount}`,
      }),
    ),
    getChatReceipts: build.query(
      createListenerEndpoint({
        subscribe: (chatId, {repositories}, observer) =>
          repositories.chatReceipts.subscribeToReceipts(chatId, observer),
        getCacheKey: chatId => `chats/${chatId}/chatReceipts`,
      }),
    ),
    getTypingMembers: build.query(
      createListenerEndpoint({
        subscribe: (chatId, {repositories}, observer) =>
          repositories.typing.subscribeToTyping(chatId, observer),
      }),
    ),
  }),
}).endpoints;

const selectChatsEntry = getChats.select(CHAT_PAGE_SIZE);
const selectReceiptsEntry = getOwnChatReceipts.select(CHAT_PAGE_SIZE);

export const selectListedChats = state => selectChatsEntry(state).data?.value;

export const selectListedChat = (state, chatId) =>
  selectListedChats(state)?.find(({id}) => id === chatId);

export const selectOwnReceipt = (state, chatId) =>
  selectReceiptsEntry(state).data?.value?.find(
    receipt => receipt.chatId === chatId,
  );

/** Removes a chat that the user has left, ahead of the list's next snapshot. */
export const removeListedChat = chatId =>
  api.util.updateQueryData('getChats', CHAT_PAGE_SIZE, entry => {
    entry.value = entry.value?.filter(({id}) => id !== chatId);
  });
