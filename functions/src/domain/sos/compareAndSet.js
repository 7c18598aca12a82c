import {
  readWithPrecondition,
  retryOnConflict,
} from '../common/compareAndSet.js';

/**
 * Applies getChanges(document) unless another write came first, in which case it
 * reads and decides again. Returns false if the document is missing or
 * getChanges returns null.
 */
export const compareAndSet = (reference, getChanges) =>
  retryOnConflict(async () => {
    const document = await readWithPrecondition(reference);
    const changes = document && (await getChanges(document));
    if (changes) {
      await reference.update(changes, document.precondition);
    }
    return Boolean(changes);
  });
