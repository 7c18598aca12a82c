/** Returns an exponential delay, reduced by a random 0 to 50 percent. */
export const getBackoffDelayMs = (
  attemptCount,
  {baseDelayMs = 1000, maxDelayMs = 30000} = {},
) =>
  Math.min(baseDelayMs * 2 ** (attemptCount - 1), maxDelayMs) *
  (1 - Math.random() / 2);
