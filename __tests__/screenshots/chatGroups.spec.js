import {openChatPhone, openMessageOptions} from '../support/chatPhones.js';
import {createChatUser} from '../support/chats.js';
import {
  captureWithText,
  pressButtons,
  seedDemoChats,
} from '../support/chatScreenshots.js';
import {captureScreen, test} from '../support/screenshots.js';

test('creating and managing a group', async ({backend, openPhone}) => {
  const {alex} = await seedDemoChats(backend);
  const phone = await openChatPhone(openPhone, alex);

  await pressButtons(phone, 'New chat');
  await captureWithText(phone, /^@maya/, 'new-chat');
  await pressButtons(phone, 'New group', /^Maya/, /^Maximiliana/);
  await captureWithText(phone, 'Maximiliana', 'new-group');
  await pressButtons(phone, 'Next', 'Create group');
  await captureWithText(phone, 'Enter a group name.', 'name-group');

  await pressButtons(
    phone,
    'Back',
    'Back',
    'Back',
    /^Stage crew/,
    /^Chat details/,
  );
  await captureWithText(phone, 'Theo Brandt', 'group-details');
  await pressButtons(phone, 'Rename group');
  await captureWithText(phone, 'Group name', 'rename-group');
  await pressButtons(phone, 'Back', 'Add people');
  await captureWithText(phone, 'Member', 'add-members');
  await pressButtons(phone, 'Back', /^Maya/);
  await captureWithText(phone, 'Remove from group', 'member-options');
  await phone.confirmDialog('Remove from group');
  await captureScreen(phone, 'chats/remove-member');
});

test('a group from request to removal', async ({backend, openPhone}) => {
  const alex = await createChatUser(backend, 'Alex Kim');
  const admin = await createChatUser(backend, 'ليلى الحسيني');
  const chatId = await admin.createGroup(
    'Harbor Festival volunteers, Sunday shift',
    [alex],
  );
  await admin.sendText(chatId, 'Welcome! We start at nine.');
  const phone = await openChatPhone(openPhone, alex, chatId);
  await captureWithText(phone, /^Welcome/, 'group-request');

  await pressButtons(phone, 'Accept');
  await alex.sendText(chatId, 'Wrong chat');
  await openMessageOptions(phone, 'Wrong chat');
  await phone.confirmDialog('Delete for everyone');
  await captureScreen(phone, 'chats/delete-message');

  await admin.call('removeGroupMember', {chatId, memberId: alex.userId});
  await captureWithText(phone, /not a member/, 'removed');
});
