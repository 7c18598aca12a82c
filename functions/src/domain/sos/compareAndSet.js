import {convertSnapshot, GRPC_STATUS} from '../common/documents.js';

const CONFLICT_CODES = [GRPC_STATUS.FAILED_PRECONDITION, GRPC_STATUS.NOT_FOUND];

/**
 * Applies getChanges(document) unless another write came first, in which case it
 * reads and decides again. Returns false if the document is missing or
 * getChanges returns null.
 */
export const compareAndSet = async (reference, getChanges) => {
  const snapshot = await reference.get();
  const changes =
    snapshot.exists && (await getChanges(convertSnapshot(snapshot)));
  if (!changes) {
    return false;
  }
  try {
    await reference.update(changes, {lastUpdateTime: snapshot.updateTime});
    return true;
  } catch (error) {
    if (!CONFLICT_CODES.includes(error.code)) {
      throw error;
    }
    return compareAndSet(reference, getChanges);
  }
};
