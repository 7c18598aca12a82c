import {fireEventAsync, screen} from '@testing-library/react-native';
import {DomainError} from '../../../functions/shared/errors';
import CommunityEditorScreen from '../../../src/screens/communities/CommunityEditorScreen';
import {renderScreen} from '../../support/renderScreen';

const pressButton = async name =>
  fireEventAsync.press(await screen.findByRole('button', {name}));

/** Returns the mock of the operation createCommunity, which times out. */
const submitName = async name => {
  const createCommunity = jest
    .fn()
    .mockRejectedValue(new DomainError('timeout', 'No response'));
  await renderScreen(CommunityEditorScreen, {
    repositories: {
      callOperation: async (operationName, input) =>
        operationName === 'createCommunity' ? createCommunity(input) : null,
    },
  });
  await fireEventAsync.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Create community');
  return createCommunity;
};

test('shows the error of a blank name beside its field', async () => {
  await submitName('  ');

  expect(screen.getByText('Give the community a name.')).toBeOnTheScreen();
});

test('creates nothing and keeps the name when the rules are declined', async () => {
  const createCommunity = await submitName('Hikers');

  await pressButton('Not now');

  expect(createCommunity).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hikers');
});

test('retries a failed creation with the same id', async () => {
  const createCommunity = await submitName('Hikers');
  await pressButton('Agree and continue');

  await pressButton('Retry');

  const [firstCall, secondCall] = createCommunity.mock.calls;
  expect(secondCall).toEqual(firstCall);
});
