import {shallowEqual} from 'react-redux';
import {selectJoinedChannels} from '../channels/channelEndpoints';
import {observeState} from '../common/observers';
import {selectIsForeground, selectIsOnline} from '../common/shellSlice';
import {selectIsAudible, selectIsChannelStateLoading} from './radioSelectors';

/**
 * Returns null while offline, and until the floors are known: a phone cannot
 * play live audio before that.
 */
const selectPresenceChannelIds = state => {
  const channelIds = selectJoinedChannels(state)
    .map(({id}) => id)
    .filter(id => selectIsAudible(state, id));
  const isLoading = channelIds.some(id =>
    selectIsChannelStateLoading(state, id),
  );
  return selectIsOnline(state) && !isLoading ? channelIds : null;
};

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
