import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {selectJoinedChannels} from '../channels/channelEndpoints';
import {api} from '../common/api';
import {selectIsOnline, selectNetworkChangeCount} from '../common/shellSlice';
import {selectBlockedUserIds} from '../moderation/blockSelectors';
import {
  selectActiveChannel,
  selectChannelAudio,
  selectChannelState,
  selectIsAudible,
  selectIsChannelStateLoading,
  selectIsPaused,
} from './radioSelectors';
import {selectRadioSettings} from './radioSettingsSlice';

const haveSameSources = (a, b) =>
  a[api.reducerPath].queries === b[api.reducerPath].queries &&
  selectRadioSettings(a) === selectRadioSettings(b) &&
  selectIsOnline(a) === selectIsOnline(b);

const areChannelsEqual = (a, b) =>
  a.length === b.length &&
  a.every((channel, index) => shallowEqual(channel, b[index]));

/**
 * Returns the joined channels with their floor, presence and audio settings. The
 * radio's observers run after every action, and share this one pass.
 */
export const selectRadioChannels = lruMemoize(
  state =>
    selectJoinedChannels(state).map(({id, type, videoEnabled}) => ({
      id,
      type,
      videoEnabled,
      isAudible: selectIsAudible(state, id),
      isLoading: selectIsChannelStateLoading(state, id),
      volume: selectChannelAudio(state, id).volume,
      ...selectChannelState(state, id),
    })),
  {equalityCheck: haveSameSources, resultEqualityCheck: areChannelsEqual},
);

const selectChannelsByPriority = createSelector(
  [selectRadioChannels, state => selectActiveChannel(state)?.id],
  (channels, activeChannelId) => [
    ...channels.filter(({id}) => id === activeChannelId),
    ...channels.filter(({id}) => id !== activeChannelId),
  ],
);

/** Returns the argument of the engine's setInputs. Compare it with shallowEqual. */
export const selectEngineInputs = state => ({
  channels: selectChannelsByPriority(state),
  blockedUserIds: selectBlockedUserIds(state),
  isOnline: selectIsOnline(state),
  networkChangeCount: selectNetworkChangeCount(state),
  isPaused: selectIsPaused(state),
  playbackRate: selectRadioSettings(state).playbackRate,
});
