import {GRPC_STATUS} from '../common/documents.js';

const CONFLICT_CODES = [
  GRPC_STATUS.NOT_FOUND,
  GRPC_STATUS.ALREADY_EXISTS,
  GRPC_STATUS.FAILED_PRECONDITION,
];

/**
 * Commits batch together with a write of fields to the document of snapshot.
 * Returns false, and writes nothing, if that document changed after snapshot.
 */
export const commitIfUnchanged = async (batch, snapshot, fields) => {
  if (snapshot.exists) {
    batch.update(snapshot.ref, fields, {lastUpdateTime: snapshot.updateTime});
  } else {
    batch.create(snapshot.ref, fields);
  }
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (CONFLICT_CODES.includes(error.code)) {
      return false;
    }
    throw error;
  }
};
