import {act, fireEventAsync, screen} from '@testing-library/react-native';
import ProfileScreen from '../../../src/screens/profile/ProfileScreen';
import {jobsChanged} from '../../../src/store/common/outboxSlice';
import {countdownStarted} from '../../../src/store/sos/sosSlice';
import {renderScreen} from '../../support/renderScreen';

test.each([
  [
    'unsent items',
    jobsChanged([{id: 'a', type: 'sendClip', payload: {}}]),
    /1 item hasn’t been sent yet/,
  ],
  ['an active SOS', countdownStarted(), 'End your SOS first'],
])('warns about %s at sign-out', async (_, action, expectedText) => {
  const {store} = await renderScreen(ProfileScreen);
  await act(async () => store.dispatch(action));

  await fireEventAsync.press(screen.getByRole('button', {name: 'Sign out'}));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
