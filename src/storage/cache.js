import * as v from 'valibot';
import {ignoreError} from '../utils/promises';

export const MAX_CACHE_ENTRY_COUNT = 400;
// Android's AsyncStorage holds 6 MB in total, and the outbox needs its share.
export const MAX_CACHE_LENGTH = 2000000;
const MAX_ENTRY_LENGTH = 250000;
const INDEX_KEY = 'cacheIndex';

const indexSchema = v.fallback(v.array(v.tuple([v.string(), v.number()])), []);

/**
 * Returns a bounded cache of server data that evicts the least recently written
 * entry that is not pinned. A failed read or write is a cache miss.
 */
export const createCache = async storage => {
  const lengthsByKey = new Map(
    v.parse(indexSchema, await storage.readValue(INDEX_KEY)),
  );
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
    const value = await storage.readValue(`cache/${key}`).catch(() => null);
    return JSON.stringify(value).length === lengthsByKey.get(key)
      ? value
      : null;
  };

  return {readEntry, writeEntry, removeEntry, pinEntry};
};
