import {fireEventAsync, screen} from '@testing-library/react-native';
import LaunchScreen from '../../../src/screens/auth/LaunchScreen';
import {renderScreen} from '../../support/renderScreen';

const FailedLaunchScreen = () => <LaunchScreen error={{code: 'offline'}} />;

test('warns about unsent items before a sign-out', async () => {
  const signOut = jest.fn();
  await renderScreen(FailedLaunchScreen, {repositories: {auth: {signOut}}});

  await fireEventAsync.press(screen.getByRole('button', {name: 'Sign out'}));

  expect(await screen.findByText(/will be lost/)).toBeOnTheScreen();
  expect(signOut).not.toHaveBeenCalled();
});
