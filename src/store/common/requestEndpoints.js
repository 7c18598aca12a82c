import {DomainError} from '../../../functions/shared/errors';
import {isTransientError, serializeError} from '../../utils/errors';
import {selectIsOnline} from './shellSlice';

export const assertOnline = state => {
  if (!selectIsOnline(state)) {
    throw new DomainError('offline', 'The device has no network connection');
  }
};

/** A thunk that runs a server operation, and fails at once when offline. */
export const callOperation =
  (name, input) =>
  async (dispatch, getState, {repositories}) => {
    assertOnline(getState());
    return repositories.callOperation(name, input);
  };

/** Returns a query definition for the one-time read fetchValue. */
export const createRequestEndpoint = ({fetchValue, ...options}) => ({
  ...options,
  queryFn: async (argument, {extra, getState}) => {
    try {
      assertOnline(getState());
      return {data: await fetchValue(argument, extra)};
    } catch (error) {
      return {error: serializeError(error)};
    }
  },
});

/**
 * Returns an infinite query definition. fetchPage(argument, extra, cursor)
 * resolves with `{items, nextCursor}`. With getCacheKey, the first page is kept
 * on the phone and returned when the server is unreachable.
 */
export const createPagedEndpoint = ({fetchPage, getCacheKey, ...options}) => ({
  ...options,
  infiniteQueryOptions: {
    initialPageParam: null,
    getNextPageParam: lastPage => lastPage.nextCursor,
  },
  queryFn: async ({queryArg, pageParam: cursor}, {extra, getState}) => {
    const cacheKey = cursor ? null : getCacheKey?.(queryArg);
    try {
      assertOnline(getState());
      const page = await fetchPage(queryArg, extra, cursor);
      if (cacheKey) {
        extra.cache.writeEntry(cacheKey, page);
      }
      return {data: page};
    } catch (error) {
      const cachedPage =
        cacheKey && isTransientError(error)
          ? await extra.cache.readEntry(cacheKey)
          : null;
      return cachedPage ? {data: cachedPage} : {error: serializeError(error)};
    }
  },
});
