import {getBackoffDelayMs} from '../../utils/backoff';
import {serializeError} from '../../utils/errors';
import {ignoreError, REQUEST_TIMEOUT_MS} from '../../utils/promises';
import {listenerFailureChanged, selectIsConnected} from './shellSlice';

const TIMEOUT_ERROR = serializeError({
  code: 'timeout',
  message: `No snapshot in ${REQUEST_TIMEOUT_MS} ms`,
});

const startListener = ({subscribe, cacheKey, lifecycle}) => {
  const {dispatch, extra, requestId, updateCachedData} = lifecycle;
  let unsubscribe = null;
  let unpinEntry = null;
  let timer = null;
  let cacheTimer = null;
  let failureCount = 0;
  let hasFailed = false;
  let activeObserver = null;

  const setFailed = nextHasFailed => {
    if (hasFailed !== nextHasFailed) {
      hasFailed = nextHasFailed;
      dispatch(listenerFailureChanged({key: requestId, hasFailed}));
    }
  };

  const handleValue = value => {
    clearTimeout(timer);
    failureCount = 0;
    setFailed(false);
    updateCachedData(() => ({value, error: null}));
    if (cacheKey) {
      // The value renders before it is serialized, and a burst is stored once.
      clearTimeout(cacheTimer);
      cacheTimer = setTimeout(() => extra.cache.writeEntry(cacheKey, value), 0);
    }
  };

  const storeError = error => {
    // Data that the user may no longer read leaves the screen and the cache.
    const isDenied = error.code === 'not-allowed';
    setFailed(!isDenied);
    updateCachedData(entry => {
      entry.error = error;
      if (isDenied) {
        entry.value = undefined;
      }
    });
    if (isDenied && cacheKey) {
      clearTimeout(cacheTimer);
      extra.cache.removeEntry(cacheKey);
    }
  };

  const handleError = error => {
    clearTimeout(timer);
    failureCount += 1;
    timer = setTimeout(restartSubscription, getBackoffDelayMs(failureCount));
    storeError(serializeError(error));
  };

  const restartSubscription = () => {
    unsubscribe?.();
    clearTimeout(timer);
    timer = setTimeout(() => storeError(TIMEOUT_ERROR), REQUEST_TIMEOUT_MS);
    // A source that decrypts can still emit after it is unsubscribed.
    const observer = {
      onValue: value => observer === activeObserver && handleValue(value),
      onError: error => observer === activeObserver && handleError(error),
    };
    activeObserver = observer;
    unsubscribe = subscribe(observer);
  };

  const restoreCachedValue = async () => {
    const value = await extra.cache.readEntry(cacheKey);
    updateCachedData(entry => {
      const isDenied = entry.error?.code === 'not-allowed';
      if (value !== null && entry.value === undefined && !isDenied) {
        entry.value = value;
      }
    });
  };

  if (cacheKey) {
    unpinEntry = extra.cache.pinEntry(cacheKey);
    restoreCachedValue();
  }
  restartSubscription();
  const unsubscribeFromRetries = extra.listenerRetries.subscribe(() => {
    if (failureCount > 0) {
      restartSubscription();
    }
  });

  return () => {
    activeObserver = null;
    unsubscribeFromRetries();
    unpinEntry?.();
    unsubscribe?.();
    clearTimeout(timer);
    setFailed(false);
  };
};

/**
 * Returns a query definition whose data, `{value, error}`, follows a listener.
 * value is undefined until it is known. The listener is shared by all users of
 * the same argument, and resubscribes after an error. With getCacheKey, the last
 * value is kept on the phone and shown until the server answers.
 */
export const createListenerEndpoint = ({
  subscribe,
  getCacheKey,
  ...options
}) => ({
  ...options,
  queryFn: () => ({data: {value: undefined, error: null}}),

  onCacheEntryAdded: async (argument, lifecycle) => {
    await lifecycle.cacheDataLoaded;
    const stopListener = startListener({
      subscribe: observer => subscribe(argument, lifecycle.extra, observer),
      cacheKey: getCacheKey?.(argument),
      lifecycle,
    });
    await lifecycle.cacheEntryRemoved;
    stopListener();
  },
});

/** Restarts a connection that does not answer, and each rejected listener. */
export const retryListeners =
  () =>
  (dispatch, getState, {listenerRetries, repositories}) => {
    if (!selectIsConnected(getState())) {
      repositories.network.restartStreams().catch(ignoreError);
    }
    listenerRetries.emit();
  };
