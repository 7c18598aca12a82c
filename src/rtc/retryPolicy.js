import {getBackoffDelayMs} from '../utils/backoff';

export const NEGOTIATION_TIMEOUT_MS = 10000;
const MAX_FAILURE_COUNT = 10;

/** Returns the delay before the next attempt, or null after the last one. */
export const getReconnectDelayMs = failureCount =>
  failureCount < MAX_FAILURE_COUNT
    ? getBackoffDelayMs(failureCount, {baseDelayMs: 500, maxDelayMs: 60000})
    : null;
