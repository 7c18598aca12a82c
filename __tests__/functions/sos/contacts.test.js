import {invitePhoneContact} from '../../../dev/seed/sos.js';
import sosController from '../../../functions/src/controllers/sos.js';
import {
  RECIPIENT_INVITATION_LIMIT,
  SENDER_INVITATION_LIMIT,
} from '../../../functions/src/domain/sos/invitations.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {createHandset, createSender} from '../../support/sos.js';

const backend = createIsolatedBackend();
let sender;

const readContact = ({contactId}) =>
  backend.readDocument(`sosContacts/${contactId}`);

const readInboxTexts = async ({userId}) =>
  (await backend.readCollection(`users/${userId}/notifications`)).map(
    ({body}) => body,
  );

const inviteNumber = (owner, phoneNumber, fields) =>
  invitePhoneContact(owner, {name: 'Lena', phoneNumber, ...fields});

const repeatTask = async (count, runTask) => {
  for (let index = 0; index < count; index += 1) {
    await runTask();
  }
};

beforeEach(async () => {
  backend.clock.setTime(Date.UTC(2027, 0, 8, 17, 39));
  sender = await createSender(backend);
});

test.each([false, undefined, 'true'])(
  'refuses a phone contact whose smsConsent is %p',
  async smsConsent => {
    const request = inviteNumber(sender, createHandset().phoneNumber, {
      smsConsent,
    });

    await expect(request).rejects.toMatchObject({
      details: {field: 'smsConsent'},
    });
  },
);

test('treats two spellings of a number as one contact', async () => {
  const contact = await sender.invitePhone();

  const result = await inviteNumber(
    sender,
    contact.phoneNumber.replace('+49151', '0151 / '),
    {regionCode: 'DE'},
  );

  expect(result).toEqual({contactId: contact.contactId, outcome: 'exists'});
  expect(await contact.fetchTexts()).toHaveLength(1);
});

test('stores a name that was edited after a lost response', async () => {
  const contact = await sender.invitePhone();

  await inviteNumber(sender, contact.phoneNumber, {name: 'Lena Vogel'});

  expect(await readContact(contact)).toMatchObject({name: 'Lena Vogel'});
});

test('accepts only one of two simultaneous fifth contacts', async () => {
  await repeatTask(4, sender.invitePhone);

  const results = await Promise.allSettled([
    sender.invitePhone(),
    sender.invitePhone(),
  ]);

  expect(results.map(({reason}) => reason?.code).sort()).toEqual([
    'sos-contact-limit',
    undefined,
  ]);
});

test('stores the number in no document that a client can read', async () => {
  const contact = await sender.addPhone();
  await sender.startSos();

  const documents = await Promise.all(
    [
      'sosContacts',
      'sosEvents',
      'sosDeliveries',
      `users/${sender.userId}/notifications`,
    ].map(backend.readCollection),
  );

  expect(JSON.stringify(documents)).not.toContain(contact.phoneNumber.slice(3));
});

test('reports an invitation that the gateway refused, and sends it on a retry', async () => {
  const handset = createHandset();
  await handset.setGatewayMode('failing');
  const firstResult = await inviteNumber(sender, handset.phoneNumber);
  await handset.setGatewayMode('normal');

  const secondResult = await inviteNumber(sender, handset.phoneNumber);

  expect([firstResult.outcome, secondResult.outcome]).toEqual([
    'sms-failed',
    'invited',
  ]);
});

test('limits the invitations to one number across senders', async () => {
  const {contactId, phoneNumber} = await sender.invitePhone();
  await repeatTask(RECIPIENT_INVITATION_LIMIT.maxCount - 1, () =>
    sender.call('reinviteSosContact', {contactId}),
  );

  const request = inviteNumber(await createSender(backend), phoneNumber);

  await expect(request).rejects.toMatchObject({code: 'rate-limited'});
});

test('limits the invitations of one sender', async () => {
  const {contactId} = await sender.invitePhone();
  await repeatTask(SENDER_INVITATION_LIMIT.maxCount - 1, () =>
    Promise.allSettled([sender.call('reinviteSosContact', {contactId})]),
  );

  await expect(sender.invitePhone()).rejects.toMatchObject({
    code: 'rate-limited',
  });
});

test('refuses the owner as their own contact', async () => {
  const request = sender.call('addSosUserContact', {userId: sender.userId});

  await expect(request).rejects.toMatchObject({code: 'invalid-input'});
});

test('does not let the owner accept on behalf of a contact', async () => {
  const {contactId} = await sender.invitePhone();

  const request = sender.call('acceptSosInvitation', {contactId});

  await expect(request).rejects.toMatchObject({code: 'not-allowed'});
});

test.each([
  'reinviteSosContact',
  'setSosContactInclusion',
  'removeSosContact',
  'acceptSosInvitation',
  'revokeSosConsent',
])('refuses %s from an outsider', async operationName => {
  const {contactId} = await sender.addUser();
  const outsider = await backend.createUser();

  const request = outsider.call(operationName, {contactId, isIncluded: false});

  await expect(request).rejects.toMatchObject({code: 'not-allowed'});
});

test('tells the owner once when a contact revokes', async () => {
  const {call, contactId} = await sender.addUser();

  await repeatTask(2, () => call('revokeSosConsent', {contactId}));

  expect((await readInboxTexts(sender)).sort()).toEqual([
    'Maya Okafor will get your SOS alerts.',
    'Maya Okafor won’t get your SOS alerts.',
  ]);
});

test('ignores a replayed acceptance after a revocation', async () => {
  const {call, contactId} = await sender.addUser();
  await call('revokeSosConsent', {contactId});

  const request = call('acceptSosInvitation', {contactId});

  await expect(request).rejects.toMatchObject({code: 'not-found'});
});

test('keeps a contact verified when a new invitation crosses its acceptance', async () => {
  const contact = await sender.addPhone();

  await sender.call('reinviteSosContact', {contactId: contact.contactId});

  expect(await readContact(contact)).toMatchObject({state: 'verified'});
});

test('removes a contact whom the owner blocks', async () => {
  const contact = await sender.addUser();

  await sender.call('blockUser', {userId: contact.userId});

  expect(await readContact(contact)).toBeNull();
});

describe('account deletion', () => {
  const deleteUserData = ({userId}) =>
    repeatTask(2, () => sosController.deleteUserData(backend.context, userId));

  const readSosData = async () =>
    JSON.stringify(
      await Promise.all(
        [
          'sosContacts',
          'sosPhones',
          'sosLinks',
          'sosEvents',
          'sosDeliveries',
        ].map(backend.readCollection),
      ),
    );

  test('leaves nothing of a sender', async () => {
    await sender.addPhone();
    await sender.addUser();
    await sender.startSos();

    await deleteUserData(sender);

    expect(await readSosData()).not.toContain(sender.userId);
  });

  test('leaves nothing of a contact, and tells the owner', async () => {
    const contact = await sender.addUser();
    await contact.call('acknowledgeSos', {eventId: await sender.startSos()});

    await deleteUserData(contact);

    expect(await readSosData()).not.toContain(contact.userId);
    expect(await readInboxTexts(sender)).toContainEqual(
      expect.stringContaining('deleted their account'),
    );
  });
});
