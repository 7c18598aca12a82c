import {fireEventAsync, screen} from '@testing-library/react-native';
import {DomainError} from '../../../functions/shared/errors';
import CommunityEditorScreen from '../../../src/screens/communities/CommunityEditorScreen';
import {mockOperation, pressControl} from '../../support/operations';
import {renderScreen} from '../../support/renderScreen';
import {emitValue, TEST_USER} from '../../support/testSession';

/** Returns the mock of the operation createCommunity, which times out. */
const submitName = async name => {
  const {operation, callOperation} = mockOperation('createCommunity');
  operation.mockRejectedValue(new DomainError('timeout', 'No response'));
  await renderScreen(CommunityEditorScreen, {
    repositories: {
      callOperation: async (operationName, input) =>
        operationName === 'acceptCommunityRules'
          ? null
          : callOperation(operationName, input),
    },
  });
  await fireEventAsync.changeText(screen.getByLabelText('Name'), name);
  await pressControl('Create community');
  return operation;
};

test('shows the error of a blank name beside its field', async () => {
  await submitName('  ');

  expect(screen.getByText('Give the community a name.')).toBeOnTheScreen();
});

test('creates nothing and keeps the name when the rules are declined', async () => {
  const createCommunity = await submitName('Hikers');

  await pressControl('Not now');

  expect(createCommunity).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hikers');
});

test('retries a failed creation with the same id', async () => {
  const createCommunity = await submitName('Hikers');
  await pressControl('Agree and continue');

  await pressControl('Retry');

  const [firstCall, secondCall] = createCommunity.mock.calls;
  expect(secondCall).toEqual(firstCall);
});

test('saves an edit under the id of the community', async () => {
  const {operation, callOperation} = mockOperation('updateCommunity');
  await renderScreen(CommunityEditorScreen, {
    params: {community: {id: 'bees', name: 'Bees', description: 'Hives'}},
    repositories: {
      callOperation,
      users: {subscribeToUser: emitValue({...TEST_USER, rulesAcceptedAt: 1})},
    },
  });
  await fireEventAsync.changeText(screen.getByLabelText('Name'), 'Beekeepers');

  await pressControl('Save');

  expect(operation).toHaveBeenCalledWith({
    communityId: 'bees',
    name: 'Beekeepers',
    description: 'Hives',
  });
});
