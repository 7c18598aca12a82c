import {
  getMessagesWithStatus,
  openChatPhone,
  readThreadTexts,
  sendDocument,
  sendText,
} from '../../support/chatPhones.js';
import {createAcceptedChat, createCrewGroup} from '../../support/chats.js';
import {expect, test} from '../../support/phones.js';

test(
  'shows a message as pending in airplane mode and as sent after reconnection',
  {tag: '@acceptance'},
  async ({backend, openPhone}) => {
    const {alex, chatId} = await createAcceptedChat(backend);
    const phone = await openChatPhone(openPhone, alex, chatId);
    await phone.setDevice({isOnline: false});

    await sendText(phone, 'On my way');
    await expect(getMessagesWithStatus(phone, 'Pending')).toBeVisible();
    await phone.setDevice({isOnline: true});

    await expect(getMessagesWithStatus(phone, 'Sent')).toBeVisible();
    await expect(phone.getText('On my way')).toHaveCount(1);
  },
);

test('sends queued messages in order after a restart and a key change', async ({
  backend,
  openPhone,
}) => {
  const {alex, theo, chatId} = await createCrewGroup(backend);
  const phone = await openChatPhone(openPhone, alex, chatId);
  await phone.setDevice({isOnline: false});
  await sendText(phone, 'Item 1');
  await sendDocument(phone, 'Item 2', Buffer.from('Running order'));
  await expect(getMessagesWithStatus(phone, 'Pending')).toHaveCount(2);
  await sendText(phone, 'Item 3');
  await expect(getMessagesWithStatus(phone, 'Pending')).toHaveCount(3);
  await theo.call('leaveGroup', {chatId});

  await phone.restartApp();
  await phone.setDevice({isOnline: true});
  await phone.openLink(`chats/${chatId}`);

  await expect(getMessagesWithStatus(phone, 'Sent')).toHaveCount(3);
  await expect
    .poll(() => readThreadTexts(phone, /^Item \d$/))
    .toEqual(['Item 1', 'Item 2', 'Item 3']);
});

test('stores a message once when its job is replayed', async ({
  backend,
  openPhone,
}) => {
  const {alex, chatId} = await createAcceptedChat(backend);
  const phone = await openChatPhone(openPhone, alex, chatId);
  await phone.setDevice({isOnline: false});
  await sendText(phone, 'Only once');
  await getMessagesWithStatus(phone, 'Pending').waitFor();
  const storedJobs = await phone.page.evaluate(() =>
    Object.entries(localStorage).filter(([key]) => key.includes('/outbox/')),
  );
  await phone.setDevice({isOnline: true});
  await getMessagesWithStatus(phone, 'Sent').waitFor();

  await phone.page.evaluate(
    ([entry]) => localStorage.setItem(...entry),
    storedJobs,
  );
  await phone.restartApp();
  await phone.openLink(`chats/${chatId}`);

  await expect(getMessagesWithStatus(phone, 'Sent')).toHaveCount(1);
  expect(await backend.readCollection(`chats/${chatId}/messages`)).toHaveLength(
    1,
  );
});

test('reads the thread after a restart without a connection', async ({
  backend,
  openPhone,
}) => {
  const {alex, maya, chatId} = await createAcceptedChat(backend);
  await maya.sendText(chatId, 'East gate');
  const phone = await openChatPhone(openPhone, alex, chatId);
  await phone.getText('East gate').waitFor();
  await phone.setDevice({isOnline: false});

  await phone.restartApp();
  await phone.openLink(`chats/${chatId}`);

  await expect(phone.getText('East gate')).toBeVisible();
});
