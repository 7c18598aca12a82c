import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {observeState} from '../common/observers';
import {selectIsForeground, selectIsOnline} from '../common/shellSlice';
import {selectRadioChannels} from './engineSelectors';

/**
 * Returns null while offline, and until the floors are known: a phone cannot
 * play live audio before that.
 */
const selectPresenceChannelIds = createSelector(
  [selectRadioChannels, selectIsOnline],
  (channels, isOnline) => {
    const audibleChannels = channels.filter(({isAudible}) => isAudible);
    return isOnline && !audibleChannels.some(({isLoading}) => isLoading)
      ? audibleChannels.map(({id}) => id)
      : null;
  },
);

/** A user is online in the channels that they can hear. */
export const reportPresence = (store, {presence}) => {
  const registerChannels = channelIds =>
    channelIds ? presence.registerChannels(channelIds) : presence.stopReports();

  const stopObservingChannels = observeState(
    store,
    selectPresenceChannelIds,
    registerChannels,
    shallowEqual,
  );
  // The presence of a suspended app has lapsed by the time that it resumes.
  const stopObservingForeground = observeState(
    store,
    selectIsForeground,
    (_, wasForeground) =>
      wasForeground === false &&
      registerChannels(selectPresenceChannelIds(store.getState())),
  );
  return () => {
    stopObservingChannels();
    stopObservingForeground();
    presence.stopReports();
  };
};

export const clearPresence = async ({presence}) => {
  await presence.registerChannels([]);
  presence.stopReports();
};
