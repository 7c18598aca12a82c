import {addVerifiedUserContact} from '../../dev/seed/sos.js';
import {createChannel} from '../support/channels.js';
import {
  captureLoadingAndError,
  captureScreen,
  test,
} from '../support/screenshots.js';
import {createSender, POSITION} from '../support/sos.js';
import {
  ARABIC_NAME,
  captureWithText,
  LONG_NAME,
} from '../support/sosScreenshots.js';

test('received alert', async ({backend, openPhone}) => {
  const sender = await createSender(backend, LONG_NAME);
  const contact = await sender.addUser();
  await createChannel(contact, {name: 'Stage Crew'});
  const phone = await openPhone(contact);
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
  await captureLoadingAndError(phone, 'sos/received', {
    openScreen: () => phone.openLink('sos/alerts/unanswered'),
  });
});

test('two received alerts', async ({backend, openPhone}) => {
  const contact = await backend.createUser();
  for (const name of [LONG_NAME, ARABIC_NAME]) {
    const sender = await createSender(backend, name);
    await addVerifiedUserContact(sender, contact);
    await contact.call('acknowledgeSos', {eventId: await sender.startSos()});
  }
  const phone = await openPhone(contact);
  await phone.getButton('2 active SOS alerts').click();
  await captureWithText(phone, ARABIC_NAME, 'received-list');
  await phone.setDevice({isOnline: false});
  await phone.getText(ARABIC_NAME).click();
  await captureWithText(phone, /^Updated/, 'received-offline');
});
