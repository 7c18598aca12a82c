import {
  getMessagesWithStatus,
  openChatPhone,
  sendDocument,
  sendText,
} from '../../support/chatPhones.js';
import {createAcceptedChat} from '../../support/chats.js';
import {readAllDocuments} from '../../support/documents.js';
import {expect, test} from '../../support/phones.js';

const MARKER = 'plaintext-marker';
const PHONE_NUMBER = '+12065550163';

const readPhoneStorage = ({page}) =>
  page.evaluate(() => Object.entries(localStorage));

/** Returns every top-level document, and all that is below parentPaths. */
const readDatabase = async ({db, readCollection}, parentPaths) =>
  Promise.all([
    ...(await db.listCollections()).map(({path}) => readCollection(path)),
    ...parentPaths.map(path => readAllDocuments(db.doc(path))),
  ]);

const readUploads = async (backend, chatId) => {
  const messages = await backend.readCollection(`chats/${chatId}/messages`);
  const urls = messages.flatMap(({mediaUrls}) => mediaUrls);
  return Promise.all(urls.map(async url => (await fetch(url)).text()));
};

/** Also decodes base64, which would hide plaintext from a simple search. */
const containsMarker = value => {
  const text = JSON.stringify(value);
  const encodedRuns = text.match(/[A-Za-z0-9+/]{16,}/g) ?? [];
  return (
    text.includes(MARKER) ||
    encodedRuns.some(run => Buffer.from(run, 'base64').includes(MARKER))
  );
};

test('stores no plaintext of a message, a file or a draft', async ({
  backend,
  openPhone,
}) => {
  const {alex, maya, chatId} = await createAcceptedChat(backend);
  const [sender, recipient] = await Promise.all(
    [alex, maya].map(user => openChatPhone(openPhone, user, chatId)),
  );
  await sender.setDevice({isOnline: false});
  await sendDocument(sender, `${MARKER}.txt`, MARKER.repeat(100));
  await sendText(sender, `Text with ${MARKER}`);
  await expect(getMessagesWithStatus(sender, 'Pending')).toHaveCount(2);
  await sender.getField('Message').fill(`Draft with ${MARKER}`);
  const queuedStorage = await readPhoneStorage(sender);

  await sender.setDevice({isOnline: true});
  await sender.getButton('Back').click();
  await recipient.getText(`Text with ${MARKER}`).waitFor();
  await recipient.getText(`${MARKER}.txt`).click();
  await expect.poll(() => recipient.getEvents('fileShared')).toHaveLength(1);
  await expect
    .poll(() => backend.readCollection(`users/${maya.userId}/notifications`), {
      timeout: 60000,
    })
    .toHaveLength(2);

  const stores = {
    queuedStorage,
    senderStorage: await readPhoneStorage(sender),
    recipientStorage: await readPhoneStorage(recipient),
    uploads: await readUploads(backend, chatId),
    database: await readDatabase(backend, [
      `chats/${chatId}`,
      `users/${alex.userId}`,
      `users/${maya.userId}`,
    ]),
  };
  expect(stores.uploads).toHaveLength(1);
  expect(
    Object.keys(stores).filter(name => containsMarker(stores[name])),
  ).toEqual([]);
});

test(
  'shows no phone number on a profile, chat or call screen',
  {tag: '@acceptance'},
  async ({backend, openPhone}) => {
    const {alex, maya, chatId} = await createAcceptedChat(backend);
    await maya.call('addSosPhoneContact', {
      name: 'Home',
      phoneNumber: PHONE_NUMBER,
      regionCode: 'US',
      smsConsent: true,
    });
    const phone = await openChatPhone(openPhone, alex, chatId);
    const screenTexts = [];
    const recordScreen = async buttonName => {
      await phone.getButton(buttonName).waitFor();
      await phone.getText('Maya Okafor').first().waitFor();
      screenTexts.push(await phone.page.locator('body').ariaSnapshot());
    };

    await recordScreen('Audio call');
    await phone.getButton(/^Chat details/).click();
    await recordScreen('View profile');
    await phone.getButton('View profile').click();
    await recordScreen('Profile options');
    await phone.getButton('Message').click();
    await phone.getButton('Audio call').click();
    await recordScreen('Hang up');

    // A test handle ends in random digits.
    const text = screenTexts.join('\n').replaceAll(maya.handle, '');
    expect(text).not.toMatch(/(\d[ ().-]*){7}/);
  },
);
