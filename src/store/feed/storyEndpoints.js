import {api} from '../common/api';
import {createListenerEndpoint} from '../common/listenerEndpoint';

export const {getStoryEntries, getStory} = api.injectEndpoints({
  endpoints: build => ({
    getStoryEntries: build.query(
      createListenerEndpoint({
        subscribe: (_, {repositories}, observer) =>
          repositories.stories.subscribeToStoryEntries(observer),
        getCacheKey: () => 'storyEntries',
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
