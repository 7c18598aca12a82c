import {MESSAGE_PAGE_SIZE} from '../../../functions/shared/chats';
import {isUnreadMessage} from '../../utils/chatThread';
import {api} from '../common/api';
import {createListenerEndpoint} from '../common/listenerEndpoint';
import {createDecryptingObserver, decryptWithLoadedKey} from './decryption';

// A badge shows any higher count as 99+.
const MAX_UNREAD_COUNT = 100;

export const {getLatestMessages, getMessage, getUnreadMessageCount} =
  api.injectEndpoints({
    endpoints: build => ({
      getLatestMessages: build.query(
        createListenerEndpoint({
          subscribe: (range, extra, observer) =>
            extra.repositories.messages.subscribeToMessages(
              {...range, messageCount: MESSAGE_PAGE_SIZE},
              createDecryptingObserver(observer, message =>
                decryptWithLoadedKey(extra, range.chatId, message),
              ),
            ),
          getCacheKey: ({chatId}) => `chats/${chatId}/messages`,
        }),
      ),
      getMessage: build.query(
        createListenerEndpoint({
          subscribe: (ids, {repositories}, observer) =>
            repositories.messages.subscribeToMessage(ids, observer),
          getCacheKey: ({chatId, messageId}) =>
            `chats/${chatId}/messages/${messageId}`,
        }),
      ),
      getUnreadMessageCount: build.query(
        createListenerEndpoint({
          subscribe: ({chatId, readAt}, {repositories, userId}, observer) =>
            repositories.messages.subscribeToMessages(
              {chatId, sinceMs: readAt, messageCount: MAX_UNREAD_COUNT},
              {
                ...observer,
                onValue: messages =>
                  observer.onValue(
                    messages.filter(message =>
                      isUnreadMessage(message, userId, readAt),
                    ).length,
                  ),
              },
            ),
          keepUnusedDataFor: 0,
        }),
      ),
    }),
  }).endpoints;
