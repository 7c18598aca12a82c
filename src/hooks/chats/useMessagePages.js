import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {MESSAGE_PAGE_SIZE} from '../../../functions/shared/chats';
import {removeListedChat} from '../../store/chats/chatEndpoints';
import {fetchOlderMessages} from '../../store/chats/chatThunks';
import {getLatestMessages} from '../../store/chats/messageEndpoints';
import {mergeLatestMessages} from '../../utils/chatThread';
import {removeDuplicateIds} from '../../utils/collections';
import {useAction} from '../common/useAction';
import {useListener} from '../common/useListener';

/**
 * Listens to the latest page of range, `{chatId, sinceMs}`, and fetches older
 * pages on demand. messages is newest first.
 */
export const useMessagePages = range => {
  const dispatch = useDispatch();
  const listener = useListener(getLatestMessages, range);
  const [mergedPage, setMergedPage] = useState(listener.data);
  const [messages, setMessages] = useState(listener.data ?? []);
  const [firstMessageId, setFirstMessageId] = useState(null);
  const [pageError, setPageError] = useState(null);

  if (listener.data && listener.data !== mergedPage) {
    setMergedPage(listener.data);
    setMessages(mergeLatestMessages(messages, listener.data));
  }

  const hasLostMembership = listener.error?.code === 'not-allowed';
  useEffect(() => {
    if (hasLostMembership) {
      dispatch(removeListedChat(range.chatId));
    }
  }, [dispatch, hasLostMembership, range.chatId]);

  const [fetchPage, isLoadingMore] = useAction(
    oldestMessage => fetchOlderMessages(range, oldestMessage),
    {
      onSuccess: (page, oldestMessage) => {
        setPageError(null);
        setMessages(current =>
          current.at(-1)?.id === oldestMessage.id
            ? removeDuplicateIds([...current, ...page])
            : current,
        );
        if (page.length < MESSAGE_PAGE_SIZE) {
          setFirstMessageId((page.at(-1) ?? oldestMessage).id);
        }
      },
      onError: error => {
        setPageError(error);
        return true;
      },
    },
  );

  const hasMore =
    messages.length >= MESSAGE_PAGE_SIZE &&
    messages.at(-1).id !== firstMessageId;
  const loadMore = () => hasMore && fetchPage(messages.at(-1));

  return {
    messages,
    isLoading: listener.isLoading,
    error: listener.data ? pageError : listener.error,
    retry: listener.data ? loadMore : listener.retry,
    hasMore,
    isLoadingMore,
    loadMore,
  };
};
