import {fireEventAsync, screen} from '@testing-library/react-native';
import {DomainError} from '../../../functions/shared/errors';
import ChannelsHeaderActions from '../../../src/components/channels/ChannelsHeaderActions';
import ChannelsScreen from '../../../src/screens/channels/ChannelsScreen';
import {renderScreen} from '../../support/renderScreen';
import {emitError, emitValue} from '../../support/testSession';

const CHANNEL = {id: 'riders', name: 'Riders', type: 'public', memberCount: 3};

const ChannelsTab = () => (
  <>
    <ChannelsHeaderActions />
    <ChannelsScreen />
  </>
);

const renderTab = ({channels, callOperation, services} = {}) =>
  renderScreen(ChannelsTab, {
    services,
    repositories: {
      callOperation,
      channels: {subscribeToJoinedChannels: emitValue([CHANNEL]), ...channels},
    },
  });

const pressControl = async (role, name) =>
  fireEventAsync.press(await screen.findByRole(role, {name}));

test.each([
  ['Mute all', 'Muted'],
  ['Radio', 'Radio off'],
])('changes the tile when "%s" is switched', async (name, expected) => {
  await renderTab();

  await pressControl('switch', name);

  expect(
    await screen.findByRole('button', {name: /^Riders,/}),
  ).toHaveTextContent(expected, {exact: false});
});

test('reports a failing listener and offers a retry', async () => {
  await renderTab({
    channels: {subscribeToJoinedChannels: emitError('unavailable')},
  });

  expect(await screen.findByText('Connecting')).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', {name: 'Try again'}),
  ).toBeOnTheScreen();
});

test('offers Plus when a join exceeds the free plan', async () => {
  const error = new DomainError('channel-limit-reached', 'At the limit', {
    maxChannelCount: 10,
    canUpgrade: true,
  });
  await renderTab({
    channels: {searchChannels: async () => [{...CHANNEL, id: 'other'}]},
    callOperation: () => Promise.reject(error),
  });
  await fireEventAsync.changeText(
    screen.getByLabelText('Search public channels'),
    'riders',
  );

  await pressControl('button', 'Join Riders');

  expect(await screen.findByText(/allows 10 channels/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'See Plus'})).toBeOnTheScreen();
});

test('requests the notification permission only after its explanation', async () => {
  const permissions = {
    checkPermission: async name =>
      name === 'notifications' ? 'undetermined' : 'granted',
    requestPermission: jest.fn().mockResolvedValue('granted'),
  };
  await renderTab({services: {permissions}});
  expect(permissions.requestPermission).not.toHaveBeenCalled();

  await pressControl('button', 'Allow');

  expect(permissions.requestPermission).toHaveBeenCalledWith('notifications');
});
