import {screen} from '@testing-library/react-native';
import ReportScreen from '../../../src/screens/moderation/ReportScreen';
import {renderScreen} from '../../support/renderScreen';
import {emitValue} from '../../support/testSession';

const JOINED_CHANNEL = {id: 'crew', name: 'Crew', type: 'private'};

test('offers to leave a joined channel, by default', async () => {
  await renderScreen(ReportScreen, {
    params: {targetType: 'channel', targetId: JOINED_CHANNEL.id},
    repositories: {
      channels: {subscribeToJoinedChannels: emitValue([JOINED_CHANNEL])},
    },
  });

  expect(
    await screen.findByRole('switch', {name: /Also leave this channel/}),
  ).toBeChecked();
});
