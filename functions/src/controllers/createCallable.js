import {HttpsError, onCall} from 'firebase-functions/https';
import {DomainError} from '../../shared/errors.js';
import {executeOperation} from './executeOperation.js';

const STATUS_BY_ERROR_CODE = {
  unauthenticated: 'unauthenticated',
  'invalid-input': 'invalid-argument',
  'not-allowed': 'permission-denied',
  'not-found': 'not-found',
  'rate-limited': 'resource-exhausted',
};

/**
 * Returns one callable that serves several operations, which therefore share
 * warm instances. parseRequest maps the request data to `{name, input}`.
 */
export const createCallable = ({
  getContext,
  operations,
  options = {},
  parseRequest = data => ({name: data?.name, input: data?.input}),
}) =>
  onCall(options, async ({auth, data}) => {
    try {
      return await executeOperation(getContext(), operations, {
        ...parseRequest(data),
        userId: auth?.uid,
      });
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      throw new HttpsError(
        STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition',
        error.message,
        {code: error.code, details: error.details},
      );
    }
  });
