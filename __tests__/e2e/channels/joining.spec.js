import {createUniqueId} from '../../support/backend.js';
import {createChannel, getChannelTile} from '../../support/channels.js';
import {pressNotification} from '../../support/notifications.js';
import {expect, test} from '../../support/phones.js';

const openOutsiderPhone = async ({backend, openPhone}, fields) => {
  const owner = await backend.createUser();
  const channel = await createChannel(owner, fields);
  const user = await backend.createUser({displayName: 'Sam Rivera'});
  return {...channel, owner, user, phone: await openPhone(user)};
};

const expectChannelScreen = (phone, name) =>
  expect(phone.getByRole('heading', name)).toBeVisible();

test(
  'lists a new private channel with its 8-character invite code',
  {tag: '@acceptance'},
  async ({backend, openPhone}) => {
    const phone = await openPhone(await backend.createUser());
    await expect(phone.getText('Create or join a channel.')).toBeVisible();

    await phone.getButton('Create').click();
    await phone.getField('Channel name').fill('Crew');
    await phone.getByRole('radio', /^Private/).click();
    await phone.getButton('Create channel').click();
    await phone.getButton('Copy code').click();
    await phone.getButton('Done').click();

    const [{text: code}] = await phone.getEvents('textCopied');
    expect(code).toMatch(/^[A-Z2-9]{8}$/);
    await expect(getChannelTile(phone, 'Crew')).toContainText('Private');
    await expect(getChannelTile(phone, 'Crew')).toContainText(code);
    expect(await backend.readDocument(`channelCodes/${code}`)).not.toBeNull();
  },
);

test('joins with a code typed in lower case with a hyphen', async ({
  backend,
  openPhone,
}) => {
  const {phone, inviteCode} = await openOutsiderPhone({backend, openPhone});

  await phone.getButton('Join with code').click();
  await phone
    .getField('Invite code')
    .fill(inviteCode.toLowerCase().replace(/^.{4}/, '$&-'));
  await phone.getButton('Find channel').click();
  await phone.getButton('Join channel').click();

  await expectChannelScreen(phone, 'Crew');
});

test('joins a public channel that a mistyped search finds', async ({
  backend,
  openPhone,
}) => {
  const suffix = createUniqueId();
  const name = `Trail Riders ${suffix}`;
  const {phone} = await openOutsiderPhone(
    {backend, openPhone},
    {name, type: 'public'},
  );

  await phone.getField('Search public channels').fill(`tarl riders ${suffix}`);
  await phone.getButton(`Join ${name}`).click();

  await expectChannelScreen(phone, name);
});

test('joins a workplace channel when its owner approves', async ({
  backend,
  openPhone,
}) => {
  const {phone, owner, inviteCode} = await openOutsiderPhone(
    {backend, openPhone},
    {type: 'workplace'},
  );
  const ownerPhone = await openPhone(owner);
  await phone.openLink(`join/${inviteCode}`);
  await phone.getButton('Ask to join').click();
  await expect(phone.getText('You asked to join “Crew”.')).toBeVisible();

  await pressNotification(ownerPhone, 'Sam Rivera asked to join.');
  await ownerPhone.getButton('Approve').click();

  await expect(getChannelTile(phone, 'Crew')).toBeVisible();
});

test('joins by accepting an invitation to a handle', async ({
  backend,
  openPhone,
}) => {
  const {phone, owner, user, channelId} = await openOutsiderPhone({
    backend,
    openPhone,
  });
  const ownerPhone = await openPhone(owner);
  await ownerPhone.openLink(`channels/${channelId}/invite`);
  await ownerPhone.getButton('Invite by handle').click();
  await ownerPhone.getField('Search by handle or name').fill(`@${user.handle}`);
  await ownerPhone.getText(`@${user.handle}`).dblclick();

  await pressNotification(phone, 'Test User invited you to this channel.');
  await phone.getButton('Accept').click();

  await expectChannelScreen(phone, 'Crew');
});

test('lists the channels after a restart without a connection', async ({
  backend,
  openPhone,
}) => {
  const user = await backend.createUser();
  await createChannel(user);
  const phone = await openPhone(user);
  await expect(getChannelTile(phone, 'Crew')).toBeVisible();
  await phone.setDevice({isOnline: false});

  await phone.restartApp();

  await expect(getChannelTile(phone, 'Crew')).toContainText('Offline');
});
