import {getGeohash5} from '../../../functions/shared/geo';
import {api} from '../common/api';
import {createPostListEndpoint} from '../feed/postEndpoints';

export const {getNearbyPosts} = api.injectEndpoints({
  endpoints: build => ({
    getNearbyPosts: build.infiniteQuery(
      createPostListEndpoint({
        fetchPage: (area, {repositories}, cursor) =>
          repositories.nearbyPosts.fetchNearbyPosts(area, cursor),
        getCacheKey: ({center, radiusKm}) =>
          `nearbyPosts/${getGeohash5(center)}/${radiusKm}`,
      }),
    ),
  }),
}).endpoints;
