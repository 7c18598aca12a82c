import {convertSnapshot, GRPC_STATUS} from './documents.js';

const MAX_ATTEMPT_COUNT = 20;
export const CONFLICT_STATUSES = [
  GRPC_STATUS.NOT_FOUND,
  GRPC_STATUS.ALREADY_EXISTS,
  GRPC_STATUS.FAILED_PRECONDITION,
];

/** Like readDocument, plus a `precondition` that holds until the next write. */
export const readWithPrecondition = async reference => {
  const snapshot = await reference.get();
  const precondition = {lastUpdateTime: snapshot.updateTime};
  return snapshot.exists ? {...convertSnapshot(snapshot), precondition} : null;
};

/** Repeats runAttempt, including its reads, while a write precondition fails. */
export const retryOnConflict = async runAttempt => {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await runAttempt();
    } catch (error) {
      const isConflict = CONFLICT_STATUSES.includes(error.code);
      if (!isConflict || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
};
