import {deriveIdentity} from '../../src/crypto/identity.js';
import {createRecoveryCode} from '../../src/crypto/recoveryCode.js';
import {openChatPhone} from '../support/chatPhones.js';
import {createAcceptedChat} from '../support/chats.js';
import {captureWithText, pressButtons} from '../support/chatScreenshots.js';
import {captureScreen, test} from '../support/screenshots.js';

test('first use', async ({backend, openPhone}) => {
  const phone = await openPhone(await backend.createUser());
  await phone.openTab('Chats');
  await phone.getButton('Save').waitFor();
  await captureWithText(phone, 'No chats yet', 'empty');

  await pressButtons(phone, 'Save');
  await captureWithText(phone, 'Copy code', 'recovery-code');
  await pressButtons(phone, 'I’ve saved it', 'New chat');
  await captureScreen(phone, 'chats/new-chat-empty');
});

test('a changed safety code', async ({backend, openPhone}) => {
  const {alex, maya, chatId} = await createAcceptedChat(backend);
  await maya.sendText(chatId, `https://example.com/${'long'.repeat(20)}`);
  const phone = await openChatPhone(openPhone, alex, chatId);
  await pressButtons(phone, /^Chat details/, 'Safety code');
  await phone.getByRole('switch', 'Mark as verified').click();
  await captureScreen(phone, 'chats/safety-code-verified');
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
