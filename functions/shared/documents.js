/** Firestore's limit for the values of `in` and `array-contains-any` filters. */
export const MAX_DISJUNCTION_COUNT = 30;

/** Returns a copy of Firestore data with every Timestamp in milliseconds. */
export const convertTimestamps = value => {
  if (value === null || typeof value !== 'object') {
    return value;
  }
  if (typeof value.toMillis === 'function') {
    return value.toMillis();
  }
  if (Array.isArray(value)) {
    return value.map(convertTimestamps);
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [
      key,
      convertTimestamps(field),
    ]),
  );
};
