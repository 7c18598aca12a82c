import {seedChannels} from '../../dev/seed/channels.js';
import {updateFloor} from '../../functions/src/domain/radio/floor.js';
import {createAreaCapture} from '../support/areaCaptures.js';
import {
  createChannel,
  getChannelTile,
  LONG_CHANNEL_FIELDS,
} from '../support/channels.js';
import {holdRequests, restartWithoutCache} from '../support/heldRequests.js';
import {createDemoUsers} from '../support/people.js';
import {openProfileItem} from '../support/profile.js';
import {captureLoadingAndError, expect, test} from '../support/screenshots.js';

const captureAfterText = createAreaCapture('channels');

/** Makes speaker hold the floor. Returns the function that releases it. */
const holdFloor = async ({context}, speaker, channelId) => {
  const sendAction = input =>
    updateFloor(context, speaker.userId, {channelId, ...input});
  const {transmissionId} = await sendAction({action: 'request'});
  const timer = setInterval(
    () => sendAction({action: 'heartbeat', transmissionId}),
    700,
  );
  return () => {
    clearInterval(timer);
    return sendAction({action: 'release', transmissionId});
  };
};

test('channel list and search', async ({backend, openPhone}) => {
  const users = await createDemoUsers(backend);
  await seedChannels(backend.context, users);
  const {entries} = await backend.readDocument(
    `channelLists/${users.alex.userId}`,
  );
  const channelIds = entries.map(({channelId}) => channelId);
  for (const user of Object.values(users)) {
    await user.call('updatePresence', {channelIds});
  }
  const phone = await openPhone(users.alex);
  await expect(getChannelTile(phone, 'Family')).toHaveAccessibleName(
    /2 unplayed/,
  );
  const releaseFloor = await holdFloor(backend, users.maya, channelIds[0]);
  await captureAfterText(phone, 'Maya is talking', 'list');
  await releaseFloor();

  await phone.getField('Search public channels').fill('harbr trail');
  await captureAfterText(phone, 'Trail Runners', 'search');
  await phone.getText('Trail Runners').first().click();
  await captureAfterText(phone, 'Report channel', 'search-sheet');
  await phone.confirmDialog('Share channel');
  await phone.getField('Search public channels').fill('zzzz');
  await captureAfterText(phone, /^No public channel/, 'search-empty');
  await phone.getButton('Clear search').click();

  for (const fields of [
    LONG_CHANNEL_FIELDS,
    {name: 'فريق البوابة الشرقية'},
    {},
  ]) {
    await createChannel(users.alex, fields);
  }
  await expect(getChannelTile(phone, 'Crew')).toBeAttached();
  await phone.getByRole('switch', 'Mute all').click();
  await captureAfterText(phone, 'Muted', 'list-long-muted');
  await phone.setDevice({isOnline: false});
  await captureAfterText(phone, 'Offline', 'list-offline');
  await phone.setDevice({isOnline: true});
  await phone.getByRole('switch', 'Radio').click();
  await captureAfterText(phone, 'Radio off', 'list-radio-off');
});

test('creating and joining', async ({backend, openPhone}) => {
  const {alex, max} = await createDemoUsers(backend);
  const {inviteCode} = await createChannel(max, LONG_CHANNEL_FIELDS);
  const phone = await openPhone(alex, {
    undeterminedPermissions: ['notifications'],
    deniedPermissions: ['notifications'],
  });
  await captureAfterText(phone, /^Get alerts/, 'notification-prompt');
  await phone.getButton('Allow').click();
  await captureAfterText(phone, 'Create or join a channel.', 'list-empty');

  await phone.getButton('Create').click();
  await captureAfterText(phone, 'Who can join', 'create');
  await phone.getByRole('radio', /^Workplace/).click();
  await phone.getButton('Create channel').click();
  await captureAfterText(phone, 'Enter a channel name.', 'create-invalid');
  await phone.getButton('Back').click();

  await phone.openLink('join/22222222');
  await captureAfterText(phone, /^No channel has this code/, 'join-unknown');
  await phone.getField('Invite code').fill(inviteCode);
  await phone.getButton('Find channel').click();
  await captureAfterText(phone, 'Ask to join', 'join');
  await phone.getButton('Back').click();

  const {channelId} = await createChannel(max, {name: 'Sunday Sailing'});
  await max.call('inviteToChannel', {channelId, memberId: alex.userId});
  await alex.call('joinChannel', {code: inviteCode});
  await captureAfterText(phone, /^You’re invited/, 'list-invited');
  await phone.getButton('View').click();
  await captureAfterText(phone, /^Invited by/, 'invitations');
  await phone.getButton('Back').click();

  await openProfileItem(phone, /^Notifications/);
  await captureAfterText(phone, 'Always on', 'notification-settings');
});

test('channel list without a server', async ({backend, openPhone}) => {
  const phone = await openPhone(await backend.createUser());

  await captureLoadingAndError(phone, 'channels/list', {
    pattern: /channelLists/,
    openScreen: async () => {
      await restartWithoutCache(phone);
      await phone.getField('Search public channels').waitFor();
    },
  });
  await phone.getText('Create or join a channel.').waitFor();
  await captureLoadingAndError(phone, 'channels/search', {
    pattern: /searchKeys/,
    openScreen: () => phone.getField('Search public channels').fill('crew'),
  });
});

test('empty invitations and forms', async ({backend, openPhone}) => {
  const phone = await openPhone(await backend.createUser());
  await phone.getText('Create or join a channel.').waitFor();

  await captureLoadingAndError(phone, 'channels/invitations', {
    pattern: /channelInvitations/,
    openScreen: async () => {
      await restartWithoutCache(phone);
      await phone.getField('Search public channels').waitFor();
      await phone.openLink('invitations');
    },
  });
  await captureAfterText(phone, /^You have no invit/, 'invitations-empty');

  await phone.getButton('Join with code').click();
  await captureAfterText(phone, 'Find channel', 'join-empty');
  await phone.getButton('Back').click();

  await phone.getButton('Create').click();
  await phone.getField('Channel name').fill('فريق البوابة الشرقية');
  await holdRequests(phone, /createChannel/);
  await phone.getButton('Create channel').click();
  await phone.page.getByRole('progressbar').waitFor();
  await captureAfterText(phone, 'Who can join', 'create-saving');
});
