import {useMemo, useState} from 'react';
import {removeDuplicateIds} from '../../utils/collections';

/** Returns `{data, isLoading, error, retry}` of a request endpoint. */
export const useRequest = (endpoint, argument, options) => {
  const query = endpoint.useQuery(argument, {
    refetchOnReconnect: true,
    ...options,
  });
  return {
    data: query.currentData,
    isLoading: query.isFetching && query.currentData === undefined,
    error: query.isError ? query.error : null,
    retry: query.refetch,
  };
};

/** Like useRequest for a paged endpoint. data holds the items of all pages. */
export const usePagedList = (endpoint, argument, options) => {
  const query = endpoint.useInfiniteQuery(argument, {
    refetchOnReconnect: true,
    ...options,
  });
  const [isRefreshing, setIsRefreshing] = useState(false);
  const pages = query.currentData?.pages;
  const data = useMemo(
    () => pages && removeDuplicateIds(pages.flatMap(page => page.items)),
    [pages],
  );

  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  };

  const refreshList = async () => {
    setIsRefreshing(true);
    await query.refetch({refetchCachedPages: false});
    setIsRefreshing(false);
  };

  return {
    data,
    isLoading: query.isFetching && data === undefined,
    error: query.isError ? query.error : null,
    retry: query.isFetchNextPageError ? loadMore : refreshList,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore,
    isRefreshing,
    refresh: refreshList,
  };
};
