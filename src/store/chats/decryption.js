import {decryptMessage} from '../../crypto/messageCipher';
import {createSerialQueue} from '../../utils/promises';
import {observeEffect} from '../common/observeEffect';
import {observeListener} from '../common/observers';
import {selectIdentityKey} from './identitySlice';
import {getChatKey} from './keyEndpoints';

// Plaintext lives only as long as its message is in memory.
const resultsByMessage = new WeakMap();

/** Returns `{content}` or `{noticeCode}`, or undefined before decryption. */
export const getDecryptionResult = message => resultsByMessage.get(message);

const storeResult = async ({services}, message, chatKey) => {
  const result = await decryptMessage(services.subtle, message, chatKey).then(
    content => ({content}),
    error => ({noticeCode: error.code}),
  );
  resultsByMessage.set(message, result);
  return result;
};

const decryptWithKey = (message, chatKey) => (dispatch, getState, extra) =>
  storeResult(extra, message, chatKey);

/**
 * Loads the key of message, again for each new identity of this phone, and
 * reports the result. Returns the function that stops it.
 */
export const observeDecryption = (store, {chatId, message}, onResult) =>
  observeEffect(store, selectIdentityKey, identityKey => {
    let isStopped = false;
    const handleKey = async ({chatKey, errorCode}) => {
      const result = chatKey
        ? await store.dispatch(decryptWithKey(message, chatKey))
        : {noticeCode: errorCode};
      if (!isStopped) {
        onResult(result);
      }
    };
    const stopListener = observeListener(
      store,
      getChatKey,
      {chatId, keyVersion: message.keyVersion, identityKey},
      handleKey,
    );
    return () => {
      isStopped = true;
      stopListener();
    };
  });

/** Skips a message whose key is not in memory. Its row loads that key. */
export const decryptWithLoadedKey = (extra, chatId, message) => {
  const chatKey =
    message?.type === 'encrypted' &&
    !resultsByMessage.has(message) &&
    extra.keyring.getLoadedChatKey(chatId, message.keyVersion);
  return chatKey && storeResult(extra, message, chatKey);
};

/**
 * Returns an observer that passes each array on to observer after decryptItem
 * has run for every item, so that a new row renders once, with its text.
 */
export const createDecryptingObserver = (observer, decryptItem) => {
  const runInOrder = createSerialQueue();
  return {
    onValue: items =>
      runInOrder(async () => {
        await Promise.all(items.map(decryptItem));
        observer.onValue(items);
      }),
    onError: error => runInOrder(() => observer.onError(error)),
  };
};
