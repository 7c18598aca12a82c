import * as v from 'valibot';
import {ignoreError} from '../utils/promises';

export const MAX_CACHE_ENTRY_COUNT = 400;
const MAX_CACHE_LENGTH = 2000000;
const MAX_ENTRY_LENGTH = 250000;
const INDEX_KEY = 'cacheIndex';

const indexSchema = v.array(v.tuple([v.string(), v.number()]));

/** Without an index, entries could never be evicted, so they are removed. */
const loadIndex = async storage => {
  const index = await storage.readValue(INDEX_KEY);
  if (v.is(indexSchema, index)) {
    return index;
  }
  await storage
    .getKeys('cache/')
    .then(keys => Promise.all(keys.map(storage.removeValue)))
    .catch(ignoreError);
  return [];
};

/**
 * Returns a bounded cache of server data that evicts the least recently written
 * entry that is not pinned. A failed read or write is a cache miss.
 */
export const createCache = async storage => {
  const lengthsByKey = new Map(await loadIndex(storage));
  const pinnedKeys = new Set();

  /** Returns the function that unpins key. */
  const pinEntry = key => {
    pinnedKeys.add(key);
    return () => pinnedKeys.delete(key);
  };

  // The session pins its own entries first, so those are evicted last.
  const findKeyToEvict = () =>
    [...lengthsByKey.keys()].find(key => !pinnedKeys.has(key)) ??
    [...pinnedKeys].reverse().find(key => lengthsByKey.has(key));

  const removeEntry = key => {
    lengthsByKey.delete(key);
    return storage.removeValue(`cache/${key}`).catch(ignoreError);
  };

  const isOverLimit = () =>
    lengthsByKey.size > MAX_CACHE_ENTRY_COUNT ||
    [...lengthsByKey.values()].reduce((sum, length) => sum + length, 0) >
      MAX_CACHE_LENGTH;

  const writeEntry = async (key, value) => {
    const {length} = JSON.stringify(value);
    if (length > MAX_ENTRY_LENGTH) {
      await removeEntry(key);
      return;
    }
    lengthsByKey.delete(key);
    lengthsByKey.set(key, length);
    while (isOverLimit()) {
      removeEntry(findKeyToEvict());
    }
    await Promise.all([
      storage.writeValue(INDEX_KEY, [...lengthsByKey]),
      storage.writeValue(`cache/${key}`, value),
    ]).catch(ignoreError);
  };

  /** Returns null unless the entry has the length that the index recorded. */
  const readEntry = async key => {
    if (!lengthsByKey.has(key)) {
      return null;
    }
    const value = await storage.readValue(`cache/${key}`);
    return JSON.stringify(value).length === lengthsByKey.get(key)
      ? value
      : null;
  };

  return {readEntry, writeEntry, removeEntry, pinEntry};
};
