import {screen} from '@testing-library/react-native';
import NeighborhoodScreen from '../../../src/screens/neighborhood/NeighborhoodScreen';
import {createPostFixture} from '../../support/feedScreens';
import {movePoint} from '../../support/geo';
import {renderScreen} from '../../support/renderScreen';

test('omits the distant posts of a page that was cached for another center', async () => {
  const position = {lat: 48.2, lng: 16.37};
  const items = [2, 7].map(distanceKm =>
    createPostFixture({
      ...movePoint(position, distanceKm, 0),
      id: `post-${distanceKm}`,
      text: `Post at ${distanceKm}`,
    }),
  );
  const fetchNearbyPosts = async () => ({items, nextCursor: null});

  await renderScreen(NeighborhoodScreen, {
    deviceState: {position},
    repositories: {nearbyPosts: {fetchNearbyPosts}},
  });

  expect(await screen.findByText('Post at 2')).toBeOnTheScreen();
  expect(screen.queryByText('Post at 7')).toBeNull();
});
