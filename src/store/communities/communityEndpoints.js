import {api} from '../common/api';
import {createListenerEndpoint} from '../common/listenerEndpoint';
import {
  createPagedEndpoint,
  createRequestEndpoint,
} from '../common/requestEndpoints';

export const {
  getCommunity,
  getCommunityMemberships,
  getLargestCommunities,
  searchCommunities,
  getCommunityMembers,
  getCommunityBans,
} = api.injectEndpoints({
  endpoints: build => ({
    getCommunity: build.query(
      createListenerEndpoint({
        subscribe: (communityId, {repositories}, observer) =>
          repositories.communities.subscribeToCommunity(communityId, observer),
        getCacheKey: communityId => `communities/${communityId}`,
      }),
    ),
    getCommunityMemberships: build.query(
      createListenerEndpoint({
        subscribe: (_, {repositories}, observer) =>
          repositories.communities.subscribeToMemberships(observer),
        getCacheKey: () => 'communityMemberships',
      }),
    ),
    getLargestCommunities: build.infiniteQuery(
      createPagedEndpoint({
        fetchPage: (_, {repositories}, cursor) =>
          repositories.communities.fetchLargestCommunities(cursor),
        getCacheKey: () => 'largestCommunities',
      }),
    ),
    searchCommunities: build.query(
      createRequestEndpoint({
        fetchValue: (searchText, {repositories}) =>
          repositories.communities.searchCommunities(searchText),
      }),
    ),
    getCommunityMembers: build.infiniteQuery(
      createPagedEndpoint({
        fetchPage: (communityId, {repositories}, cursor) =>
          repositories.communities.fetchMemberPage(communityId, cursor),
        keepUnusedDataFor: 0,
      }),
    ),
    getCommunityBans: build.infiniteQuery(
      createPagedEndpoint({
        fetchPage: (communityId, {repositories}, cursor) =>
          repositories.communities.fetchBanPage(communityId, cursor),
        keepUnusedDataFor: 0,
      }),
    ),
  }),
}).endpoints;
