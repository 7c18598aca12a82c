import {useSelector} from 'react-redux';
import {decryptMessage} from '../../crypto/messageCipher';
import {selectIdentityKey} from '../../store/chats/identitySlice';
import {getChatKey} from '../../store/chats/keyEndpoints';
import {useListener} from '../common/useListener';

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
  const identityKey = useSelector(selectIdentityKey);
  const isEncrypted = message?.type === 'encrypted';
  const {data} = useListener(
    getChatKey,
    {chatId, keyVersion: message?.keyVersion, identityKey},
    {skip: !isEncrypted || !identityKey},
  );
  if (!isEncrypted) {
    return message?.type === 'queued'
      ? {content: message.content}
      : {noticeCode: message ? 'deleted' : 'missing'};
  }
  return data?.chatKey
    ? decryptOnce(message, data.chatKey)
    : {noticeCode: data?.errorCode ?? 'loading'};
};
