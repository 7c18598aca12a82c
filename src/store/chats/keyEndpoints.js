import {isTransientError} from '../../utils/errors';
import {api} from '../common/api';
import {createListenerEndpoint} from '../common/listenerEndpoint';

/** Emits `{chatKey}`, or `{errorCode}` if the key can never be unwrapped. */
const subscribeToChatKey = ({chatId, keyVersion}, {keyring}, observer) => {
  let activeObserver = observer;
  keyring.loadChatKey(chatId, keyVersion).then(
    chatKey => activeObserver?.onValue({chatKey}),
    error =>
      isTransientError(error)
        ? activeObserver?.onError(error)
        : activeObserver?.onValue({errorCode: error.code}),
  );
  return () => {
    activeObserver = null;
  };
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
