import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {ROUTES} from '../../../src/navigation/routes';
import NeighborhoodScreen from '../../../src/screens/neighborhood/NeighborhoodScreen';
import {foregroundChanged} from '../../../src/store/common/shellSlice';
import {
  areaChanged,
  selectArea,
} from '../../../src/store/neighborhood/areaSlice';
import {createPostFixture} from '../../support/feedScreens';
import {movePoint} from '../../support/geo';
import {renderScreen} from '../../support/renderScreen';
import {emitValue} from '../../support/testSession';

const POSITION = {lat: 48.2, lng: 16.37};

const MapView = jest.fn(() => null);

const renderPosts = async (blockerIds = []) => {
  const items = [2, 3, 7].map(distanceKm =>
    createPostFixture({
      ...movePoint(POSITION, distanceKm, 0),
      id: `post-${distanceKm}`,
      authorId: `author-${distanceKm}`,
      text: `Post at ${distanceKm}`,
    }),
  );
  const fetchNearbyPosts = jest.fn(async () => ({items, nextCursor: null}));
  const session = await renderScreen(NeighborhoodScreen, {
    deviceState: {position: POSITION},
    services: {views: {MapView}},
    repositories: {
      blocks: {subscribeToBlockerIds: emitValue(blockerIds)},
      nearbyPosts: {fetchNearbyPosts},
    },
  });
  await screen.findByText('Post at 2');
  return {...session, fetchNearbyPosts};
};

const reopenAppAfterMove = async ({store, device}, distanceKm) => {
  await act(async () => {
    store.dispatch(foregroundChanged(false));
    device.setState({position: movePoint(POSITION, distanceKm, 0)});
  });
  await act(async () => store.dispatch(foregroundChanged(true)));
};

test('states that posts are not official emergency information', async () => {
  await renderPosts();

  expect(
    screen.getByText('Posts are not official emergency information.'),
  ).toBeOnTheScreen();
});

test('omits the distant posts of a page that was cached for another center', async () => {
  await renderPosts();

  expect(screen.queryByText('Post at 7')).toBeNull();
});

test('omits the post of an author who has blocked the user', async () => {
  await renderPosts(['author-3']);

  expect(screen.queryByText('Post at 3')).toBeNull();
});

test('omits the pin of an author who has blocked the user', async () => {
  await renderPosts(['author-3']);

  await fireEventAsync.press(screen.getByLabelText('Show map'));

  const [{pins}] = MapView.mock.lastCall;
  expect(pins.map(({id}) => id)).toEqual(['post-2']);
});

test.each([
  [0.1, 1],
  [1, 2],
])(
  'after a move of %d km the posts have been fetched %i times',
  async (distanceKm, expectedCount) => {
    const session = await renderPosts();

    await reopenAppAfterMove(session, distanceKm);

    expect(session.fetchNearbyPosts).toHaveBeenCalledTimes(expectedCount);
  },
);

test('does not read the phone’s position once an area is chosen', async () => {
  const session = await renderPosts();
  const {store} = session;
  await act(async () =>
    store.dispatch(areaChanged({manualCoordinates: POSITION})),
  );

  await reopenAppAfterMove(session, 3);

  expect(selectArea(store.getState()).deviceCoordinates).toEqual(POSITION);
});

test('opens a post from its pin on the map', async () => {
  const {navigations} = await renderPosts();
  await fireEventAsync.press(screen.getByLabelText('Show map'));
  const [{pins, onPinPress}] = MapView.mock.lastCall;

  await act(async () => onPinPress(pins[0].id));

  expect(navigations).toEqual([
    {name: ROUTES.POST, params: {postId: 'post-2'}},
  ]);
});

test('asks for an area when the location provider hangs', async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  await renderScreen(NeighborhoodScreen, {deviceState: {position: null}});

  await act(() => jest.advanceTimersByTimeAsync(10000));

  expect(screen.getByText('Set area on the map')).toBeOnTheScreen();
});
