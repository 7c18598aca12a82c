import {writeFile} from 'node:fs/promises';
import {test} from '@playwright/test';
import {pickFiles} from './media.js';

/** Opens a phone that holds the recovery code of user, on chatId or the list. */
export const openChatPhone = async (openPhone, user, chatId) => {
  const phone = await openPhone(user, {syncedLogins: [user.handle]});
  if (chatId) {
    await phone.openLink(`chats/${chatId}`);
    await phone.getButton(/^Chat details/).waitFor();
  } else {
    await phone.openTab('Chats');
  }
  return phone;
};

export const sendText = async (phone, text) => {
  await phone.getField('Message').fill(text);
  await phone.getButton('Send').click();
};

/** Passes body through a file, since Playwright transfers a large Buffer slowly. */
export const sendDocument = async (phone, name, body) => {
  const filePath = test.info().outputPath(name);
  await writeFile(filePath, body);
  await phone.getButton('Attach').click();
  await pickFiles(phone, 'Document', filePath);
};

/** label is `Pending`, `Not sent`, `Sent`, `Delivered` or `Read`. */
export const getMessagesWithStatus = (phone, label) =>
  phone.page.locator(`[role="img"][aria-label^="${label},"]`);

export const openMessageOptions = async (phone, text) => {
  await phone.getText(text).hover();
  await phone.page.mouse.down();
  await phone.page.getByRole('dialog').waitFor();
  await phone.page.mouse.up();
};

export const selectPerson = async (phone, {handle}) => {
  await phone.getField('Search by handle or name').fill(`@${handle}`);
  await phone.getButton(new RegExp(`@${handle}`)).click();
};

/** Returns the texts in the thread that match pattern, oldest first. */
export const readThreadTexts = async (phone, pattern) =>
  (await phone.getText(pattern).allTextContents()).reverse();
