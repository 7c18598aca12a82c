import {GRPC_STATUS} from './documents.js';

const CONFLICT_STATUSES = [
  GRPC_STATUS.ALREADY_EXISTS,
  GRPC_STATUS.NOT_FOUND,
  GRPC_STATUS.FAILED_PRECONDITION,
];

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
