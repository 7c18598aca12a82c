import {CONFLICT_STATUSES} from './compareAndSet.js';

/** Returns false, and writes nothing, if a precondition of batch fails. */
export const tryCommitBatch = async batch => {
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (CONFLICT_STATUSES.includes(error.code)) {
      return false;
    }
    throw error;
  }
};
