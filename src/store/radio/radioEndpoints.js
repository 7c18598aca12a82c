import {api} from '../common/api';
import {createListenerEndpoint} from '../common/listenerEndpoint';

export const getClipsCacheKey = channelId => `channels/${channelId}/clips`;

export const {getChannelState, getClips, getNewClips} = api.injectEndpoints({
  endpoints: build => ({
    getChannelState: build.query(
      createListenerEndpoint({
        subscribe: (channelId, {repositories}, observer) =>
          repositories.radio.subscribeToChannelState(channelId, observer),
        keepUnusedDataFor: 0,
      }),
    ),
    getClips: build.query(
      createListenerEndpoint({
        subscribe: (channelId, {repositories}, observer) =>
          repositories.clips.subscribeToClips(channelId, observer),
        getCacheKey: getClipsCacheKey,
      }),
    ),
    getNewClips: build.query(
      createListenerEndpoint({
        subscribe: (channelId, {repositories}, observer) =>
          repositories.clips.subscribeToNewClips(channelId, observer),
        keepUnusedDataFor: 0,
      }),
    ),
  }),
}).endpoints;
