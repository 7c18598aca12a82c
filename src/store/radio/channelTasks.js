import {getJoinedChannels} from '../channels/channelEndpoints';
import {observeListener} from '../common/observers';
import {queueArrivingClips} from './clipTasks';
import {getChannelState, getClipsCacheKey} from './radioEndpoints';
import {channelLeft} from './radioSettingsSlice';

/** Follows the floor, presence and new clips of every joined channel. */
export const followJoinedChannels = (store, extra) => {
  const stopFunctionsByChannelId = new Map();

  const startFollowing = channelId =>
    stopFunctionsByChannelId.set(channelId, [
      observeListener(store, getChannelState, channelId),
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
