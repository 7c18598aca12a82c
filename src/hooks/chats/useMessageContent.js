import {decryptMessage} from '../../crypto/messageCipher';
import {useChatKey} from './useChatKey';

// Plaintext lives only as long as its message is in memory.
const resultsByMessage = new WeakMap();

const decryptOnce = (message, chatKey) => {
  if (!resultsByMessage.has(message)) {
    try {
      resultsByMessage.set(message, {
        content: decryptMessage(message, chatKey),
      });
    } catch (error) {
      resultsByMessage.set(message, {noticeCode: error.code});
    }
  }
  return resultsByMessage.get(message);
};

/**
 * Returns `{content}`, or `{noticeCode}` with the reason why there is none. Only
 * rendered messages are decrypted.
 */
export const useMessageContent = (chatId, message) => {
  const {chatKey, errorCode = 'loading'} = useChatKey(chatId, message);
  if (message?.type !== 'encrypted') {
    return message?.type === 'queued'
      ? {content: message.content}
      : {noticeCode: message ? 'deleted' : 'missing'};
  }
  return chatKey ? decryptOnce(message, chatKey) : {noticeCode: errorCode};
};
