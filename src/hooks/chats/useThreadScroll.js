import {useCallback, useEffect, useLayoutEffect, useRef} from 'react';
import {MAX_PRELOADED_COUNT} from './useFirstUnreadId';
import {getKnownResult, useMessageContent} from './useMessageContent';

const LAYOUT_DELAY_MS = 100;
const MAX_ATTEMPT_COUNT = 50;
const MAX_VISIBLE_ROW_COUNT = 16;

/**
 * Opens the inverted list of a thread at firstUnreadId. Returns scrollToMessage,
 * whose identity is stable, and the listProps that the list needs for it.
 */
export const useThreadScroll = (listRef, chatId, {messages, firstUnreadId}) => {
  const messagesRef = useRef(messages);
  const requestRef = useRef(null);
  // scrollToIndex throws for an index outside the committed list.
  useLayoutEffect(() => {
    messagesRef.current = messages;
  });

  const cancelScroll = useCallback(
    () => clearTimeout(requestRef.current?.timer),
    [],
  );

  const scheduleScroll = useCallback(
    ({messageId, viewPosition, attemptCount = 1}) => {
      cancelScroll();
      const timer = setTimeout(() => {
        if (messagesRef.current.length === 0) {
          return;
        }
        const index = messagesRef.current.findIndex(({id}) => id === messageId);
        listRef.current.scrollToIndex({
          // The end of the list loads the next page.
          index: index < 0 ? messagesRef.current.length - 1 : index,
          viewPosition,
          animated: false,
        });
      }, LAYOUT_DELAY_MS);
      requestRef.current = {messageId, viewPosition, attemptCount, timer};
    },
    [cancelScroll, listRef],
  );

  const unreadIndex = messages.findIndex(({id}) => id === firstUnreadId);
  // The offset depends on the first unread row and the visible rows below it,
  // and a row has its final height only when it is decrypted.
  const pendingMessage = messages
    .slice(0, unreadIndex + 1)
    .slice(-MAX_VISIBLE_ROW_COUNT)
    .find(message => !getKnownResult(message));
  const {noticeCode} = useMessageContent(chatId, pendingMessage);
  const canOpen =
    unreadIndex >= 0 &&
    unreadIndex < MAX_PRELOADED_COUNT &&
    noticeCode !== 'loading';
  useEffect(() => {
    if (canOpen && !requestRef.current) {
      scheduleScroll({messageId: firstUnreadId, viewPosition: 1});
    }
  }, [canOpen, firstUnreadId, scheduleScroll]);

  useEffect(() => cancelScroll, [cancelScroll]);

  return {
    scrollToMessage: useCallback(
      messageId => scheduleScroll({messageId, viewPosition: 0.5}),
      [scheduleScroll],
    ),
    listProps: {
      onScrollBeginDrag: () => {
        cancelScroll();
        requestRef.current = {};
      },
      // The list measures only rows near its viewport, so it advances in steps.
      onScrollToIndexFailed: ({index, averageItemLength}) => {
        const {attemptCount, ...request} = requestRef.current;
        listRef.current.scrollToOffset({
          offset: index * averageItemLength,
          animated: false,
        });
        if (attemptCount < MAX_ATTEMPT_COUNT) {
          scheduleScroll({...request, attemptCount: attemptCount + 1});
        }
      },
    },
  };
};
