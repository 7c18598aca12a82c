import {FieldValue} from 'firebase-admin/firestore';
import {DomainError} from '../../../shared/errors.js';

const assertWithinLimit = ({count, maxCount, windowMs, nowMs}) => {
  if (count > maxCount) {
    throw new DomainError(
      'rate-limited',
      `count ${count} exceeds maxCount ${maxCount} per ${windowMs} ms`,
      {retryAfterMs: windowMs - (nowMs % windowMs)},
    );
  }
};

/**
 * Counts one use of key in Firestore and throws `rate-limited` above maxCount.
 * The increment precedes the read, so parallel calls cannot exceed the limit.
 */
export const consumeRateLimit = async (
  {db, clock},
  key,
  {maxCount, windowMs},
) => {
  const nowMs = clock.now();
  const windowIndex = Math.floor(nowMs / windowMs);
  const reference = db.doc(`rateLimits/${key}_${windowIndex}`);
  await reference.set(
    {
      count: FieldValue.increment(1),
      expiresAt: new Date((windowIndex + 1) * windowMs),
    },
    {merge: true},
  );
  const count = (await reference.get()).get('count');
  assertWithinLimit({count, maxCount, windowMs, nowMs});
};

/** Returns a limiter that counts in the memory of one instance, without I/O. */
export const createBurstLimiter = ({maxCount, windowMs}) => {
  const countsByKey = new Map();
  let currentWindowIndex = null;

  return (key, nowMs) => {
    const windowIndex = Math.floor(nowMs / windowMs);
    if (windowIndex !== currentWindowIndex) {
      currentWindowIndex = windowIndex;
      countsByKey.clear();
    }
    const count = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, count);
    assertWithinLimit({count, maxCount, windowMs, nowMs});
  };
};
