import {api} from '../common/api';
import {createListenerEndpoint} from '../common/listenerEndpoint';
import {STORY_ENTRIES_CACHE_KEY, subscribeToStoryEntries} from './storyEntries';

export const {getStoryEntries, getStory} = api.injectEndpoints({
  endpoints: build => ({
    getStoryEntries: build.query(
      createListenerEndpoint({
        subscribe: (_, extra, observer) =>
          subscribeToStoryEntries(extra, observer),
        getCacheKey: () => STORY_ENTRIES_CACHE_KEY,
      }),
    ),
    getStory: build.query(
      createListenerEndpoint({
        subscribe: (storyId, {repositories}, observer) =>
          repositories.stories.subscribeToStory(storyId, observer),
      }),
    ),
  }),
}).endpoints;

export const markStorySeen =
  storyId =>
  (dispatch, getState, {repositories}) =>
    repositories.stories.markStorySeen(storyId);
