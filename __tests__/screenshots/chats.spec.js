import {
  createImageContent,
  createVideoContent,
} from '../../dev/seed/chatContent.js';
import {
  getMessagesWithStatus,
  openChatPhone,
  openMessageOptions,
  sendDocument,
  sendText,
} from '../support/chatPhones.js';
import {createAcceptedChat, createChatUser} from '../support/chats.js';
import {
  captureWithText,
  pressButtons,
  seedDemoChats,
} from '../support/chatScreenshots.js';
import {restartWithoutCache} from '../support/heldRequests.js';
import {
  captureLoadingAndError,
  captureScreen,
  test,
} from '../support/screenshots.js';

// The offset depends on the viewport, so the scroll must end before a resize.
const openAtFirstUnread = async (phone, chatName) => {
  await phone.page.setViewportSize({width: 320, height: 520});
  await pressButtons(phone, chatName);
  await phone.getButton('Scroll to the latest message').waitFor();
};

test('list, threads and details', async ({backend, openPhone}) => {
  const {alex} = await seedDemoChats(backend);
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

  await pressButtons(phone, 'Back', 'Back', 'Back');
  await openAtFirstUnread(phone, /^Stage crew/);
  await phone.getButton('Open photo').locator('img').waitFor();
  await captureWithText(phone, 'Lights are up', 'group');
  await pressButtons(phone, 'Open photo');
  await phone.page.locator('[aria-label="Photo"]').waitFor();
  await captureScreen(phone, 'chats/photo');

  await pressButtons(phone, 'Back', 'Back', /^Message requests/);
  await captureWithText(phone, /hiring/, 'requests');
  await openAtFirstUnread(phone, /^Noor/);
  await phone.getButton('Open photo').waitFor();
  await captureScreen(phone, 'chats/request');
  await pressButtons(phone, 'Block');
  await phone.confirmDialog('Block');
  await captureWithText(phone, 'You blocked this person.', 'blocked');
  await pressButtons(phone, 'Back');
  await captureWithText(phone, 'No requests', 'requests-empty');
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
  await pressButtons(phone, 'Attach');
  await captureScreen(phone, 'chats/attach');
  await phone.confirmDialog('Close');
  await phone.getField('Message').fill('Cue list. '.repeat(402));
  await captureWithText(phone, /^Too long/, 'too-long');
  await phone.getField('Message').clear();
  await pressButtons(phone, 'Record a voice note');
  await captureWithText(phone, /^0:0[2-9]$/, 'recording');
});

test('denied microphone', async ({backend, openPhone}) => {
  const {alex, chatId} = await createAcceptedChat(backend);
  const phone = await openPhone(alex, {
    syncedLogins: [alex.handle],
    deniedPermissions: ['microphone'],
  });
  await phone.openLink(`chats/${chatId}`);
  await captureWithText(phone, /end-to-end encrypted/, 'thread-empty');
  await pressButtons(phone, 'Record a voice note');
  await captureWithText(phone, /microphone access/, 'microphone-denied');
});

test('unread messages', async ({backend, openPhone}) => {
  const {alex, maya, chatId} = await createAcceptedChat(backend);
  await alex.sendText(chatId, 'Send me the cues when you have them');
  for (let index = 1; index <= 20; index += 1) {
    await maya.sendText(chatId, `Cue ${index} is checked`);
  }
  const phone = await openChatPhone(openPhone, alex);
  await phone.page.setViewportSize({width: 320, height: 520});
  await phone.openLink(`chats/${chatId}`);
  await phone.getButton('Scroll to the latest message').waitFor();
  await captureScreen(phone, 'chats/unread');
});

test('loading and errors', async ({backend, openPhone}) => {
  const {alex, maya, chatId} = await createAcceptedChat(backend);
  await maya.sendMessage(chatId, await createVideoContent());
  const phone = await openChatPhone(openPhone, alex);
  await phone.getText('Video').waitFor();

  await captureLoadingAndError(phone, 'chats/list', {
    pattern: /"chats"/,
    openScreen: async () => {
      await restartWithoutCache(phone);
      await phone.openTab('Chats');
    },
  });
  await captureLoadingAndError(phone, 'chats/thread', {
    pattern: /"messages"/,
    openScreen: () => pressButtons(phone, /^Maya Okafor/),
  });

  await phone.getButton('Play video').locator('img').waitFor();
  await phone.page.route('**/media/*', () => {});
  await pressButtons(phone, 'Play video');
  await captureScreen(phone, 'chats/video-loading');
  await phone.setDevice({isOnline: false});
  await captureWithText(phone, 'Try again', 'video-error');
});
