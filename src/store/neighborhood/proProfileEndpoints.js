import {api} from '../common/api';
import {createListenerEndpoint} from '../common/listenerEndpoint';
import {callOperation, createPagedEndpoint} from '../common/requestEndpoints';

const DIRECTORY_TAG = 'ProDirectory';

export const {getProProfile, getProProfiles} = api
  .enhanceEndpoints({addTagTypes: [DIRECTORY_TAG]})
  .injectEndpoints({
    endpoints: build => ({
      getProProfile: build.query(
        createListenerEndpoint({
          subscribe: (userId, {repositories}, observer) =>
            repositories.proProfiles.subscribeToProProfile(userId, observer),
        }),
      ),
      getProProfiles: build.infiniteQuery(
        createPagedEndpoint({
          fetchPage: (criteria, {repositories}, cursor) =>
            repositories.proProfiles.fetchProProfiles(criteria, cursor),
          getCacheKey: ({searchText, category}) =>
            searchText || category ? null : 'proProfiles',
          providesTags: [DIRECTORY_TAG],
        }),
      ),
    }),
  }).endpoints;

export const saveProProfile = values => async dispatch => {
  await dispatch(callOperation('saveProProfile', values));
  dispatch(api.util.invalidateTags([DIRECTORY_TAG]));
};
