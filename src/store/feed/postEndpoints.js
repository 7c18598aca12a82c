import {api} from '../common/api';
import {createListenerEndpoint} from '../common/listenerEndpoint';
import {callOperation, createPagedEndpoint} from '../common/requestEndpoints';

export const MAX_NEW_COMMENT_COUNT = 50;

const taggedApi = api.enhanceEndpoints({addTagTypes: ['Posts', 'Comments']});

/** Like createPagedEndpoint, for a list that refetchPostLists reloads. */
export const createPostListEndpoint = options =>
  createPagedEndpoint({...options, providesTags: ['Posts']});

export const refetchPostLists = () => api.util.invalidateTags(['Posts']);

/** Runs an operation that changes a post, then updates the cached lists. */
export const callPostOperation = (name, input) => async dispatch => {
  await dispatch(callOperation(name, input));
  dispatch(refetchPostLists());
};

export const refetchComments = postId =>
  api.util.invalidateTags([{type: 'Comments', id: postId}]);

export const {
  getPost,
  getPostLike,
  getUserPosts,
  getCommunityPosts,
  getComments,
  getNewComments,
} = taggedApi.injectEndpoints({
  endpoints: build => ({
    getPost: build.query(
      createListenerEndpoint({
        subscribe: (postId, {repositories}, observer) =>
          repositories.posts.subscribeToPost(postId, observer),
      }),
    ),
    getPostLike: build.query(
      createListenerEndpoint({
        subscribe: (postId, {repositories}, observer) =>
          repositories.posts.subscribeToLike(postId, observer),
      }),
    ),
    getUserPosts: build.infiniteQuery(
      createPostListEndpoint({
        fetchPage: (userId, {repositories}, cursor) =>
          repositories.posts.fetchUserPosts(userId, cursor),
        getCacheKey: userId => `userPosts/${userId}`,
      }),
    ),
    getCommunityPosts: build.infiniteQuery(
      createPostListEndpoint({
        fetchPage: (communityId, {repositories}, cursor) =>
          repositories.posts.fetchCommunityPosts(communityId, cursor),
        getCacheKey: communityId => `communityPosts/${communityId}`,
      }),
    ),
    getComments: build.infiniteQuery(
      createPagedEndpoint({
        fetchPage: (postId, {repositories}, cursor) =>
          repositories.posts.fetchComments(postId, cursor),
        providesTags: (data, error, id) => [{type: 'Comments', id}],
      }),
    ),
    getNewComments: build.query(
      createListenerEndpoint({
        subscribe: (range, {repositories}, observer) =>
          repositories.posts.subscribeToNewComments(
            {...range, maxCount: MAX_NEW_COMMENT_COUNT},
            observer,
          ),
        keepUnusedDataFor: 0,
      }),
    ),
  }),
}).endpoints;
