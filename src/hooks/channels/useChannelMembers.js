import {useState} from 'react';
import {
  getChannelMembers,
  MEMBER_PAGE_SIZE,
} from '../../store/channels/memberEndpoints';
import {useListener} from '../common/useListener';

const MAX_LISTED_MEMBER_COUNT = 3000;

/** Returns the listener state of the members. loadMore extends it by a page. */
export const useChannelMembers = channelId => {
  const [loadedMembers, setLoadedMembers] = useState(undefined);
  const maxCount = (loadedMembers?.length ?? 0) + MEMBER_PAGE_SIZE;
  const listener = useListener(getChannelMembers, {channelId, maxCount});
  const hasMore =
    listener.data?.length === maxCount && maxCount < MAX_LISTED_MEMBER_COUNT;

  return {
    ...listener,
    data: listener.data ?? loadedMembers,
    isLoading: listener.isLoading && !loadedMembers,
    isLoadingMore: listener.isLoading && Boolean(loadedMembers),
    loadMore: () => hasMore && setLoadedMembers(listener.data),
  };
};
