import {openChatPhone, sendText} from '../../support/chatPhones.js';
import {createAcceptedChat, createChatUser} from '../../support/chats.js';
import {expect, test} from '../../support/phones.js';

const readSafetyCode = async phone => {
  await phone.getButton(/^Chat details/).click();
  await phone.getButton('Safety code').click();
  const code = await phone.getByRole('img', /^Safety code:/).innerText();
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  return code;
};

test('restores the history on a new phone with the recovery code', async ({
  backend,
  openPhone,
}) => {
  const alex = await backend.createUser();
  const maya = await createChatUser(backend, 'Maya Okafor');
  const oldPhone = await openPhone(alex);
  await oldPhone.openTab('Chats');
  await oldPhone.getButton('Save').click();
  await oldPhone.getButton('Copy code').click();
  const [{text: recoveryCode}] = await oldPhone.getEvents('textCopied');
  await expect
    .poll(() => backend.readDocument(`identities/${alex.userId}`))
    .not.toBeNull();
  await oldPhone.page.close();
  const chatId = await maya.openChat(alex);
  await maya.sendText(chatId, 'Sent in between');

  const newPhone = await openPhone(alex);
  await newPhone.openLink(`chats/${chatId}`);
  await newPhone.getButton('Restore').click();
  await newPhone.getField('Recovery code').fill(recoveryCode.toLowerCase());
  await newPhone.getButton('Restore chats').click();

  await expect(newPhone.getText('Sent in between')).toBeVisible();
});

test('continues with new keys and a changed safety code without the code', async ({
  backend,
  openPhone,
}) => {
  const {alex, maya, chatId} = await createAcceptedChat(backend);
  await maya.sendText(chatId, 'Before');
  const [peerPhone, newPhone] = await Promise.all([
    openChatPhone(openPhone, maya, chatId),
    openPhone(alex),
  ]);
  const previousCode = await readSafetyCode(peerPhone);

  await newPhone.openLink(`chats/${chatId}`);
  await newPhone.getButton('Restore').click();
  await newPhone.getButton('I don’t have the code').click();
  await newPhone.confirmDialog('Start with new keys');
  await sendText(newPhone, 'After');

  await expect(newPhone.getText('Not readable on this phone')).toBeVisible();
  await expect(peerPhone.getText('After')).toBeVisible();
  await expect(
    peerPhone.getText('Your safety code with Alex Kim changed'),
  ).toBeVisible();
  const currentCode = await readSafetyCode(peerPhone);
  expect(currentCode).not.toBe(previousCode);
  await newPhone.restartApp();
  await newPhone.openLink(`chats/${chatId}`);
  expect(await readSafetyCode(newPhone)).toBe(currentCode);
});
