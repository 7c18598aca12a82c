import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {
  decryptWithKey,
  getDecryptionResult,
} from '../../store/chats/decryption';
import {useChatKey} from './useChatKey';

const getKnownResult = message => {
  if (message?.type === 'encrypted') {
    return getDecryptionResult(message);
  }
  return message?.type === 'queued'
    ? {content: message.content}
    : {noticeCode: message ? 'deleted' : 'missing'};
};

/** Returns `{content}`, or `{noticeCode}` with the reason why there is none. */
export const useMessageContent = (chatId, message) => {
  const dispatch = useDispatch();
  const [, setDecryptedResult] = useState();
  const result = getKnownResult(message);
  const {chatKey, errorCode} = useChatKey(chatId, result ? null : message);

  useEffect(() => {
    if (chatKey) {
      dispatch(decryptWithKey(message, chatKey)).then(setDecryptedResult);
    }
  }, [chatKey, dispatch, message]);

  return result ?? {noticeCode: errorCode ?? 'loading'};
};
