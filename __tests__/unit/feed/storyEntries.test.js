import {
  FIRST_PAGE_SIZE,
  FULL_LIST_DELAY_MS,
  MAX_ENTRY_COUNT,
  subscribeToStoryEntries,
} from '../../../src/store/feed/storyEntries';

jest.useFakeTimers();

const ENTRIES = Array.from({length: MAX_ENTRY_COUNT}, (_, index) => ({
  id: `story-${index}`,
  createdAt: MAX_ENTRY_COUNT - index,
}));

const startSubscription = async (cachedEntries = null) => {
  const observersByLimit = new Map();
  const stories = {
    subscribeToStoryEntries: (entryCount, observer) => {
      observersByLimit.set(entryCount, observer);
      return () => observersByLimit.delete(entryCount);
    },
  };
  const onValue = jest.fn();
  const unsubscribe = subscribeToStoryEntries(
    {cache: {readEntry: async () => cachedEntries}, repositories: {stories}},
    {onValue},
  );
  await jest.advanceTimersByTimeAsync(0);
  return {
    unsubscribe,
    getOpenLimits: () => [...observersByLimit.keys()],
    getValue: () => onValue.mock.lastCall[0],
    emitEntries: entries =>
      observersByLimit.forEach((observer, entryCount) =>
        observer.onValue(entries.slice(0, entryCount)),
      ),
  };
};

test('reads one page before its first value', async () => {
  const {emitEntries, getOpenLimits, getValue} = await startSubscription();

  emitEntries(ENTRIES);

  expect(getOpenLimits()).toEqual([FIRST_PAGE_SIZE]);
  expect(getValue()).toEqual(ENTRIES.slice(0, FIRST_PAGE_SIZE));
});

test('replaces a full page with the full list', async () => {
  const {emitEntries, getOpenLimits, getValue} = await startSubscription();
  emitEntries(ENTRIES);

  jest.advanceTimersByTime(FULL_LIST_DELAY_MS);
  emitEntries(ENTRIES);

  expect(getOpenLimits()).toEqual([MAX_ENTRY_COUNT]);
  expect(getValue()).toEqual(ENTRIES);
});

test('treats a short page as the full list', async () => {
  const {emitEntries, getOpenLimits, getValue} =
    await startSubscription(ENTRIES);

  emitEntries(ENTRIES.slice(0, 2));
  jest.advanceTimersByTime(FULL_LIST_DELAY_MS);

  expect(getOpenLimits()).toEqual([FIRST_PAGE_SIZE]);
  expect(getValue()).toHaveLength(2);
});

test('keeps only the cached entries that are older than the page', async () => {
  const {emitEntries, getValue} = await startSubscription(ENTRIES);

  emitEntries(ENTRIES.slice(1));

  expect(getValue()).toEqual(ENTRIES.slice(1));
});

test('opens no listener after it is unsubscribed', async () => {
  const {emitEntries, getOpenLimits, unsubscribe} = await startSubscription();
  emitEntries(ENTRIES);

  unsubscribe();
  jest.advanceTimersByTime(FULL_LIST_DELAY_MS);

  expect(getOpenLimits()).toEqual([]);
});
