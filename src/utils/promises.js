import {DomainError} from '../../functions/shared/errors';

export const REQUEST_TIMEOUT_MS = 15000;

/** Rejects with `timeout` unless promise settles within timeoutMs. */
export const applyTimeout = (promise, timeoutMs = REQUEST_TIMEOUT_MS) => {
  let timer;
  const timeoutPromise = new Promise((_, reject) => {
    timer = setTimeout(
      () => reject(new DomainError('timeout', `No result in ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeoutPromise]).finally(() =>
    clearTimeout(timer),
  );
};

/** Returns a function that runs asynchronous tasks one at a time, in order. */
export const createSerialQueue = () => {
  let tail = Promise.resolve();
  return task => {
    const result = tail.then(task);
    tail = result.catch(ignoreError);
    return result;
  };
};

/** The rejection handler of best-effort work whose failure changes nothing. */
export const ignoreError = () => {};
