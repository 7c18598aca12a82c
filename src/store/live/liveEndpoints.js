import {api} from '../common/api';
import {createListenerEndpoint} from '../common/listenerEndpoint';
import {createRequestEndpoint} from '../common/requestEndpoints';

export const {
  getStream,
  getStreams,
  getPublicStreams,
  getNearbyStreams,
  getOwnStreams,
  getFollowedStreamIds,
  getStreamMessages,
} = api.injectEndpoints({
  endpoints: build => ({
    getStream: build.query(
      createListenerEndpoint({
        subscribe: (streamId, {repositories}, observer) =>
          repositories.liveStreams.subscribeToStream(streamId, observer),
        keepUnusedDataFor: 0,
      }),
    ),
    getStreams: build.query(
      createListenerEndpoint({
        subscribe: (streamIds, {repositories}, observer) =>
          repositories.liveStreams.subscribeToStreams(streamIds, observer),
      }),
    ),
    getPublicStreams: build.query(
      createListenerEndpoint({
        subscribe: (state, {repositories}, observer) =>
          repositories.liveStreams.subscribeToPublicStreams(state, observer),
        // A cached live stream has probably ended.
        getCacheKey: state => state === 'scheduled' && 'liveStreams/scheduled',
      }),
    ),
    getNearbyStreams: build.query(
      createListenerEndpoint({
        subscribe: (areaCells, {repositories}, observer) =>
          repositories.liveStreams.subscribeToNearbyStreams(
            areaCells,
            observer,
          ),
      }),
    ),
    getOwnStreams: build.query(
      createListenerEndpoint({
        subscribe: (_, {repositories}, observer) =>
          repositories.liveStreams.subscribeToOwnStreams(observer),
        getCacheKey: () => 'liveStreams/own',
      }),
    ),
    getFollowedStreamIds: build.query(
      createRequestEndpoint({
        fetchValue: (_, {repositories}) =>
          repositories.callOperation('listFollowedStreams'),
      }),
    ),
    getStreamMessages: build.query(
      createListenerEndpoint({
        subscribe: (streamId, {repositories}, observer) =>
          repositories.liveStreams.subscribeToMessages(streamId, observer),
        keepUnusedDataFor: 0,
      }),
    ),
  }),
}).endpoints;
