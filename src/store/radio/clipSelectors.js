import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {SEND_CLIP_JOB_TYPE} from '../../outbox/handlers/sendClip';
import {selectJobs} from '../common/outboxSlice';
import {selectUserId} from '../common/shellSlice';
import {selectBlockedUserIds} from '../moderation/blockSelectors';
import {selectHeardIds} from './heardSlice';
import {getNewClips} from './radioEndpoints';

const NO_CLIPS = [];

const getNewClipsSelector = weakMapMemoize(id => getNewClips.select(id));

const selectNewClips = (state, channelId) =>
  getNewClipsSelector(channelId)(state).data?.value ?? NO_CLIPS;

/** Returns the clips of a channel that the user has not heard, oldest first. */
export const selectUnreadClips = createSelector(
  [selectNewClips, selectHeardIds, selectBlockedUserIds, selectUserId],
  (clips, heardIds, blockedUserIds, userId) =>
    clips
      .filter(
        ({id, speakerId}) =>
          speakerId !== userId &&
          !blockedUserIds.has(speakerId) &&
          !heardIds.includes(id),
      )
      .reverse(),
);

/** Returns the `createdAt` through which no clip is unread, or undefined. */
export const selectHeardThroughMs = (state, channelId) => {
  const [firstUnreadClip] = selectUnreadClips(state, channelId);
  return selectNewClips(state, channelId).find(
    ({createdAt}) => createdAt < (firstUnreadClip?.createdAt ?? Infinity),
  )?.createdAt;
};

/** Returns the outbox jobs of a channel's unsent clips, newest first. */
export const selectClipJobs = (state, channelId) =>
  selectJobs(state)
    .filter(
      ({type, payload}) =>
        type === SEND_CLIP_JOB_TYPE && payload.channelId === channelId,
    )
    .reverse();
