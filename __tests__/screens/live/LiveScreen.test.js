import {act, screen} from '@testing-library/react-native';
import {FOLLOWED_POLL_INTERVAL_MS} from '../../../src/hooks/live/useStreamList';
import LiveScreen from '../../../src/screens/live/LiveScreen';
import {renderScreen} from '../../support/renderScreen';
import {emitValue} from '../../support/testSession';

jest.useFakeTimers();

const STREAM = {
  id: 'stream',
  hostId: 'priya',
  title: 'Sound check',
  audience: 'followers',
  communityId: null,
  state: 'live',
  viewerIds: [],
};

const advanceTime = durationMs =>
  act(async () => jest.advanceTimersByTime(durationMs));

test('the open list adds a stream that a followed host starts', async () => {
  let followedIds = [];
  await renderScreen(LiveScreen, {
    repositories: {
      liveStreams: {
        subscribeToStreams: emitValue(ids => ids.map(() => STREAM)),
      },
      callOperation: async name =>
        name === 'listFollowedStreams' ? followedIds : new Promise(() => {}),
    },
  });
  await advanceTime(1000);

  followedIds = [STREAM.id];
  await advanceTime(FOLLOWED_POLL_INTERVAL_MS);

  expect(await screen.findByText(STREAM.title)).toBeOnTheScreen();
});
