import {MESSAGE_PAGE_SIZE} from '../../../functions/shared/chats.js';
import {
  getMessagesWithStatus,
  openChatPhone,
  openMessageOptions,
  selectPerson,
  sendText,
} from '../../support/chatPhones.js';
import {createAcceptedChat} from '../../support/chats.js';
import {writeDocuments} from '../../support/documents.js';
import {expect, test} from '../../support/phones.js';

test('takes a first message from request to read receipt and reply', async ({
  backend,
  openPhone,
}) => {
  const maya = await backend.createUser({displayName: 'Maya Okafor'});
  const alex = await backend.createUser({displayName: 'Alex Kim'});
  const [sender, recipient] = await Promise.all([
    openPhone(alex),
    openPhone(maya),
  ]);

  await sender.openTab('Chats');
  await sender.getButton('New chat').click();
  await selectPerson(sender, maya);
  await sendText(sender, 'Are you on shift?');
  await expect(getMessagesWithStatus(sender, 'Delivered')).toBeVisible({
    timeout: 60000,
  });

  await expect(recipient.getByRole('img', '1 unread chat')).toBeVisible();
  await recipient.openTab('Chats');
  await recipient.getButton(/^Message requests/).click();
  await recipient.getButton(/Are you on shift\?/).click();
  await recipient.getButton('Accept').click();
  await expect(getMessagesWithStatus(sender, 'Read')).toBeVisible();

  await recipient.getField('Message').fill('Until six');
  await expect(sender.getText('Maya is typing…')).toBeVisible();
  await recipient.getButton('Send').click();
  await expect(sender.getText('Until six')).toBeVisible();
});

test('opens the chat of a notification', async ({backend, openPhone}) => {
  const {alex, maya, chatId} = await createAcceptedChat(backend);
  const phone = await openChatPhone(openPhone, alex);
  await maya.sendText(chatId, 'East gate');
  await maya.sendText(chatId, 'Bring the key');
  await expect(phone.getByRole('img', '2 unread messages')).toBeVisible();
  await expect
    .poll(() => phone.getEvents('notificationDisplayed'))
    .toHaveLength(2);

  const [{link}] = await phone.getEvents('notificationDisplayed');
  await phone.openLink(link);

  await expect(phone.getText('East gate')).toBeVisible();
});

test('deletes a message and its quote for everyone', async ({
  backend,
  openPhone,
}) => {
  const {alex, maya, chatId} = await createAcceptedChat(backend);
  const messageId = await alex.sendText(chatId, 'The code is 4711');
  const phone = await openChatPhone(openPhone, alex, chatId);
  await openMessageOptions(phone, 'The code is 4711');
  await maya.sendText(chatId, 'Thanks', messageId);

  await phone.confirmDialog('Delete for everyone');
  await phone.confirmDialog('Delete');

  await expect(phone.getText('This message was deleted')).toHaveCount(2);
  await expect(phone.getText('The code is 4711')).toHaveCount(0);
});

test('opens at a first unread message that is on an earlier page', async ({
  backend,
  openPhone,
}) => {
  const {alex, maya, chatId} = await createAcceptedChat(backend);
  await maya.sendText(chatId, 'Oldest');
  const startMs = Date.now();
  // The trigger has no work to do for a tombstone.
  await writeDocuments(backend.db, MESSAGE_PAGE_SIZE, index => [
    `chats/${chatId}/messages/deleted-${index}`,
    {
      type: 'deleted',
      senderId: maya.userId,
      sentAt: new Date(startMs + index + 1),
    },
  ]);

  const phone = await openChatPhone(openPhone, alex, chatId);

  await expect(phone.getText('New messages')).toBeInViewport();
  await expect(phone.getText('Oldest')).toBeInViewport();
});
