import {addVerifiedUserContact} from '../../dev/seed/sos.js';
import {holdRequests, restartWithoutCache} from '../support/heldRequests.js';
import {captureLoadingAndError, test} from '../support/screenshots.js';
import {createHandset, createSender} from '../support/sos.js';
import {loadContacts, openSetup} from '../support/sosPhones.js';
import {
  ARABIC_NAME,
  captureWithText,
  LONG_NAME,
} from '../support/sosScreenshots.js';

const CONTACTS = ['Lena Kim', LONG_NAME, ARABIC_NAME].map((name, index) => ({
  id: name,
  name,
  phoneNumbers: [{label: 'mobile', number: `(206) 555-014${index}`}],
}));

test('first setup', async ({backend, openPhone}) => {
  const phone = await openPhone(await createSender(backend), {
    deniedPermissions: ['notifications'],
    contacts: CONTACTS,
  });
  await loadContacts(phone);
  await phone.getButton('SOS').click();
  await captureWithText(phone, 'No one to alert yet', 'no-contacts');
  await phone.getButton('Set up SOS').click();
  await captureWithText(phone, 'Choose who gets your SOS', 'setup-empty');
  await phone.getButton('Pick from my contacts').click();
  await captureWithText(phone, 'Lena Kim', 'phone-book');
  await phone.getField('Search contacts').fill('Zoe');
  await captureWithText(phone, 'Enter a number', 'phone-book-empty');
  await phone.getField('Search contacts').clear();
  await phone.getText('Lena Kim').click();
  await phone.getButton('Save and send code').click();
  await captureWithText(phone, /^Tick the box/, 'phone-form');
  await phone.getButton('Country: United States').click();
  await captureWithText(phone, 'Albania', 'countries');
  await phone.getField('Search countries').fill('Atlantis');
  await captureWithText(phone, /^No country/, 'countries-empty');
  await phone.getButton('Back').click();
  await phone.page.getByRole('checkbox').click();
  const {expireRequests} = await holdRequests(phone, /addSosPhoneContact/);
  await phone.getButton('Save and send code').click();
  await captureWithText(phone, 'Add a phone contact', 'phone-form-saving');
  await expireRequests();
  await phone.getToast().waitFor();
  await captureWithText(phone, 'Add a phone contact', 'phone-form-error');
});

test('setup with contacts', async ({backend, openPhone}) => {
  const sender = await createSender(backend);
  await addVerifiedUserContact(await sender.addUser(LONG_NAME), sender);
  await sender.invitePhone(ARABIC_NAME);
  await sender.addPhone();
  await sender.startSos({isTest: true});
  const inviter = await backend.createUser({displayName: 'Priya Shah'});
  await inviter.call('addSosUserContact', {userId: sender.userId});
  const phone = await openPhone(sender);
  await openSetup(phone);
  await captureWithText(phone, 'Priya Shah', 'setup');
  await phone.getText(/^Delivery depends/).scrollIntoViewIfNeeded();
  await captureWithText(phone, 'Sent', 'setup-test');
  await phone.getButton(`Stop alerts from ${LONG_NAME}`).click();
  await captureWithText(phone, 'Stop alerts', 'revoke-dialog');
});

test('setup problems', async ({backend, openPhone}) => {
  const sender = await createSender(backend);
  const {call, contactId} = await sender.addUser(ARABIC_NAME);
  await call('revokeSosConsent', {contactId});
  const {handle} = await sender.addUser();
  const phone = await openPhone(sender, {
    deniedPermissions: ['contacts', 'location'],
  });
  await openSetup(phone);
  await captureWithText(phone, ARABIC_NAME, 'setup-warnings');
  await phone.getButton('Pick from my contacts').click();
  await captureWithText(phone, 'Open Settings', 'phone-book-denied');
  await phone.getButton('Back').click();
  await phone.getButton('Find by handle').click();
  await phone.getField('Search by handle or name').fill(handle);
  await phone.getText(`@${handle}`).click();
  await captureWithText(phone, 'Send invitation', 'invite-user');
  await phone.confirmDialog('Cancel');
  await phone.getButton('Back').click();
  await phone.getButton('Enter a phone number').click();
  await phone.getField('Mobile number').fill('555');
  await phone.getButton('Save and send code').click();
  await captureWithText(phone, /isn’t a valid number/, 'phone-form-invalid');
});

test('setup that loads, fails and is full', async ({backend, openPhone}) => {
  const sender = await createSender(backend);
  for (const name of [LONG_NAME, ARABIC_NAME, 'Lena Kim', 'Jonas Reyes']) {
    await sender.addPhone(name);
  }
  const {phoneNumber, setGatewayMode} = createHandset();
  await setGatewayMode('failing');
  const phone = await openPhone(sender);
  await captureLoadingAndError(phone, 'sos/setup', {
    pattern: /sosContacts/,
    openScreen: async () => {
      await restartWithoutCache(phone);
      await phone.getByRole('heading', 'Channels').waitFor();
      await phone.openLink('sos/setup');
    },
  });
  await phone.getButton(`Remove ${LONG_NAME}`).click();
  await captureWithText(phone, /^They won’t get/, 'remove-dialog');
  await phone.confirmDialog('Cancel');

  await phone.getButton('Enter a phone number').click();
  await phone.getField('Name').fill('Grandma Rosa');
  await phone.getField('Mobile number').fill(phoneNumber);
  await phone.page.getByRole('checkbox').click();
  await phone.getButton('Save and send code').click();
  await phone.getText('Your list is full').scrollIntoViewIfNeeded();
  await captureWithText(phone, 'Needs a new code', 'setup-sms-failed');
});
