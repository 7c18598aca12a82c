import {getFollowId} from '../../../functions/shared/people';
import {api} from '../common/api';
import {createListenerEndpoint} from '../common/listenerEndpoint';
import {createPagedEndpoint} from '../common/requestEndpoints';

export const {getIsFollowing, getUserCounts, getFollowList} =
  api.injectEndpoints({
    endpoints: build => ({
      getIsFollowing: build.query(
        createListenerEndpoint({
          subscribe: (follow, {repositories}, observer) =>
            repositories.follows.subscribeToFollow(follow, observer),
          getCacheKey: ({followerId, followeeId}) =>
            `follows/${getFollowId(followerId, followeeId)}`,
        }),
      ),
      getUserCounts: build.query(
        createListenerEndpoint({
          subscribe: (userId, {repositories}, observer) =>
            repositories.follows.subscribeToCounts(userId, observer),
          getCacheKey: userId => `userCounts/${userId}`,
        }),
      ),
      getFollowList: build.infiniteQuery(
        createPagedEndpoint({
          fetchPage: (list, {repositories}, cursor) =>
            repositories.follows.fetchFollowPage(list, cursor),
          getCacheKey: ({userId, kind}) => `${kind}/${userId}`,
          keepUnusedDataFor: 0,
        }),
      ),
    }),
  }).endpoints;
