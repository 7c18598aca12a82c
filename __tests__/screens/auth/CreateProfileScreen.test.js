import {fireEventAsync, screen} from '@testing-library/react-native';
import {DomainError} from '../../../functions/shared/errors';
import CreateProfileScreen from '../../../src/screens/auth/CreateProfileScreen';
import {renderScreen} from '../../support/renderScreen';
import {emitValue} from '../../support/testSession';

const pressContinue = () =>
  fireEventAsync.press(screen.getByRole('button', {name: 'Continue'}));

const fillForm = async ({handle = 'sam', callOperation}) => {
  await renderScreen(CreateProfileScreen, {
    repositories: {callOperation, users: {subscribeToUser: emitValue(null)}},
  });
  await fireEventAsync.changeText(screen.getByLabelText('Name'), ' Sam ');
  await fireEventAsync.changeText(screen.getByLabelText('Handle'), handle);
};

test('submits the normalized name and handle', async () => {
  const callOperation = jest.fn();
  await fillForm({handle: ' @Sam_R ', callOperation});

  await pressContinue();

  expect(callOperation).toHaveBeenCalledWith('createProfile', {
    displayName: 'Sam',
    handle: 'sam_r',
  });
});

test('shows the length rule for a short handle', async () => {
  await fillForm({handle: 'ab'});

  await pressContinue();

  expect(screen.getByText('Use 3 to 20 characters.')).toBeOnTheScreen();
});

test('offers a retry when the server is unreachable', async () => {
  const error = new DomainError('unavailable', 'No response');
  await fillForm({callOperation: () => Promise.reject(error)});

  await pressContinue();

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
