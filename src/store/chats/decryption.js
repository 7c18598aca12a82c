import {decryptMessage} from '../../crypto/messageCipher';
import {createSerialQueue} from '../../utils/promises';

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

export const decryptWithKey =
  (message, chatKey) => (dispatch, getState, extra) =>
    storeResult(extra, message, chatKey);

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
