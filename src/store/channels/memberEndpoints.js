import {api} from '../common/api';
import {createListenerEndpoint} from '../common/listenerEndpoint';

export const FIRST_PAGE_SIZE = 30;

export const {
  getChannelMembers,
  getChannelMembership,
  getChannelInvitations,
  getSentJoinRequests,
  getJoinRequests,
  getChannelBans,
} = api.injectEndpoints({
  endpoints: build => ({
    getChannelMembers: build.query(
      createListenerEndpoint({
        subscribe: (argument, {repositories}, observer) =>
          repositories.channelMembers.subscribeToMembers(argument, observer),
        getCacheKey: ({channelId, maxCount}) =>
          maxCount === FIRST_PAGE_SIZE ? `channels/${channelId}/members` : null,
      }),
    ),
    getChannelMembership: build.query(
      createListenerEndpoint({
        subscribe: (channelId, {repositories}, observer) =>
          repositories.channelMembers.subscribeToMembership(
            channelId,
            observer,
          ),
        getCacheKey: channelId => `channels/${channelId}/membership`,
      }),
    ),
    getChannelInvitations: build.query(
      createListenerEndpoint({
        subscribe: (_, {repositories}, observer) =>
          repositories.channelMembers.subscribeToInvitations(observer),
        getCacheKey: () => 'channelInvitations',
      }),
    ),
    getSentJoinRequests: build.query(
      createListenerEndpoint({
        subscribe: (_, {repositories}, observer) =>
          repositories.channelMembers.subscribeToSentRequests(observer),
        getCacheKey: () => 'channelRequests',
      }),
    ),
    getJoinRequests: build.query(
      createListenerEndpoint({
        subscribe: (channelId, {repositories}, observer) =>
          repositories.channelMembers.subscribeToJoinRequests(
            channelId,
            observer,
          ),
      }),
    ),
    getChannelBans: build.query(
      createListenerEndpoint({
        subscribe: (argument, {repositories}, observer) =>
          repositories.channelMembers.subscribeToBans(argument, observer),
      }),
    ),
  }),
}).endpoints;
