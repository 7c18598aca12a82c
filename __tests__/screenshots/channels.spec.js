import {seedChannels} from '../../dev/seed/channels.js';
import {DEMO_USERS} from '../../dev/seed/demoUsers.js';
import {updateFloor} from '../../functions/src/domain/radio/floor.js';
import {createChannel, getChannelTile} from '../support/channels.js';
import {openProfileItem} from '../support/profile.js';
import {captureScreen, expect, test} from '../support/screenshots.js';

const LONG_FIELDS = {
  name: 'Main Stage Lighting and Sound Engineers',
  type: 'workplace',
  org: 'International Harbor Festival Productions',
};

const createDemoUsers = async backend => {
  const users = {};
  for (const [name, {displayName}] of Object.entries(DEMO_USERS)) {
    users[name] = await backend.createUser({displayName});
  }
  return users;
};

const captureAfterText = async (phone, text, name) => {
  await expect(phone.getText(text).first()).toBeVisible();
  await captureScreen(phone, `channels/${name}`);
};

/** Makes speaker hold the floor. Returns the function that stops the heartbeat. */
const holdFloor = async ({context}, speaker, channelId) => {
  const sendAction = input =>
    updateFloor(context, speaker.userId, {channelId, ...input});
  const {transmissionId} = await sendAction({action: 'request'});
  const timer = setInterval(
    () => sendAction({action: 'heartbeat', transmissionId}),
    700,
  );
  return () => clearInterval(timer);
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
  const stopHeartbeat = await holdFloor(backend, users.maya, channelIds[0]);
  await captureAfterText(phone, 'Maya is talking', 'list');
  stopHeartbeat();

  await phone.getField('Search public channels').fill('harbr trail');
  await captureAfterText(phone, 'Trail Runners', 'search');
  await phone.getField('Search public channels').fill('zzzz');
  await captureAfterText(phone, /^No public channel/, 'search-empty');
  await phone.getButton('Clear search').click();

  for (const fields of [LONG_FIELDS, {name: 'فريق البوابة الشرقية'}, {}]) {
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
  const {inviteCode} = await createChannel(max, LONG_FIELDS);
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

test('administration', async ({backend, openPhone}) => {
  const {alex, maya, jonas, priya, theo, layla, max} =
    await createDemoUsers(backend);
  const {channelId, inviteCode} = await createChannel(alex, {
    ...LONG_FIELDS,
    members: [maya, layla, max],
  });
  await alex.call('setChannelRole', {
    channelId,
    memberId: max.userId,
    role: 'admin',
  });
  await alex.call('banChannelMember', {channelId, memberId: theo.userId});
  await jonas.call('joinChannel', {code: inviteCode});
  const phone = await openPhone(alex);

  await phone.openLink(`channels/${channelId}/settings`);
  await captureAfterText(phone, 'Requests to join', 'settings');
  await phone.getButton('Delete channel').click();
  await captureAfterText(phone, 'Cancel', 'delete');
  await phone.confirmDialog('Cancel');
  await phone.getButton('Banned people').click();
  await captureAfterText(phone, 'Theo Brandt', 'bans');

  await phone.openLink(`channels/${channelId}/members`);
  await captureAfterText(phone, 'Maya Okafor', 'members');
  await phone.getButton(/^Maya Okafor/).click();
  await captureAfterText(phone, 'Make admin', 'member-sheet');
  await phone.openLink(`channels/${channelId}/requests`);
  await captureAfterText(phone, 'Jonas Reyes', 'requests');

  await phone.openLink(`channels/${channelId}/invite`);
  await captureAfterText(phone, inviteCode, 'invite');
  await phone.getButton('Invite by handle').click();
  await phone.getField('Search by handle or name').fill(priya.handle);
  await phone.getText(`@${priya.handle}`).click();
  await captureAfterText(phone, 'Invited', 'invite-by-handle');

  await alex.call('deleteChannel', {channelId});
  await captureAfterText(phone, 'You’re not in this channel', 'unavailable');
});
