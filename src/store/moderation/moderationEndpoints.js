import {api} from '../common/api';
import {createListenerEndpoint} from '../common/listenerEndpoint';
import {createPagedEndpoint} from '../common/requestEndpoints';

export const {getOwnReports, getModerationCases} = api.injectEndpoints({
  endpoints: build => ({
    getOwnReports: build.query(
      createListenerEndpoint({
        subscribe: (_, {repositories}, observer) =>
          repositories.reports.subscribeToOwnReports(observer),
      }),
    ),
    getModerationCases: build.infiniteQuery(
      createPagedEndpoint({
        fetchPage: (_, {repositories}, cursor) =>
          repositories.callOperation('listModerationCases', {cursor}),
        keepUnusedDataFor: 0,
      }),
    ),
  }),
}).endpoints;
