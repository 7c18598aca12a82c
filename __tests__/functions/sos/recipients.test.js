import {submitPageForm} from '../../../functions/src/domain/sos/contactPage.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {
  createSender,
  MAP_URL,
  POSITION,
  readAlertNotifications,
} from '../../support/sos.js';

const ALERT_TEXTS = [expect.stringContaining(`Location: ${MAP_URL}`)];

const backend = createIsolatedBackend();
let sender;

const confirmOnPage = async handset =>
  submitPageForm(backend.context, await handset.fetchToken(), {
    action: 'confirm',
    code: await handset.fetchCode(),
  });

const setInclusion = ({contactId}, isIncluded) =>
  sender.call('setSosContactInclusion', {contactId, isIncluded});

beforeEach(async () => {
  sender = await createSender(backend);
});

test('skips pending, excluded and revoked contacts', async () => {
  await sender.invitePhone();
  await setInclusion(await sender.addUser(), false);
  const revoked = await sender.addUser();
  await revoked.call('revokeSosConsent', {contactId: revoked.contactId});

  const eventId = await sender.startSos();

  expect(await sender.readEvents()).toMatchObject([{recipientIds: []}]);
  expect(await backend.readCollection('sosDeliveries')).not.toContainEqual(
    expect.objectContaining({eventId}),
  );
});

test('alerts a contact who confirms during the SOS', async () => {
  const handset = await sender.invitePhone();
  await sender.startSos();

  await confirmOnPage(handset);

  expect(await handset.fetchAlertTexts()).toEqual(ALERT_TEXTS);
});

test('tells nothing to a contact who confirms after its end', async () => {
  const handset = await sender.invitePhone();
  await sender.call('endSos', {eventId: await sender.startSos()});

  await confirmOnPage(handset);

  expect(await handset.fetchAlertTexts()).toEqual([]);
});

test('alerts a contact once when parallel requests include them', async () => {
  const handset = await sender.addPhone();
  await setInclusion(handset, false);
  await sender.startSos();

  await Promise.all([setInclusion(handset, true), setInclusion(handset, true)]);

  expect(await handset.fetchAlertTexts()).toEqual(ALERT_TEXTS);
});

test('restores the alert of a contact who revokes and accepts again', async () => {
  const user = await sender.addUser();
  const {contactId, userId} = user;
  await sender.startSos();
  await user.call('revokeSosConsent', {contactId});
  await sender.call('reinviteSosContact', {contactId});

  await user.call('acceptSosInvitation', {contactId});

  expect(await sender.readEvents()).toMatchObject([{recipientIds: [userId]}]);
  expect(await readAlertNotifications(backend, user)).toMatchObject([
    {category: 'sos'},
  ]);
});

test('completes an interrupted confirmation at the next position update', async () => {
  const handset = await sender.invitePhone();
  const eventId = await sender.startSos();
  await backend.db
    .doc(`sosContacts/${handset.contactId}`)
    .update({state: 'verified'});

  await sender.sendPosition(eventId, POSITION);

  expect(await handset.fetchAlertTexts()).toEqual(ALERT_TEXTS);
});
