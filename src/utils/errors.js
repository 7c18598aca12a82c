const TRANSIENT_ERROR_CODES = [
  'offline',
  'timeout',
  'unavailable',
  'transfer-failed',
  'rate-limited',
  'unauthenticated',
  'sign-in-failed',
  'unknown',
];

/** Returns error as JSON that the store and the outbox can hold. */
export const serializeError = error => ({
  code: typeof error.code === 'string' ? error.code : 'unknown',
  message: error.message,
  details: error.details ?? {},
});

/** Returns true if repeating the same request can succeed. */
export const isTransientError = error =>
  TRANSIENT_ERROR_CODES.includes(serializeError(error).code);
