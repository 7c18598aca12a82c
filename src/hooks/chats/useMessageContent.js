import {useEffect, useState} from 'react';
import {useStore} from 'react-redux';
import {
  getDecryptionResult,
  observeDecryption,
} from '../../store/chats/decryption';

const LOADING_RESULT = {noticeCode: 'loading'};

/** Returns the result of useMessageContent if it needs no further decryption. */
export const getKnownResult = message => {
  if (message?.type === 'encrypted') {
    return getDecryptionResult(message);
  }
  return message?.type === 'queued'
    ? {content: message.content}
    : {noticeCode: message ? 'deleted' : 'missing'};
};

/** Returns `{content}`, or `{noticeCode}` with the reason why there is none. */
export const useMessageContent = (chatId, message) => {
  const store = useStore();
  const [observed, setObserved] = useState({});
  const knownResult = getKnownResult(message);
  const isKnown = Boolean(knownResult);

  useEffect(() => {
    if (isKnown) {
      return undefined;
    }
    return observeDecryption(store, {chatId, message}, result =>
      setObserved({message, result}),
    );
  }, [chatId, isKnown, message, store]);

  return (
    knownResult ??
    (observed.message === message ? observed.result : LOADING_RESULT)
  );
};
