import {fireEventAsync, screen} from '@testing-library/react-native';
import {HOUR_MS} from '../../../functions/shared/time';
import {MEDIA_LOAD_TIMEOUT_MS} from '../../../src/components/feed/FullMedia';
import {PHOTO_STORY_DURATION_MS} from '../../../src/hooks/feed/useStoryTimer';
import StoryViewerScreen from '../../../src/screens/feed/StoryViewerScreen';
import {isOriginalMediaRendered, PHOTO} from '../../support/feedScreens';
import {advanceTime, pressButton} from '../../support/interactions';
import {renderScreen} from '../../support/renderScreen';
import {emitValue} from '../../support/testSession';

const STORY_IDS = ['first', 'second', 'third'];

beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  }),
);
afterEach(() => jest.useRealTimers());

const renderViewer = async (fieldsById = {}) => {
  const getStory = id => ({
    ...PHOTO,
    id,
    authorId: 'maya',
    mediaUrl: PHOTO.url,
    createdAt: Date.now(),
    expiresAt: Date.now() + HOUR_MS,
    ...fieldsById[id],
  });
  await renderScreen(StoryViewerScreen, {
    params: {storyIds: STORY_IDS, initialStoryId: 'first'},
    repositories: {
      stories: {
        subscribeToStoryEntries: emitValue(STORY_IDS.map(getStory)),
        subscribeToStory: emitValue(getStory),
      },
    },
  });
  await advanceTime(0);
};

const finishLoading = () =>
  fireEventAsync(screen.getByLabelText('Photo'), 'load');

test('does not advance while a photo is loading', async () => {
  await renderViewer();

  await advanceTime(PHOTO_STORY_DURATION_MS);

  expect(screen.getByLabelText('Story 1 of 3')).toBeOnTheScreen();
});

test('offers a retry when the media store does not answer', async () => {
  await renderViewer();

  await advanceTime(MEDIA_LOAD_TIMEOUT_MS);

  expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});

test('does not count the time of a hold', async () => {
  await renderViewer();
  await finishLoading();
  await advanceTime(PHOTO_STORY_DURATION_MS - 1000);
  await fireEventAsync(screen.getByLabelText('Next story'), 'longPress');
  await advanceTime(2000);
  expect(screen.getByLabelText('Story 1 of 3')).toBeOnTheScreen();

  await fireEventAsync(screen.getByLabelText('Next story'), 'pressOut');
  await advanceTime(1000);

  expect(screen.getByLabelText('Story 2 of 3')).toBeOnTheScreen();
});

test('skips sensitive stories without loading them', async () => {
  await renderViewer({first: {sensitive: true}, second: {sensitive: true}});

  await pressButton('Skip');

  expect(screen.getByLabelText('Story 2 of 3')).toBeOnTheScreen();
  expect(isOriginalMediaRendered()).toBe(false);
});

test('omits a story that has expired', async () => {
  await renderViewer({second: {expiresAt: Date.now() - 1}});

  expect(screen.getByLabelText('Story 1 of 2')).toBeOnTheScreen();
});
