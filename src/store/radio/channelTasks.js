import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {getJoinedChannels} from '../channels/channelEndpoints';
import {observeListener, observeState} from '../common/observers';
import {activityChanged} from './activitySlice';
import {queueArrivingClips} from './clipTasks';
import {selectRadioChannels} from './engineSelectors';
import {getChannelState, getClipsCacheKey} from './radioEndpoints';
import {channelLeft} from './radioSettingsSlice';

export const REVEAL_DELAY_MS = 150;

/** Follows the floor, presence and new clips of every joined channel. */
export const followJoinedChannels = (store, extra) => {
  const stopFunctionsByChannelId = new Map();

  const startFollowing = channelId =>
    stopFunctionsByChannelId.set(channelId, [
      store.dispatch(getChannelState.initiate(channelId)).unsubscribe,
      queueArrivingClips(store, extra, channelId),
    ]);

  const stopFollowing = channelId => {
    const stopFunctions = stopFunctionsByChannelId.get(channelId);
    stopFunctionsByChannelId.delete(channelId);
    stopFunctions.forEach(stopListener => stopListener());
  };

  const forgetChannel = channelId => {
    stopFollowing(channelId);
    store.dispatch(channelLeft(channelId));
    extra.cache.removeEntry(getClipsCacheKey(channelId));
  };

  const handleChannels = channels => {
    const joinedIds = channels.map(({id}) => id);
    const followedIds = [...stopFunctionsByChannelId.keys()];
    followedIds.filter(id => !joinedIds.includes(id)).forEach(forgetChannel);
    joinedIds.filter(id => !followedIds.includes(id)).forEach(startFollowing);
  };

  const stopObserving = observeListener(
    store,
    getJoinedChannels,
    undefined,
    handleChannels,
  );
  return () => {
    stopObserving();
    [...stopFunctionsByChannelId.keys()].forEach(stopFollowing);
  };
};

const selectTransmissionIds = createSelector([selectRadioChannels], channels =>
  channels.flatMap(({floor}) => floor?.transmissionId ?? []),
);

/**
 * Shows a new floor holder after a short delay, unless their audio comes first.
 * The floor tends to arrive just before the announcement: rendering it at once
 * would delay the audio, and briefly tell a live listener to wait for a clip.
 */
export const revealFloorHolders = store => {
  let timer = null;
  const revealHolders = () => {
    timer = null;
    const revealedTransmissionIds = selectTransmissionIds(store.getState());
    store.dispatch(activityChanged({revealedTransmissionIds}));
  };
  const scheduleReveal = transmissionIds => {
    if (transmissionIds.length > 0) {
      timer ??= setTimeout(revealHolders, REVEAL_DELAY_MS);
    }
  };
  const stopObserving = observeState(
    store,
    selectTransmissionIds,
    scheduleReveal,
    shallowEqual,
  );
  return () => {
    stopObserving();
    clearTimeout(timer);
  };
};
