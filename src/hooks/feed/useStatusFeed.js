import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {
  getNewestTimelineEntry,
  getTimeline,
  markFeedSeen,
} from '../../store/feed/timelineEndpoints';
import {ignoreError} from '../../utils/promises';
import {useConnectivity} from '../common/useConnectivity';
import {useEffectEvent} from '../common/useEffectEvent';
import {useListener} from '../common/useListener';
import {useFeedSummary} from './useFeedSummary';
import {usePostList, useRefetchPostLists} from './usePostLists';

/**
 * Returns the timeline entry that the loaded pages of source lack, null if they
 * lack none, or undefined while that is unknown.
 */
const useMissingEntry = ({data: posts, hasMore}) => {
  const options = {skip: !posts};
  const newest = useListener(getNewestTimelineEntry, 'createdAt', options).data;
  // A fan-out job can deliver a post after newer ones.
  const lastDelivered = useListener(
    getNewestTimelineEntry,
    'deliveredAt',
    options,
  ).data;
  if (!posts || newest === undefined || lastDelivered === undefined) {
    return undefined;
  }
  const oldestTimeMs = (hasMore && posts.at(-1)?.createdAt) || 0;
  const isMissing = entry =>
    entry?.createdAt > oldestTimeMs && !posts.some(({id}) => id === entry.id);
  return [newest, lastDelivered].find(isMissing) ?? null;
};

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
  const missingEntry = useMissingEntry(source);
  const summary = useFeedSummary();

  const firstPostId = source.data?.[0]?.id;
  const isOwnPostMissing = missingEntry?.isOwn === true;
  const hasNewPosts = missingEntry?.isOwn === false;
  const arrivalTimeMs = missingEntry?.deliveredAt ?? missingEntry?.createdAt;
  const shouldReload =
    hasNewPosts && (!firstPostId || arrivalTimeMs <= summary?.countedAt);
  const hasSeenEveryPost =
    summary !== null && missingEntry === null && isFocused && isOnline;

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
    if (hasSeenEveryPost) {
      dispatch(markFeedSeen()).catch(ignoreError);
    }
  }, [dispatch, hasSeenEveryPost, firstPostId]);

  return {
    source,
    summary,
    hasNewPosts: hasNewPosts && summary !== null && !source.isRefreshing,
    showNewPosts,
  };
};
