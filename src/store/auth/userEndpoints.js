import {api} from '../common/api';
import {createListenerEndpoint} from '../common/listenerEndpoint';
import {selectListenerValue} from '../common/observers';
import {createRequestEndpoint} from '../common/requestEndpoints';
import {selectUserId} from '../common/shellSlice';

export const {getUser, searchUsers, getBlocks, getBlockerIds} =
  api.injectEndpoints({
    endpoints: build => ({
      getUser: build.query(
        createListenerEndpoint({
          subscribe: (userId, {repositories}, observer) =>
            repositories.users.subscribeToUser(userId, observer),
          getCacheKey: userId => `users/${userId}`,
        }),
      ),
      searchUsers: build.query(
        createRequestEndpoint({
          fetchValue: (searchText, {repositories}) =>
            repositories.users.searchUsers(searchText),
        }),
      ),
      getBlocks: build.query(
        createListenerEndpoint({
          subscribe: (_, {repositories}, observer) =>
            repositories.blocks.subscribeToBlocks(observer),
          getCacheKey: () => 'blocks',
        }),
      ),
      getBlockerIds: build.query(
        createListenerEndpoint({
          subscribe: (_, {repositories}, observer) =>
            repositories.blocks.subscribeToBlockerIds(observer),
          getCacheKey: () => 'blockerIds',
        }),
      ),
    }),
  }).endpoints;

/** The session holds this listener open while a user is signed in. */
export const selectCurrentUser = state =>
  selectListenerValue(state, getUser, selectUserId(state));
