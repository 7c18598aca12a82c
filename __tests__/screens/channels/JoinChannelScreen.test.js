import {fireEventAsync, screen} from '@testing-library/react-native';
import {DomainError} from '../../../functions/shared/errors';
import JoinChannelScreen from '../../../src/screens/channels/JoinChannelScreen';
import {renderScreen} from '../../support/renderScreen';
import {emitValue} from '../../support/testSession';

const CHANNEL = {id: 'crew', name: 'Crew', type: 'private', memberCount: 3};

const openLink = ({callOperation = async () => CHANNEL, joinedChannels = []}) =>
  renderScreen(JoinChannelScreen, {
    params: {code: 'k7m2qx9p'},
    repositories: {
      callOperation,
      channels: {subscribeToJoinedChannels: emitValue(joinedChannels)},
    },
  });

test.each([
  ['invite-code-unknown', /No channel has this code/],
  ['banned-from-channel', /banned you/],
  ['rate-limited', /Try again in 5 minutes/],
])('explains the refusal %s', async (code, expected) => {
  const error = new DomainError(code, code, {retryAfterMs: 300000});

  await openLink({callOperation: () => Promise.reject(error)});

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('asks before it joins through a link', async () => {
  const callOperation = jest.fn(async () => CHANNEL);

  await openLink({callOperation});

  await screen.findByText('Join channel');
  expect(callOperation).not.toHaveBeenCalledWith(
    'joinChannel',
    expect.anything(),
  );
});

test('offers to open a channel that the user has joined', async () => {
  await openLink({joinedChannels: [CHANNEL]});

  expect(await screen.findByText('Open channel')).toBeOnTheScreen();
});

test('withdraws the preview when the code is edited', async () => {
  await openLink({});
  await screen.findByText('Join channel');

  await fireEventAsync.changeText(screen.getByLabelText('Invite code'), 'K7M2');

  expect(screen.queryByText('Join channel')).toBeNull();
});
