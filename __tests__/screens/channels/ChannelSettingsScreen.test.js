import {act, fireEventAsync, screen} from '@testing-library/react-native';
import ChannelSettingsScreen from '../../../src/screens/channels/ChannelSettingsScreen';
import {mockOperation, pressControl} from '../../support/operations';
import {renderScreen} from '../../support/renderScreen';
import {emitValue} from '../../support/testSession';

const CHANNEL = {
  id: 'crew',
  name: 'Crew',
  type: 'workplace',
  org: 'Harbor Fest',
  videoEnabled: false,
  inviteCode: 'K7M2QX9P',
  memberCount: 2,
};

const renderSettings = async () => {
  const {operation: updateChannel, callOperation} =
    mockOperation('updateChannel');
  const subscribeToJoinedChannels = jest.fn(emitValue([CHANNEL]));
  await renderScreen(ChannelSettingsScreen, {
    params: {channelId: CHANNEL.id},
    repositories: {
      callOperation,
      channels: {subscribeToJoinedChannels},
      channelMembers: {subscribeToMembership: emitValue({role: 'admin'})},
    },
  });
  await screen.findByDisplayValue(CHANNEL.name);
  const [observer] = subscribeToJoinedChannels.mock.lastCall;
  const emitRename = name =>
    act(async () => observer.onValue([{...CHANNEL, name}]));
  return {updateChannel, emitRename};
};

const enterOrganization = text =>
  fireEventAsync.changeText(screen.getByLabelText('Organization'), text);

test('shows another admin’s rename without offering to save', async () => {
  const {emitRename} = await renderSettings();

  await emitRename('Night Crew');

  expect(screen.getByDisplayValue('Night Crew')).toBeOnTheScreen();
  expect(screen.queryByText('Save changes')).toBeNull();
});

test('keeps an edit when another admin changes the other field', async () => {
  const {emitRename} = await renderSettings();
  await enterOrganization('Winter Fest');

  await emitRename('Night Crew');

  expect(screen.getByDisplayValue('Night Crew')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Winter Fest')).toBeOnTheScreen();
});

test('saves only the edited field', async () => {
  const {updateChannel, emitRename} = await renderSettings();
  await enterOrganization('Winter Fest');
  await emitRename('Night Crew');

  await fireEventAsync.press(screen.getByText('Save changes'));

  await screen.findByText('Changes saved');
  expect(updateChannel).toHaveBeenCalledWith({
    channelId: CHANNEL.id,
    org: 'Winter Fest',
  });
});

test('switches video at once, without the unsaved names', async () => {
  const {updateChannel} = await renderSettings();
  await enterOrganization('Winter Fest');

  await pressControl('Video', 'switch');

  expect(updateChannel).toHaveBeenCalledWith({
    channelId: CHANNEL.id,
    videoEnabled: true,
  });
});
