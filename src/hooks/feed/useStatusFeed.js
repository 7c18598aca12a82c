import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useDispatch} from 'react-redux';
import {
  getNewestTimelineEntry,
  getTimeline,
  markFeedSeen,
} from '../../store/feed/timelineEndpoints';
import {ignoreError} from '../../utils/promises';
import {useConnectivity} from '../common/useConnectivity';
import {useListener} from '../common/useListener';
import {useFeedSummary} from './useFeedSummary';
import {usePostList, useRefetchPostLists} from './usePostLists';

/**
 * Returns the timeline and the summary of the visit. A post that arrives during
 * the visit sets hasNewPosts instead of moving the list that listRef holds.
 */
export const useStatusFeed = listRef => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const {isOnline} = useConnectivity();
  const source = usePostList(getTimeline);
  const refetchPostLists = useRefetchPostLists();
  const {data: newestEntry} = useListener(getNewestTimelineEntry);
  const summary = useFeedSummary();

  const posts = source.data;
  const isOutdated =
    posts !== undefined && newestEntry?.createdAt > (posts[0]?.createdAt ?? 0);
  const isOwnPostMissing = isOutdated && newestEntry.isOwn;
  const hasNewPosts = isOutdated && !newestEntry.isOwn;
  const shouldReload =
    hasNewPosts &&
    (posts.length === 0 || newestEntry.createdAt <= summary?.countedAt);
  const hasSeenNewestPost =
    Boolean(summary && posts) && !isOutdated && isFocused && isOnline;

  const showNewPosts = () => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
    source.refresh();
  };
  const handleReload = useEffectEvent(showNewPosts);

  useEffect(() => {
    if (shouldReload) {
      handleReload();
    }
  }, [shouldReload]);

  useEffect(() => {
    if (isOwnPostMissing) {
      refetchPostLists();
    }
  }, [isOwnPostMissing, refetchPostLists]);

  useEffect(() => {
    if (hasSeenNewestPost) {
      dispatch(markFeedSeen()).catch(ignoreError);
    }
  }, [dispatch, hasSeenNewestPost, newestEntry?.id]);

  return {
    source,
    summary,
    hasNewPosts: hasNewPosts && summary !== null && !source.isRefreshing,
    showNewPosts,
  };
};
