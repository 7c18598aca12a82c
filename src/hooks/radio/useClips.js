import {useMemo} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {removeJob, retryJob} from '../../store/common/outboxSlice';
import {selectActivity} from '../../store/radio/activitySlice';
import {
  selectClipJobs,
  selectUnreadClips,
} from '../../store/radio/clipSelectors';
import {getClips} from '../../store/radio/radioEndpoints';
import {
  markClipsHeard,
  playClips,
  playUnreadClips,
  stopClips,
} from '../../store/radio/radioThunks';
import {useBlockedUserIds} from '../auth/useBlockedUserIds';
import {useAction} from '../common/useAction';
import {useListener} from '../common/useListener';

/**
 * Returns the listener state of a channel's clips, newest first. data begins
 * with an item `{id, job}` for each clip that is still in the outbox.
 */
export const useClips = channelId => {
  const blockedUserIds = useBlockedUserIds();
  const {data: clips, ...listener} = useListener(getClips, channelId);
  const jobs = useSelector(
    state => selectClipJobs(state, channelId),
    shallowEqual,
  );
  const data = useMemo(
    () =>
      clips && [
        ...jobs
          .filter(job => !clips.some(({id}) => id === job.id))
          .map(job => ({id: job.id, job})),
        ...clips.filter(({speakerId}) => !blockedUserIds.has(speakerId)),
      ],
    [blockedUserIds, clips, jobs],
  );
  return {...listener, data};
};

export const useClipPlayback = clip => {
  const dispatch = useDispatch();
  const [playClip] = useAction(() => playClips([clip]));
  const positionMs = useSelector(state => {
    const activity = selectActivity(state);
    return activity.playingClip?.id === clip.id ? activity.positionMs : null;
  });
  const isPlaying = positionMs !== null;
  return {
    isPlaying,
    progress: isPlaying
      ? Math.min(1, positionMs / Math.max(1, clip.durationMs))
      : 0,
    isUnread: useSelector(state =>
      selectUnreadClips(state, clip.channelId).some(({id}) => id === clip.id),
    ),
    togglePlayback: isPlaying
      ? () => dispatch(stopClips(clip.channelId))
      : playClip,
  };
};

/** Returns the function that plays the last clip, or null if there is none. */
export const useReplay = channelId => {
  const lastClip = useClips(channelId).data?.find(({job}) => !job);
  const [replayLastClip] = useAction(() => playClips([lastClip]));
  return lastClip ? replayLastClip : null;
};

export const useCatchUp = channelId => {
  const dispatch = useDispatch();
  const [startCatchUp] = useAction(() => playUnreadClips(channelId));
  return {
    unreadCount: useSelector(
      state => selectUnreadClips(state, channelId).length,
    ),
    isPlaying: useSelector(
      state => selectActivity(state).playingClip?.channelId === channelId,
    ),
    startCatchUp,
    stopPlayback: () => dispatch(stopClips(channelId)),
    markAllHeard: () => dispatch(markClipsHeard(channelId)),
  };
};

export const useClipJobActions = jobId => {
  const [retryClip] = useAction(() => retryJob(jobId));
  const [discardClip] = useAction(() => removeJob(jobId));
  return {retryClip, discardClip};
};
