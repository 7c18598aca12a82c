import {DAY_MS} from '../../../functions/shared/time.js';
import {handlePageRequest} from '../../../functions/src/controllers/sosPage/handlePageRequest.js';
import {
  ENDED_LINK_LIFETIME_MS,
  readPageView,
  submitPageForm,
} from '../../../functions/src/domain/sos/contactPage.js';
import {CODE_LIFETIME_MS} from '../../../functions/src/domain/sos/verification.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {createSender, POSITION} from '../../support/sos.js';

const backend = createIsolatedBackend();
let sender;
let contact;
let token;

const readView = () => readPageView(backend.context, token);
const submitForm = (action, code) =>
  submitPageForm(backend.context, token, {action, code});
const readContactState = async () =>
  (await backend.readDocument(`sosContacts/${contact.contactId}`)).state;

beforeEach(async () => {
  backend.clock.setTime(Date.UTC(2027, 0, 8, 17, 39));
  sender = await createSender(backend);
});

describe('an invitation link', () => {
  let code;

  const submitWrongCodes = count =>
    Promise.all(
      Array.from({length: count}, () =>
        submitForm('confirm', code === '000000' ? '000001' : '000000'),
      ),
    );

  beforeEach(async () => {
    contact = await sender.invitePhone();
    token = await contact.fetchToken();
    code = await contact.fetchCode();
  });

  test('confirms nothing by being opened', async () => {
    expect(await readView()).toMatchObject({name: 'invitation'});
    expect(await readContactState()).toBe('pending');
  });

  test('stores only a hash of the code', async () => {
    const secrets = await backend.readDocument(
      `sosPhones/${contact.contactId}`,
    );

    expect(secrets).toEqual({
      id: contact.contactId,
      phone: contact.phoneNumber,
      codeHash: expect.stringMatching(/^[\da-f]{32}$/),
      attemptCount: 0,
    });
  });

  test('accepts the code as pasted, on the fifth attempt', async () => {
    await submitWrongCodes(4);
    await submitForm('confirm', '12');

    await submitForm('confirm', ` ${code.slice(0, 3)} ${code.slice(3)}\u200e`);

    expect(await readContactState()).toBe('verified');
  });

  test('compares only 5 of 8 parallel guesses, and then refuses the code', async () => {
    const results = await submitWrongCodes(8);

    expect(results.filter(result => result === 'wrong')).toHaveLength(5);
    expect(await submitForm('confirm', code)).toBe('expired');
  });

  test.each([
    [CODE_LIFETIME_MS - 1, 'confirmed'],
    [CODE_LIFETIME_MS, 'expired'],
  ])('after %i ms the code is %s', async (elapsedMs, expected) => {
    backend.clock.advance(elapsedMs);

    expect(await submitForm('confirm', code)).toBe(expected);
  });

  test('accepts the code of a new invitation after a lockout', async () => {
    await submitWrongCodes(5);

    await sender.call('reinviteSosContact', {contactId: contact.contactId});

    expect(await submitForm('confirm', await contact.fetchCode())).toBe(
      'confirmed',
    );
  });

  test('accepts the code of an SMS that the gateway did not confirm', async () => {
    await contact.setGatewayMode('disconnecting');
    const {outcome} = await sender.call('reinviteSosContact', {
      contactId: contact.contactId,
    });

    const result = await submitForm('confirm', await contact.fetchCode());

    expect([outcome, result]).toEqual(['sms-unconfirmed', 'confirmed']);
  });

  test('still revokes a year later', async () => {
    await submitForm('confirm', code);
    backend.clock.setTime(Date.UTC(2028, 0, 8));

    await submitForm('revoke');

    expect(await readContactState()).toBe('revoked');
  });
});

describe('an alert link', () => {
  let eventId;

  beforeEach(async () => {
    contact = await sender.addPhone();
    eventId = await sender.startSos();
    token = await contact.fetchToken();
  });

  test('shows the latest position without marking the alert as seen', async () => {
    await readView();
    await sender.sendPosition(eventId, {...POSITION, lat: 48});

    expect(await readView()).toMatchObject({
      position: {lat: 48},
      isSeen: false,
    });
  });

  test('still shows the last position after the phone was silent for 3 days', async () => {
    backend.clock.advance(3 * DAY_MS);

    expect(await readView()).toMatchObject({position: {lat: POSITION.lat}});
  });

  test('expires a day after the SOS ended', async () => {
    await sender.call('endSos', {eventId});

    backend.clock.advance(ENDED_LINK_LIFETIME_MS);

    expect(await readView()).toMatchObject({name: 'linkExpired'});
  });

  test.each([
    ['ended', () => sender.call('endSos', {eventId})],
    [
      'superseded',
      () => {
        backend.clock.advance(1000);
        return sender.startSos();
      },
    ],
    ['revoked', () => submitForm('revoke')],
    ['linkExpired', () => backend.clock.advance(30 * DAY_MS)],
    [
      'notFound',
      () => sender.call('removeSosContact', {contactId: contact.contactId}),
    ],
  ])('hides the position once it is %s', async (expectedName, endAccess) => {
    await endAccess();

    const {name, position} = await readView();

    expect({name, position}).toEqual({name: expectedName, position: undefined});
  });
});

test('does not say "no emergency" on a test link during an SOS', async () => {
  contact = await sender.addPhone();
  await sender.startSos({isTest: true});
  token = await contact.fetchToken();

  await sender.startSos();

  expect(await readView()).toMatchObject({name: 'superseded'});
});

test('keeps the page refreshing while the database is unavailable', async () => {
  const db = {
    doc: () => ({get: () => Promise.reject(new Error('UNAVAILABLE'))}),
  };
  let html;
  const response = {
    set: () => response,
    status: () => response,
    send: body => (html = body),
  };

  await handlePageRequest({...backend.context, db}, {path: '/'}, response);

  expect(html).toContain('http-equiv="refresh"');
});
