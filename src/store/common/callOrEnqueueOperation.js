import {isTransientError} from '../../utils/errors';
import {callOperation} from './requestEndpoints';

/**
 * Runs the operation job.type with job.payload, and resolves with true. After a
 * transient error it adds job to the outbox, and resolves with false.
 */
export const callOrEnqueueOperation =
  job =>
  async (dispatch, getState, {outbox}) => {
    try {
      await dispatch(callOperation(job.type, job.payload));
      return true;
    } catch (error) {
      if (!isTransientError(error)) {
        throw error;
      }
      await outbox.enqueueJob(job);
      return false;
    }
  };
