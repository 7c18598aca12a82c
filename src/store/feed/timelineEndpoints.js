import {api} from '../common/api';
import {createListenerEndpoint} from '../common/listenerEndpoint';
import {createPostListEndpoint} from './postEndpoints';

export const {getTimeline, getNewestTimelineEntry} = api.injectEndpoints({
  endpoints: build => ({
    getTimeline: build.infiniteQuery(
      createPostListEndpoint({
        fetchPage: (_, {repositories}, cursor) =>
          repositories.timeline.fetchTimelinePage(cursor),
        getCacheKey: () => 'timeline',
      }),
    ),
    getNewestTimelineEntry: build.query(
      createListenerEndpoint({
        subscribe: (timeField, {repositories}, observer) =>
          repositories.timeline.subscribeToNewestEntry(timeField, observer),
      }),
    ),
  }),
}).endpoints;

/** Returns `{postCount, authorCount, latePostIds, feedSeenAt, countedAt}`. */
export const fetchFeedSummary =
  () =>
  async (dispatch, getState, {repositories}) => ({
    ...(await repositories.timeline.fetchFeedSummary()),
    countedAt: repositories.serverClock.now(),
  });

export const markFeedSeen =
  () =>
  (dispatch, getState, {repositories}) =>
    repositories.timeline.markFeedSeen();
