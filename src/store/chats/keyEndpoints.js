import {isTransientError} from '../../utils/errors';
import {api} from '../common/api';
import {createListenerEndpoint} from '../common/listenerEndpoint';

/** Emits `{chatKey}`, or `{errorCode}` if the key can never be unwrapped. */
const subscribeToChatKey = ({chatId, keyVersion}, {keyring}, observer) => {
  keyring.loadChatKey(chatId, keyVersion).then(
    chatKey => observer.onValue({chatKey}),
    error =>
      isTransientError(error)
        ? observer.onError(error)
        : observer.onValue({errorCode: error.code}),
  );
};

export const {getPublishedIdentity, getChatKey} = api.injectEndpoints({
  endpoints: build => ({
    getPublishedIdentity: build.query(
      createListenerEndpoint({
        subscribe: (_, {repositories}, observer) =>
          repositories.chatKeys.subscribeToIdentity(observer),
      }),
    ),
    // Its argument also holds the local identityKey, so a restore reloads it.
    getChatKey: build.query(
      createListenerEndpoint({subscribe: subscribeToChatKey}),
    ),
  }),
}).endpoints;
