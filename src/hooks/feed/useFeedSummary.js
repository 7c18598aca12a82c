import {useNavigationState, useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  selectIsForeground,
  selectIsOnline,
} from '../../store/common/shellSlice';
import {fetchFeedSummary} from '../../store/feed/timelineEndpoints';
import {getBackoffDelayMs} from '../../utils/backoff';

/** A visit includes the screens that are opened above the Feed tab. */
const useIsVisiting = () => {
  const {key} = useRoute();
  const isTabSelected = useNavigationState(
    ({routes, index}) => routes[index].key === key,
  );
  return useSelector(selectIsForeground) && isTabSelected;
};

/** Returns the summary of the current visit, which is fetched once, or null. */
export const useFeedSummary = () => {
  const dispatch = useDispatch();
  const isVisiting = useIsVisiting();
  const isOnline = useSelector(selectIsOnline);
  const [summary, setSummary] = useState(null);
  const [failureCount, setFailureCount] = useState(0);
  if (summary && !isVisiting) {
    setSummary(null);
    setFailureCount(0);
  }
  const shouldFetch = isVisiting && isOnline && !summary;

  useEffect(() => {
    if (!shouldFetch) {
      return undefined;
    }
    const timer = setTimeout(
      () =>
        dispatch(fetchFeedSummary()).then(
          result => setSummary(previousSummary => previousSummary ?? result),
          () => setFailureCount(count => count + 1),
        ),
      failureCount && getBackoffDelayMs(failureCount),
    );
    return () => clearTimeout(timer);
  }, [dispatch, failureCount, shouldFetch]);

  return summary;
};
