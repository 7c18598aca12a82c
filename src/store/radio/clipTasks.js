import {MINUTE_MS} from '../../../functions/shared/time';
import {ignoreError} from '../../utils/promises';
import {
  selectChannel,
  selectJoinedChannels,
} from '../channels/channelEndpoints';
import {observeListener} from '../common/observers';
import {selectIsOnline} from '../common/shellSlice';
import {selectHeardThroughMs, selectUnreadClips} from './clipSelectors';
import {selectHeardIds} from './heardSlice';
import {getNewClips} from './radioEndpoints';
import {selectIsAudible} from './radioSelectors';

// An older clip was missed while away. It waits for the user to catch up.
export const MAX_AUTOMATIC_CLIP_AGE_MS = MINUTE_MS;
export const CURSOR_INTERVAL_MS = 2 * MINUTE_MS;

/** Queues each unheard clip of channelId once, when it arrives. */
export const queueArrivingClips = (store, {radio, repositories}, channelId) => {
  let knownIds = new Set();
  return observeListener(store, getNewClips, channelId, clips => {
    const previousIds = knownIds;
    knownIds = new Set(clips.map(({id}) => id));
    if (selectIsAudible(store.getState(), channelId)) {
      const nowMs = repositories.serverClock.now();
      selectUnreadClips(store.getState(), channelId)
        .filter(
          ({id, createdAt}) =>
            !previousIds.has(id) &&
            Math.abs(nowMs - createdAt) < MAX_AUTOMATIC_CLIP_AGE_MS,
        )
        .forEach(radio.queue.enqueueClip);
    }
  });
};

const isObsolete = (state, {clip: {id, channelId}, isRequested}) =>
  !selectChannel(state, channelId) ||
  (!isRequested &&
    (!selectIsAudible(state, channelId) ||
      selectHeardIds(state, channelId).includes(id)));

/** Drops queued clips after a removal, a mute, or hearing them live. */
export const dropObsoleteClips = (store, {radio}) =>
  store.subscribe(() =>
    radio.queue.removeEntries(entry => isObsolete(store.getState(), entry)),
  );

/**
 * Returns saveCursors(state), which writes the cursors that have moved. They can
 * lag, because this phone also remembers the ids that it has heard.
 */
export const createCursorSaver = ({repositories}) => {
  const savedCursorsByChannelId = new Map();

  const saveCursor = async (channelId, cursorMs) => {
    if (cursorMs && cursorMs !== savedCursorsByChannelId.get(channelId)) {
      await repositories.clips.writeCursor(channelId, cursorMs);
      savedCursorsByChannelId.set(channelId, cursorMs);
    }
  };

  return async state =>
    selectIsOnline(state) &&
    Promise.all(
      selectJoinedChannels(state).map(({id}) =>
        saveCursor(id, selectHeardThroughMs(state, id)).catch(ignoreError),
      ),
    );
};

export const saveCursorsPeriodically = (store, {saveClipCursors}) => {
  const timer = setInterval(
    () => saveClipCursors(store.getState()),
    CURSOR_INTERVAL_MS,
  );
  return () => clearInterval(timer);
};
