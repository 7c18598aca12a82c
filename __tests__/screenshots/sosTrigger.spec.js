import {expect, test} from '../support/screenshots.js';
import {createSender} from '../support/sos.js';
import {declareSafe, loadContacts, sendSosNow} from '../support/sosPhones.js';
import {
  ARABIC_NAME,
  captureWithText,
  LONG_NAME,
} from '../support/sosScreenshots.js';

const RATE_LIMIT_RESPONSE = {
  status: 429,
  json: {
    error: {status: 'RESOURCE_EXHAUSTED', details: {code: 'rate-limited'}},
  },
};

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

test('sent alert', async ({backend, openPhone}) => {
  const sender = await createSender(backend);
  await sender.addUser(ARABIC_NAME);
  await sender.addPhone(LONG_NAME);
  const phone = await openPhone(sender);
  await sendSosNow(phone);
  await captureWithText(phone, 'Sent', 'sent');
  await phone.setDevice({isOnline: false});
  await captureWithText(phone, /^You’re offline/, 'sent-offline');
  await phone.getButton('Back').click();
  await captureWithText(phone, 'Active', 'sent-dock');
});

test('unseen alert from another device', async ({backend, openPhone}) => {
  const sender = await createSender(backend);
  await sender.addUser();
  const eventId = await sender.startSos({position: null});
  await backend.db.doc(`sosEvents/${eventId}`).update({createdAt: new Date(0)});
  const phone = await openPhone(sender, {position: null});
  await phone.openLink('sos/status');
  await captureWithText(phone, /^No one has marked/, 'unseen');
  await phone.getText('Share this phone’s location').click();
  await captureWithText(phone, /^Still searching/, 'locating');
});

test('rate-limited and cancelled alert', async ({backend, openPhone}) => {
  const sender = await createSender(backend);
  await sender.addPhone();
  const phone = await openPhone(sender);
  await phone.page.route('**/earshot-api', route =>
    route.request().postData().includes('"startSos"')
      ? route.fulfill(RATE_LIMIT_RESPONSE)
      : route.fallback(),
  );
  await sendSosNow(phone);
  await captureWithText(phone, /too many alerts/, 'rate-limited');
  await declareSafe(phone);
  await captureWithText(phone, 'SOS cancelled', 'cancelled');
});
