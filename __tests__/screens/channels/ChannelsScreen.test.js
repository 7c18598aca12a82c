import {fireEventAsync, screen} from '@testing-library/react-native';
import {DomainError} from '../../../functions/shared/errors';
import ChannelsHeaderActions from '../../../src/components/channels/ChannelsHeaderActions';
import ChannelsScreen from '../../../src/screens/channels/ChannelsScreen';
import {pressControl} from '../../support/operations';
import {renderScreen} from '../../support/renderScreen';
import {emitError, emitValue} from '../../support/testSession';

const CHANNEL = {id: 'riders', name: 'Riders', type: 'public', memberCount: 3};

const ChannelsTab = () => (
  <>
    <ChannelsHeaderActions />
    <ChannelsScreen />
  </>
);

const renderTab = ({channels, services, ...repositories} = {}) =>
  renderScreen(ChannelsTab, {
    services,
    repositories: {
      ...repositories,
      channels: {subscribeToJoinedChannels: emitValue([CHANNEL]), ...channels},
    },
  });

const enterSearchText = () =>
  fireEventAsync.changeText(
    screen.getByLabelText('Search public channels'),
    'riders',
  );

test.each([
  ['Mute all', 'Muted'],
  ['Radio', 'Radio off'],
])('changes the tile when "%s" is switched', async (name, expected) => {
  await renderTab();

  await pressControl(name, 'switch');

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
  await enterSearchText();

  await pressControl('Join Riders');

  expect(await screen.findByText(/allows 10 channels/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'See Plus'})).toBeOnTheScreen();
});

test('omits a search result whose owner is blocked', async () => {
  const blockedChannel = {...CHANNEL, id: 'ads', name: 'Ads', ownerId: 'theo'};
  await renderTab({
    channels: {searchChannels: async () => [blockedChannel, CHANNEL]},
    blocks: {subscribeToBlocks: emitValue([{id: 'theo'}])},
  });

  await enterSearchText();

  await screen.findByLabelText('Open Riders');
  expect(screen.queryByText('Ads')).toBeNull();
});

test('does not offer to report the user’s own search result', async () => {
  await renderTab({
    channels: {searchChannels: async () => [{...CHANNEL, ownerId: 'alex'}]},
  });
  await enterSearchText();

  await fireEventAsync.press(await screen.findByText('3 members'));

  await screen.findByText('Share channel');
  expect(screen.queryByText('Report channel')).toBeNull();
});

test('requests the notification permission only after its explanation', async () => {
  const permissions = {
    checkPermission: async name =>
      name === 'notifications' ? 'undetermined' : 'granted',
    requestPermission: jest.fn().mockResolvedValue('granted'),
  };
  await renderTab({services: {permissions}});
  expect(permissions.requestPermission).not.toHaveBeenCalled();

  await pressControl('Allow');

  expect(permissions.requestPermission).toHaveBeenCalledWith('notifications');
});
