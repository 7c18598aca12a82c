import {
  getMessagesWithStatus,
  openChatPhone,
  selectPerson,
  sendText,
} from '../../support/chatPhones.js';
import {createChatUser, createCrewGroup} from '../../support/chats.js';
import {expect, test} from '../../support/phones.js';

const openGroupDetails = async (backend, openPhone) => {
  const {alex} = await createCrewGroup(backend);
  const phone = await openChatPhone(openPhone, alex);
  await phone.getButton(/^Crew/).click();
  await phone.getButton(/^Chat details/).click();
  return phone;
};

test('creates a group and sends to its members', async ({
  backend,
  openPhone,
}) => {
  const alex = await createChatUser(backend, 'Alex Kim');
  const maya = await createChatUser(backend, 'Maya Okafor');
  const phone = await openChatPhone(openPhone, alex);

  await phone.getButton('New chat').click();
  await phone.getButton('New group').click();
  await selectPerson(phone, maya);
  await phone.getButton('Next').click();
  await phone.getField('Group name').fill('  Night shift ');
  await phone.getButton('Create group').click();
  await sendText(phone, 'Welcome');

  await expect(getMessagesWithStatus(phone, 'Sent')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.getButton(/^Night shift.*You: Welcome/)).toBeVisible({
    timeout: 60000,
  });
});

test('sends with a new key after removing a member', async ({
  backend,
  openPhone,
}) => {
  const {alex, maya, theo, chatId} = await createCrewGroup(backend);
  await theo.sendText(chatId, 'Hello');
  const phone = await openChatPhone(openPhone, alex, chatId);

  await phone.getButton(/^Chat details/).click();
  await phone.getButton(/^Theo Brandt/).click();
  await phone.confirmDialog('Remove from group');
  await phone.confirmDialog('Remove');
  await phone.getButton('Back').click();
  await sendText(phone, 'Just us now');

  await expect(getMessagesWithStatus(phone, 'Sent')).toBeVisible();
  const {id} = (await backend.readCollection(`chats/${chatId}/messages`)).find(
    ({type, senderId}) => type === 'encrypted' && senderId === alex.userId,
  );
  expect(await maya.readContent(chatId, id)).toMatchObject({
    text: 'Just us now',
  });
  await expect(theo.readContent(chatId, id)).rejects.toMatchObject({
    code: 'key-unavailable',
  });
});

test('renames a group and adds a member', async ({backend, openPhone}) => {
  const priya = await createChatUser(backend, 'Priya Shah');
  const phone = await openGroupDetails(backend, openPhone);

  await phone.getButton('Rename group').click();
  await phone.getField('Group name').fill('Night shift');
  await phone.getButton('Save').click();
  await phone.getButton('Add people').click();
  await selectPerson(phone, priya);
  await phone.getButton('Add').click();
  await phone.getButton('Leave group').waitFor();
  await phone.getButton('Back').click();

  await expect(
    phone.getText('You renamed the group to “Night shift”'),
  ).toBeVisible();
  await expect(phone.getText('You added Priya Shah')).toBeVisible();
});

test('mutes a group', async ({backend, openPhone}) => {
  const phone = await openGroupDetails(backend, openPhone);

  await phone.getByRole('switch', 'Mute notifications').click();
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();

  await expect(phone.getByRole('img', 'Muted')).toBeVisible();
});

test('leaves a group', async ({backend, openPhone}) => {
  const phone = await openGroupDetails(backend, openPhone);

  await phone.getButton('Leave group').click();
  await phone.confirmDialog('Leave');

  await expect(phone.getText('No chats yet')).toBeVisible();
});

test('closes the thread of a member who is removed', async ({
  backend,
  openPhone,
}) => {
  const {alex, theo, chatId} = await createCrewGroup(backend);
  const phone = await openChatPhone(openPhone, theo, chatId);
  await phone.getText('Alex Kim created the group').waitFor();

  await alex.call('removeGroupMember', {chatId, memberId: theo.userId});

  await expect(
    phone.getText('You’re not a member of this chat.'),
  ).toBeVisible();
});
