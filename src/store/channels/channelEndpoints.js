import {api} from '../common/api';
import {createListenerEndpoint} from '../common/listenerEndpoint';
import {createRequestEndpoint} from '../common/requestEndpoints';

export const {getJoinedChannels, searchChannels} = api.injectEndpoints({
  endpoints: build => ({
    getJoinedChannels: build.query(
      createListenerEndpoint({
        subscribe: (_, {repositories}, observer) =>
          repositories.channels.subscribeToJoinedChannels(observer),
        getCacheKey: () => 'channels',
      }),
    ),
    searchChannels: build.query(
      createRequestEndpoint({
        fetchValue: (searchText, {repositories}) =>
          repositories.channels.searchChannels(searchText),
      }),
    ),
  }),
}).endpoints;

const NO_CHANNELS = [];
const selectJoinedChannelsEntry = getJoinedChannels.select();

/** Returns the channels in join order. The session holds the listener open. */
export const selectJoinedChannels = state =>
  selectJoinedChannelsEntry(state).data?.value ?? NO_CHANNELS;

export const selectChannel = (state, channelId) =>
  selectJoinedChannels(state).find(({id}) => id === channelId);
