import {useState} from 'react';
import {FIRST_PAGE_SIZE} from '../../store/channels/memberEndpoints';
import {useListener} from '../common/useListener';

/**
 * Like useListener, for a list of channelId that loadMore extends up to
 * maxListedCount. A new limit reads the list again, so it doubles each time:
 * the total reads then stay proportional to the length.
 */
export const useGrowingListener = (
  endpoint,
  {channelId, maxListedCount, skip},
) => {
  const [loadedItems, setLoadedItems] = useState(undefined);
  const maxCount = loadedItems
    ? Math.min(2 * loadedItems.length, maxListedCount)
    : FIRST_PAGE_SIZE;
  const listener = useListener(endpoint, {channelId, maxCount}, {skip});
  const hasMore =
    listener.data?.length === maxCount && maxCount < maxListedCount;

  return {
    ...listener,
    data: listener.data ?? loadedItems,
    isLoading: listener.isLoading && !loadedItems,
    isLoadingMore: listener.isLoading && Boolean(loadedItems),
    loadMore: () => hasMore && setLoadedItems(listener.data),
  };
};
