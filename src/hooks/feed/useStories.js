import {useEffect, useMemo} from 'react';
import {useDispatch} from 'react-redux';
import {
  getStory,
  getStoryEntries,
  markStorySeen,
} from '../../store/feed/storyEndpoints';
import {ignoreError} from '../../utils/promises';
import {useListener} from '../common/useListener';
import {useServerTime} from '../common/useServerTime';
import {useIsHidden} from '../moderation/useIsHidden';

/** Returns the timeline entries of the stories that can be viewed, newest first. */
export const useStoryEntries = () => {
  const {data: entries} = useListener(getStoryEntries);
  const isHidden = useIsHidden();
  const nowMs = useServerTime();
  return useMemo(
    () =>
      (entries ?? []).filter(
        ({id, authorId, expiresAt}) =>
          expiresAt > nowMs &&
          !isHidden({targetType: 'story', targetId: id, authorId}),
      ),
    [entries, isHidden, nowMs],
  );
};

/** Returns the listener state of the story of entry, and marks it as seen. */
export const useViewedStory = ({id, isSeen}) => {
  const dispatch = useDispatch();
  const listener = useListener(getStory, id);
  const shouldMark = Boolean(listener.data) && !isSeen;

  useEffect(() => {
    if (shouldMark) {
      dispatch(markStorySeen(id)).catch(ignoreError);
    }
  }, [dispatch, id, shouldMark]);

  return listener;
};
