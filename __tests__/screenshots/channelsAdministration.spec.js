import {createAreaCapture} from '../support/areaCaptures.js';
import {createChannel, LONG_CHANNEL_FIELDS} from '../support/channels.js';
import {restartWithoutCache} from '../support/heldRequests.js';
import {createDemoUsers} from '../support/people.js';
import {captureLoadingAndError, test} from '../support/screenshots.js';

const captureAfterText = createAreaCapture('channels');

/** alex owns the channel, max is an admin, theo is banned and jonas is waiting. */
const openWorkplaceChannel = async ({backend, openPhone}, userName) => {
  const users = await createDemoUsers(backend);
  const {alex, maya, jonas, theo, layla, max} = users;
  const {channelId, inviteCode} = await createChannel(alex, {
    ...LONG_CHANNEL_FIELDS,
    members: [maya, layla, max],
  });
  await alex.call('setChannelRole', {
    channelId,
    memberId: max.userId,
    role: 'admin',
  });
  await alex.call('banChannelMember', {channelId, memberId: theo.userId});
  await jonas.call('joinChannel', {code: inviteCode});
  const phone = await openPhone(users[userName]);
  await phone.getText('Listening').first().waitFor();
  const openScreen = subpath =>
    phone.openLink(`channels/${channelId}/${subpath}`);
  return {...users, channelId, inviteCode, phone, openScreen};
};

test('channel settings and bans', async ({backend, openPhone}) => {
  const {phone, openScreen} = await openWorkplaceChannel(
    {backend, openPhone},
    'alex',
  );

  await captureLoadingAndError(phone, 'channels/settings', {
    pattern: /\/members\//,
    openScreen: async () => {
      // The unread count reads the membership at launch, so that read is held too.
      await restartWithoutCache(phone);
      await phone.getText('Listening').first().waitFor();
      await openScreen('settings');
    },
  });
  await captureAfterText(phone, '1', 'settings');
  await phone.getButton('Delete channel').click();
  await captureAfterText(phone, 'Cancel', 'delete');
  await phone.confirmDialog('Cancel');

  await captureLoadingAndError(phone, 'channels/bans', {
    pattern: /channelBans/,
    openScreen: () => phone.getButton('Banned people').click(),
  });
  await captureAfterText(phone, 'Theo Brandt', 'bans');
  await phone.getButton('Unban').click();
  await captureAfterText(phone, /^No one is banned/, 'bans-empty');
  await phone.getButton('Back').click();

  await phone.getField('Channel name').fill(`${LONG_CHANNEL_FIELDS.name} East`);
  await phone.getButton('Save changes').click();
  await captureAfterText(phone, /^Use 40 characters/, 'settings-invalid');
});

test('channel members and requests', async ({backend, openPhone}) => {
  const {phone, openScreen} = await openWorkplaceChannel(
    {backend, openPhone},
    'alex',
  );

  await captureLoadingAndError(phone, 'channels/requests', {
    pattern: /channelRequests/,
    openScreen: () => openScreen('requests'),
  });
  await captureAfterText(phone, 'Jonas Reyes', 'requests');

  await captureLoadingAndError(phone, 'channels/members', {
    pattern: /roleRank/,
    openScreen: () => openScreen('members'),
  });
  await captureAfterText(phone, 'Maya Okafor', 'members');
  await phone.getButton(/^Maximiliana/).click();
  await captureAfterText(phone, 'Make owner', 'member-sheet');
  await phone.confirmDialog('Remove from channel');
  await captureAfterText(phone, 'Cancel', 'member-removal');
  await phone.confirmDialog('Cancel');

  await phone.getButton('Back').click();
  await phone.getButton('Approve').click();
  await captureAfterText(phone, 'No one is waiting to join.', 'requests-empty');
});

test('inviting to a channel', async ({backend, openPhone}) => {
  const {phone, openScreen, alex, priya, channelId, inviteCode} =
    await openWorkplaceChannel({backend, openPhone}, 'alex');

  await openScreen('invite');
  await captureAfterText(phone, inviteCode, 'invite');
  await phone.getButton('Invite by handle').click();
  await phone.getField('Search by handle or name').fill(priya.handle);
  await phone.getText(`@${priya.handle}`).click();
  await captureAfterText(phone, 'Invited', 'invite-by-handle');

  await alex.call('deleteChannel', {channelId});
  await captureAfterText(phone, 'You’re not in this channel', 'unavailable');
});

test('a channel as an ordinary member', async ({backend, openPhone}) => {
  const {phone, openScreen} = await openWorkplaceChannel(
    {backend, openPhone},
    'maya',
  );

  await openScreen('requests');
  await captureAfterText(phone, /^Only this channel’s admins/, 'admins-only');
  await openScreen('settings');
  await captureAfterText(phone, 'Report channel', 'settings-member');
  await phone.getButton('Report channel').click();
  await phone.getByRole('radio', 'Hate speech').click();
  await captureAfterText(phone, 'Also leave this channel', 'report');
});
