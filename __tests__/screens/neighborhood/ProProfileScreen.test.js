import {act, screen} from '@testing-library/react-native';
import ProProfileScreen from '../../../src/screens/neighborhood/ProProfileScreen';
import {areaChanged} from '../../../src/store/neighborhood/areaSlice';
import {renderScreen} from '../../support/renderScreen';
import {emitValue, TEST_USER} from '../../support/testSession';

const PROFILE = {
  userId: 'maya',
  headline: 'Licensed plumber',
  category: 'home',
  skills: [],
  lat: null,
};

test('hides the professional profile of a blocked person', async () => {
  await renderScreen(ProProfileScreen, {
    params: {userId: 'maya'},
    repositories: {
      blocks: {subscribeToBlocks: emitValue([{id: 'maya'}])},
      proProfiles: {subscribeToProProfile: emitValue(PROFILE)},
    },
  });

  expect(await screen.findByText('You blocked this person.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test.each([
  ['shows the distance of another person’s profile', 'maya', 1],
  ['omits the distance of the user’s own profile', TEST_USER.id, 0],
])('%s', async (_, userId, expectedCount) => {
  const profile = {...PROFILE, userId, lat: 47.65, lng: -122.33};
  const {store} = await renderScreen(ProProfileScreen, {
    params: {userId},
    repositories: {proProfiles: {subscribeToProProfile: emitValue(profile)}},
  });
  await screen.findByText(PROFILE.headline);

  await act(async () =>
    store.dispatch(areaChanged({manualCoordinates: {lat: 47.6, lng: -122.33}})),
  );

  expect(screen.queryAllByText(/km away$/)).toHaveLength(expectedCount);
});
