import {removeDuplicateIds} from '../../utils/collections';

export const STORY_ENTRIES_CACHE_KEY = 'storyEntries';
export const FIRST_PAGE_SIZE = 30;
export const MAX_ENTRY_COUNT = 300;

// Firestore answers on one stream, so the full list would delay the first posts
// and the profiles of the visible authors.
export const FULL_LIST_DELAY_MS = 500;

const appendOlderEntries = (page, cachedEntries) =>
  removeDuplicateIds([
    ...page,
    ...cachedEntries.filter(
      ({createdAt}) => createdAt <= page.at(-1).createdAt,
    ),
  ]).slice(0, MAX_ENTRY_COUNT);

/**
 * Emits the newest page, and then the full list if that page is full. Until the
 * full list arrives, the older entries are those of the cache.
 */
export const subscribeToStoryEntries = ({cache, repositories}, observer) => {
  const {stories} = repositories;
  let cachedEntries = [];
  let timer = null;
  let unsubscribe = null;

  const subscribeToFullList = () => {
    unsubscribe();
    unsubscribe = stories.subscribeToStoryEntries(MAX_ENTRY_COUNT, observer);
  };

  const handlePage = page => {
    if (page.length < FIRST_PAGE_SIZE) {
      observer.onValue(page);
      return;
    }
    timer ??= setTimeout(subscribeToFullList, FULL_LIST_DELAY_MS);
    observer.onValue(appendOlderEntries(page, cachedEntries));
  };

  cache.readEntry(STORY_ENTRIES_CACHE_KEY).then(entries => {
    cachedEntries = entries ?? [];
  });
  unsubscribe = stories.subscribeToStoryEntries(FIRST_PAGE_SIZE, {
    onValue: handlePage,
    onError: observer.onError,
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
};
