import {randomBytes} from 'node:crypto';
import {createDemoVideo} from '../../../dev/seed/pictures.js';
import {MEGABYTE} from '../../../functions/shared/plans.js';
import {
  getMessagesWithStatus,
  openChatPhone,
  sendDocument,
  sendText,
} from '../../support/chatPhones.js';
import {createAcceptedChat} from '../../support/chats.js';
import {createPhotoFile, pickFiles} from '../../support/media.js';
import {expect, test} from '../../support/phones.js';

const openBothPhones = async (backend, openPhone) => {
  const {alex, maya, chatId} = await createAcceptedChat(backend);
  return Promise.all(
    [alex, maya].map(user => openChatPhone(openPhone, user, chatId)),
  );
};

test(
  'refuses a 30 MB file on the free plan and names the 25 MB limit',
  {tag: '@acceptance'},
  async ({backend, openPhone}) => {
    const {alex, chatId} = await createAcceptedChat(backend);
    const phone = await openChatPhone(openPhone, alex, chatId);

    await sendDocument(phone, 'Recording.wav', Buffer.alloc(30 * MEGABYTE));

    await expect(phone.getToast()).toContainText(
      'This file is 30 MB. The free plan allows files up to 25 MB.',
    );
    const uploads = await backend.db
      .collection('media')
      .where('ownerId', '==', alex.userId)
      .get();
    expect(uploads.size).toBe(0);
  },
);

test('delivers a file of exactly 25 MB unchanged', async ({
  backend,
  openPhone,
}) => {
  const [sender, recipient] = await openBothPhones(backend, openPhone);
  const body = randomBytes(25 * MEGABYTE);

  await sendDocument(sender, 'Stage plan.pdf', body);
  await recipient.getButton(/^Stage plan\.pdf/).click({timeout: 60000});

  await expect
    .poll(() => recipient.getEvents('fileShared'), {timeout: 60000})
    .toHaveLength(1);
  const [{uri}] = await recipient.getEvents('fileShared');
  const receivedBody = Buffer.from(await (await fetch(uri)).arrayBuffer());
  expect(receivedBody.equals(body)).toBe(true);
});

test('shows a photo and plays a video in the viewer', async ({
  backend,
  openPhone,
}) => {
  const [sender, recipient] = await openBothPhones(backend, openPhone);
  const {body: buffer, contentType: mimeType} = await createDemoVideo();

  await pickFiles(sender, 'Send a photo or video', [
    await createPhotoFile(),
    {name: 'harbor.mp4', mimeType, buffer},
  ]);

  await recipient.getButton('Open photo').click();
  await expect(
    recipient.page.locator('[aria-label="Photo"] img'),
  ).toHaveJSProperty('naturalWidth', 64);
  await recipient.getButton('Back').click();
  await recipient.getButton('Play video').click();
  await expect
    .poll(() =>
      recipient.page.locator('video').evaluate(video => video.currentTime),
    )
    .toBeGreaterThan(0);
});

test('records, sends and plays a voice note', async ({backend, openPhone}) => {
  const {alex, chatId} = await createAcceptedChat(backend);
  const phone = await openChatPhone(openPhone, alex, chatId);

  await phone.getButton('Record a voice note').click();
  await phone.getText(/^0:(?!00)\d\d$/).waitFor();
  await phone.getButton('Send voice note').click();
  await getMessagesWithStatus(phone, 'Sent').waitFor();
  await phone.getButton('Play').click();

  await expect
    .poll(() => phone.getEvents('playbackFinished'))
    .toMatchObject([{outcome: 'ended'}]);
});

test('sends the next message after an upload is cancelled', async ({
  backend,
  openPhone,
}) => {
  const {alex, chatId} = await createAcceptedChat(backend);
  const phone = await openChatPhone(openPhone, alex, chatId);
  await phone.setDevice({uploadMode: 'failing'});
  await sendDocument(phone, 'Draft.txt', Buffer.from('Draft'));
  await expect.poll(() => phone.getEvents('uploadFailed')).not.toEqual([]);
  await sendText(phone, 'Never mind');

  await phone.getButton('Cancel upload').click();

  await expect(getMessagesWithStatus(phone, 'Sent')).toHaveCount(1);
  await expect(phone.getText('Draft.txt')).toHaveCount(0);
});
