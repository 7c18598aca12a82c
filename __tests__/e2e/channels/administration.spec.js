import {createChannelWithMember} from '../../support/channels.js';
import {expect, test} from '../../support/phones.js';

const openChannelLink = async ({backend, openPhone}, userName, subpath) => {
  const channel = await createChannelWithMember(backend);
  const phone = await openPhone(channel[userName]);
  await phone.openLink(`channels/${channel.channelId}/${subpath}`);
  return {...channel, phone};
};

test('bans a member and lifts the ban', async ({backend, openPhone}) => {
  const {phone} = await openChannelLink(
    {backend, openPhone},
    'owner',
    'settings',
  );
  await phone.getButton(/^Members/).click();
  await phone.getButton(/^Maya Okafor/).click();
  await phone.confirmDialog('Ban from channel');
  await phone.confirmDialog('Ban');
  await expect(phone.getByRole('heading', '1 member')).toBeVisible();

  await phone.getButton('Back').click();
  await phone.getButton('Banned people').click();
  await phone.getButton('Unban').click();

  await expect(phone.getText(/^No one is banned/)).toBeVisible();
});

test('shares the new code after a rotation', async ({backend, openPhone}) => {
  const {phone, channelId, inviteCode} = await openChannelLink(
    {backend, openPhone},
    'owner',
    'invite',
  );
  await phone.getButton('Get a new code').click();
  await phone.confirmDialog('Replace code');
  await expect(phone.page.getByText(inviteCode)).toHaveCount(0);

  await phone.getButton('Share').click();

  const channel = await backend.readDocument(`channels/${channelId}`);
  const [{text}] = await phone.getEvents('textShared');
  expect(text).toContain(`earshot://join/${channel.inviteCode}`);
});

for (const [userName, actionName] of [
  ['member', 'Leave'],
  ['owner', 'Delete'],
]) {
  test(`returns to an empty list after "${actionName} channel"`, async ({
    backend,
    openPhone,
  }) => {
    const {phone} = await openChannelLink(
      {backend, openPhone},
      userName,
      'settings',
    );

    await phone.getButton(`${actionName} channel`).click();
    await phone.confirmDialog(actionName);

    await expect(phone.getText('Create or join a channel.')).toBeVisible();
  });
}

test('hides the members from a removed user until they rejoin', async ({
  backend,
  openPhone,
}) => {
  const {phone, owner, member, channelId, inviteCode} = await openChannelLink(
    {backend, openPhone},
    'member',
    'members',
  );
  await expect(phone.getText('Alex Kim')).toBeVisible();

  await owner.call('removeChannelMember', {channelId, memberId: member.userId});
  await expect(phone.getText('You’re not in this channel')).toBeVisible();
  await member.call('joinChannel', {code: inviteCode});

  await expect(phone.getText('Alex Kim')).toBeVisible();
});
