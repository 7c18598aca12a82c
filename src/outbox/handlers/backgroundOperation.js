import {isTransientError} from '../../utils/errors';

/**
 * Returns the handler factory of a job whose payload is the input of
 * operationName. No screen shows such a job, so a refused one is dropped.
 */
export const declareBackgroundOperation =
  operationName =>
  ({repositories}) => ({
    maxAttemptCount: Infinity,
    runJob: input =>
      repositories.callOperation(operationName, input).catch(error => {
        if (isTransientError(error)) {
          throw error;
        }
      }),
  });
