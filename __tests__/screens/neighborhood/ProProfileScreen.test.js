import {screen} from '@testing-library/react-native';
import ProProfileScreen from '../../../src/screens/neighborhood/ProProfileScreen';
import {renderScreen} from '../../support/renderScreen';
import {emitValue} from '../../support/testSession';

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
