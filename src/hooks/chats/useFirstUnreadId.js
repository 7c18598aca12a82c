import {useEffect} from 'react';
import {MESSAGE_PAGE_SIZE} from '../../../functions/shared/chats';
import {findFirstUnreadId} from '../../utils/chatThread';
import {useUserId} from '../auth/useUser';
import {useEffectEvent} from '../common/useEffectEvent';

/** A thread with more unread messages opens at its latest one. */
export const MAX_PRELOADED_COUNT = 5 * MESSAGE_PAGE_SIZE;

/**
 * Loads pages back to the first unread message, and then returns its id. pages
 * is from useMessagePages, and position from useReadPosition.
 */
export const useFirstUnreadId = (pages, visibleMessages, position) => {
  const userId = useUserId();
  const {messages, hasMore} = pages;
  const hasUnreadPage =
    position !== null && hasMore && messages.at(-1).sentAt > position.readAt;
  const cursorId =
    hasUnreadPage && messages.length < MAX_PRELOADED_COUNT
      ? messages.at(-1).id
      : null;
  const canLoad = !pages.isLoadingMore && !pages.error;

  const loadPage = useEffectEvent(() => pages.loadMore());
  useEffect(() => {
    if (cursorId && canLoad) {
      loadPage();
    }
  }, [canLoad, cursorId]);

  return position && !hasUnreadPage
    ? findFirstUnreadId(visibleMessages, userId, position)
    : undefined;
};
