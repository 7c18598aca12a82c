import {addVerifiedUserContact} from '../../dev/seed/sos.js';
import {captureScreen, expect, test} from '../support/screenshots.js';
import {createSender, POSITION} from '../support/sos.js';
import {
  declareSafe,
  loadContacts,
  openSetup,
  sendSosNow,
} from '../support/sosPhones.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh von Bergen';
const ARABIC_NAME = 'ليلى الحسيني';

const captureWithText = async (phone, text, name) => {
  await expect(phone.getText(text).first()).toBeVisible();
  await captureScreen(phone, `sos/${name}`);
};

test('first setup', async ({backend, openPhone}) => {
  const phone = await openPhone(await createSender(backend), {
    deniedPermissions: ['notifications'],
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

test('own alert', async ({backend, openPhone}) => {
  const sender = await createSender(backend);
  const contact = await sender.addUser();
  await sender.addPhone();
  const handset = await sender.addPhone('Jonas Reyes');
  const phone = await openPhone(sender);
  await loadContacts(phone);
  await phone.setDevice({isOnline: false});
  await sendSosNow(phone);
  await captureWithText(phone, 'Not sent – no connection', 'unsent');

  await handset.setGatewayMode('failing');
  await phone.setDevice({isOnline: true});
  await expect(phone.getText('retrying')).toBeVisible();
  const [{id: eventId}] = await sender.readEvents();
  await contact.call('acknowledgeSos', {eventId});
  await captureWithText(phone, 'Seen', 'active');

  await phone.setDevice({isOnline: false});
  await declareSafe(phone);
  await captureWithText(phone, 'No connection yet', 'ending');
  await phone.setDevice({isOnline: true});
  await captureWithText(phone, 'Your SOS has ended', 'ended');
});

test('alert that reaches no one', async ({backend, openPhone}) => {
  const sender = await createSender(backend);
  await sender.invitePhone(ARABIC_NAME);
  const {contactId, setGatewayMode} = await sender.addPhone(LONG_NAME);
  await sender.call('setSosContactInclusion', {contactId, isIncluded: false});
  await setGatewayMode('failing');
  const phone = await openPhone(sender, {deniedPermissions: ['location']});
  await loadContacts(phone);
  await phone.getButton('SOS').click();
  await captureWithText(phone, 'No one to alert yet', 'pending-contact');
  await phone.page.route('**/earshot-api', () => {});
  await phone.getButton('Send to whoever confirms').click();
  await captureWithText(phone, 'SOS not sent yet', 'slow');
  await phone.page.unrouteAll({behavior: 'ignoreErrors'});
  await phone.restartApp();
  await captureWithText(phone, /^No one is getting/, 'no-recipients');
  await sender.call('setSosContactInclusion', {contactId, isIncluded: true});
  await captureWithText(phone, /^No one has been reached/, 'none-sent');
  await phone.getButton('I’m safe').click();
  await captureWithText(phone, 'End your SOS?', 'end-dialog');
});

test('countdown', async ({backend, openPhone}) => {
  const sender = await createSender(backend);
  await sender.addUser();
  const phone = await openPhone(sender);
  await loadContacts(phone);
  // Holds the countdown at its first second.
  await phone.page.evaluate(() => {
    window.setInterval = () => 0;
  });
  await phone.openLink('sos/status');
  await captureWithText(phone, 'No SOS is active', 'idle');
  await phone.getButton('Start SOS').click();
  await captureWithText(phone, 'About to send SOS', 'countdown');
});

test('received alert', async ({backend, openPhone}) => {
  const sender = await createSender(backend, LONG_NAME);
  const phone = await openPhone(await sender.addUser());
  const eventId = await sender.startSos({position: null});
  await captureWithText(phone, `SOS from ${LONG_NAME}`, 'received-no-location');
  await sender.sendPosition(eventId, {...POSITION, accuracyM: 35});
  await captureWithText(phone, 'Live location', 'received');
  await phone.getButton('Back').click();
  await captureScreen(phone, 'sos/received-dock');

  await phone.getButton(`SOS from ${LONG_NAME}`).click();
  await sender.call('endSos', {eventId});
  await captureWithText(phone, 'This SOS has ended', 'received-ended');
  await sender.startSos({isTest: true});
  await captureWithText(phone, 'This is only a test', 'received-test');
  await sender.startSos({
    position: {...POSITION, accuracyM: 900, measuredAt: Date.now() - 1500000},
  });
  await captureWithText(phone, 'Last known location', 'received-stale');
  await phone.getButton('Back').click();
  await captureWithText(phone, 'A newer SOS is active', 'received-superseded');
  await phone.openLink('sos/alerts/unknown');
  await captureWithText(phone, /no longer shared with you/, 'received-denied');
  await phone.setDevice({isOnline: false});
  await phone.openLink('sos/alerts/offline');
  await captureWithText(phone, 'Try again', 'received-error');
});
