import {screen} from '@testing-library/react-native';
import ChannelInvitationsScreen from '../../../src/screens/channels/ChannelInvitationsScreen';
import {renderScreen} from '../../support/renderScreen';
import {emitValue} from '../../support/testSession';

const createInvitation = (name, inviterId) => ({
  id: name,
  channelId: name,
  inviterId,
  channel: {name, type: 'private'},
  createdAt: 0,
});

test.each([
  [
    'to a reported channel',
    {
      reports: {
        subscribeToOwnReports: emitValue([
          {targetType: 'channel', targetId: 'Spam'},
        ]),
      },
    },
  ],
  [
    'from a blocked user',
    {blocks: {subscribeToBlocks: emitValue([{id: 'theo'}])}},
  ],
])('hides an invitation %s', async (_, repositories) => {
  const subscribeToInvitations = emitValue([
    createInvitation('Crew', 'maya'),
    createInvitation('Spam', 'theo'),
  ]);

  await renderScreen(ChannelInvitationsScreen, {
    repositories: {...repositories, channelMembers: {subscribeToInvitations}},
  });

  await screen.findByText('Crew');
  expect(screen.queryByText('Spam')).toBeNull();
});
