import {
  createImageContent,
  createVideoContent,
} from '../../dev/seed/chatContent.js';
import {seedChats} from '../../dev/seed/chats.js';
import {DEMO_USERS} from '../../dev/seed/demoUsers.js';
import {seedPeople} from '../../dev/seed/people.js';
import {deriveIdentity} from '../../src/crypto/identity.js';
import {createRecoveryCode} from '../../src/crypto/recoveryCode.js';
import {
  getMessagesWithStatus,
  openChatPhone,
  openMessageOptions,
  selectPerson,
  sendDocument,
  sendText,
} from '../support/chatPhones.js';
import {createAcceptedChat, createChatUser} from '../support/chats.js';
import {captureScreen, test} from '../support/screenshots.js';

const captureWithText = async (phone, text, name) => {
  await phone.getText(text).first().waitFor();
  await captureScreen(phone, `chats/${name}`);
};

const pressButtons = async (phone, ...names) => {
  for (const name of names) {
    await phone.getButton(name).click();
  }
};

const createDemoUsers = async backend => {
  const users = {};
  for (const [name, {displayName}] of Object.entries(DEMO_USERS)) {
    users[name] = await backend.createUser({displayName});
  }
  await seedPeople(backend.context, users);
  await seedChats(backend.context, users);
  backend.clock.reset();
  return users;
};

test('list, threads and details', async ({backend, openPhone}) => {
  const {alex} = await createDemoUsers(backend);
  const stranger = await createChatUser(backend, 'Noor Haddad');
  const requestId = await stranger.openChat(alex);
  await stranger.sendMessage(requestId, await createImageContent('city'));
  await stranger.sendText(requestId, 'Hi! Are you hiring for Saturday?');
  const phone = await openChatPhone(openPhone, alex);
  await captureWithText(phone, 'Video', 'list');

  await pressButtons(phone, /^Maya Okafor/);
  await captureWithText(phone, 'Running order.txt', 'thread');
  await openMessageOptions(phone, 'On my way');
  await captureScreen(phone, 'chats/message-options');
  await phone.confirmDialog('Reply');
  await phone
    .getField('Message')
    .fill('Which entrance? The north one is closed.');
  await captureScreen(phone, 'chats/reply');
  await pressButtons(phone, /^Chat details/);
  await captureWithText(phone, 'View profile', 'details');
  await pressButtons(phone, 'Safety code');
  await captureWithText(phone, 'Mark as verified', 'safety-code');

  await pressButtons(phone, 'Back', 'Back', 'Back', /^Stage crew/);
  await captureWithText(phone, 'Lights are up', 'group');
  await pressButtons(phone, 'Open photo');
  await phone.page.locator('[aria-label="Photo"]').waitFor();
  await captureScreen(phone, 'chats/photo');
  await pressButtons(phone, 'Back', /^Chat details/);
  await captureWithText(phone, 'Theo Brandt', 'group-details');

  await pressButtons(phone, 'Back', 'Back', /^Message requests/);
  await captureWithText(phone, /hiring/, 'requests');
  await pressButtons(phone, /^Noor/);
  await phone.getButton('Open photo').waitFor();
  await captureScreen(phone, 'chats/request');
});

test('first use and a new group', async ({backend, openPhone}) => {
  const member = await createChatUser(backend, DEMO_USERS.max.displayName);
  const phone = await openPhone(await backend.createUser());
  await phone.openTab('Chats');
  await phone.getButton('Save').waitFor();
  await captureWithText(phone, 'No chats yet', 'empty');

  await pressButtons(phone, 'Save');
  await captureWithText(phone, 'Copy code', 'recovery-code');
  await pressButtons(phone, 'I’ve saved it', 'New chat');
  await captureScreen(phone, 'chats/new-chat');
  await pressButtons(phone, 'New group');
  await selectPerson(phone, member);
  await captureWithText(phone, 'Maximiliana', 'new-group');
  await pressButtons(phone, 'Next', 'Create group');
  await captureWithText(phone, 'Enter a group name.', 'name-group');
});

test('sending states', async ({backend, openPhone}) => {
  const {alex, maya, chatId} = await createAcceptedChat(backend);
  await maya.sendMessage(chatId, await createVideoContent());
  const messageId = await maya.sendText(chatId, 'Wrong chat');
  await maya.call('deleteMessage', {chatId, messageId});
  await maya.sendText(
    chatId,
    'سأكون عند البوابة الشرقية بعد عشر دقائق، انتظرني هناك من فضلك',
  );
  const phone = await openChatPhone(openPhone, alex, chatId);
  await maya.call('blockUser', {userId: alex.userId});
  await sendText(phone, 'Which entrance?');
  await getMessagesWithStatus(phone, 'Not sent').waitFor();

  await phone.setDevice({isOnline: false});
  await sendDocument(phone, 'Stage plan.pdf', Buffer.alloc(2500000));
  await captureWithText(phone, 'Stage plan.pdf', 'unsent');
  await pressButtons(phone, 'Record a voice note');
  await captureWithText(phone, /^0:0[2-9]$/, 'recording');
});

test('unread messages', async ({backend, openPhone}) => {
  const {alex, maya, chatId} = await createAcceptedChat(backend);
  await alex.sendText(chatId, 'Send me the cues when you have them');
  for (let index = 1; index <= 20; index += 1) {
    await maya.sendText(chatId, `Cue ${index} is checked`);
  }
  const phone = await openChatPhone(openPhone, alex, chatId);
  await phone.getButton('Scroll to the latest message').waitFor();
  await captureScreen(phone, 'chats/unread');
});

test('a changed safety code', async ({backend, openPhone}) => {
  const {alex, maya, chatId} = await createAcceptedChat(backend);
  await maya.sendText(chatId, `https://example.com/${'long'.repeat(20)}`);
  const phone = await openChatPhone(openPhone, alex, chatId);
  await pressButtons(phone, /^Chat details/, 'Safety code');
  await phone.getByRole('switch', 'Mark as verified').click();
  await pressButtons(phone, 'Back', 'Back');

  await maya.call('publishIdentity', {
    identityKey: (await deriveIdentity(crypto.subtle, createRecoveryCode()))
      .identityKey,
    previousIdentityKey: (await maya.keyring.loadIdentity()).identityKey,
  });
  await backend.db
    .doc(`chats/${chatId}/typing/${maya.userId}`)
    .set({updatedAt: new Date()});
  await captureWithText(phone, /no longer verified/, 'safety-code-changed');
});

test('a new phone', async ({backend, openPhone}) => {
  const {alex, maya, chatId} = await createAcceptedChat(backend);
  await maya.sendText(chatId, 'See you at the gate');
  const phone = await openPhone(alex);
  await phone.openTab('Chats');
  await captureWithText(phone, 'Maya Okafor', 'locked');

  await pressButtons(phone, 'Restore', 'Restore chats');
  await captureWithText(phone, /32 letters/, 'restore');
  await pressButtons(phone, 'I don’t have the code');
  await captureScreen(phone, 'chats/new-keys');
});
