import {fireEventAsync, screen} from '@testing-library/react-native';
import {DomainError} from '../../../functions/shared/errors';
import CreateChannelScreen from '../../../src/screens/channels/CreateChannelScreen';
import {mockOperation, pressControl} from '../../support/operations';
import {renderScreen} from '../../support/renderScreen';

/** Returns the mock of the operation createChannel. */
const enterName = async deviceState => {
  const {operation, callOperation} = mockOperation('createChannel');
  await renderScreen(CreateChannelScreen, {
    deviceState,
    repositories: {callOperation},
  });
  await fireEventAsync.changeText(
    screen.getByLabelText('Channel name'),
    'Crew',
  );
  return operation;
};

test('requires an organization for a workplace channel', async () => {
  await enterName();
  await pressControl(/^Workplace/, 'radio');

  await pressControl('Create channel');

  expect(await screen.findByText(/^Enter the organization/)).toBeOnTheScreen();
});

test('keeps the name after an attempt while offline', async () => {
  await enterName({isOnline: false});

  await pressControl('Create channel');

  await screen.findByRole('button', {name: 'Retry'});
  expect(screen.getByLabelText('Channel name')).toHaveDisplayValue('Crew');
});

test('retries a timed-out creation with the same request id', async () => {
  const createChannel = await enterName();
  createChannel.mockRejectedValue(new DomainError('timeout', 'No response'));
  await pressControl('Create channel');

  await pressControl('Retry');

  const [[{requestId}], [secondInput]] = createChannel.mock.calls;
  expect(secondInput).toMatchObject({name: 'Crew', requestId});
});

test('submits an edit after a timeout under the same request id', async () => {
  const createChannel = await enterName();
  createChannel.mockRejectedValue(new DomainError('timeout', 'No response'));
  await pressControl('Create channel');
  await pressControl(/^Public/, 'radio');
  const editedAtMs = Date.now();

  await pressControl('Create channel');

  const [[{requestId}], [secondInput]] = createChannel.mock.calls;
  expect(secondInput).toMatchObject({type: 'public', requestId});
  expect(secondInput.submittedAtMs).toBeGreaterThanOrEqual(editedAtMs);
});

test('sends one request for a double tap', async () => {
  const createChannel = await enterName();
  createChannel.mockReturnValue(new Promise(() => {}));

  await pressControl('Create channel');
  await pressControl('Create channel');

  expect(createChannel).toHaveBeenCalledTimes(1);
});
