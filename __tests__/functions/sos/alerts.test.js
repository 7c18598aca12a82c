import {DAY_MS, MINUTE_MS} from '../../../functions/shared/time.js';
import {
  ALERT_LIMIT,
  TEST_ALERT_LIMIT,
} from '../../../functions/src/domain/sos/events.js';
import {createIsolatedBackend, createUniqueId} from '../../support/backend.js';
import {
  createSender,
  MAP_URL,
  POSITION,
  readAlertNotifications,
} from '../../support/sos.js';

const NOW_MS = Date.UTC(2027, 0, 8, 17, 39);
const ALERT_TEXT = `Alex Kim sent an SOS at 9:39 AM PST. Location: ${MAP_URL}`;
const SAFE_TEXT = 'Alex Kim is safe and ended the SOS sent at 9:39 AM PST.';

const backend = createIsolatedBackend();
let sender;

const readEvent = eventId => backend.readDocument(`sosEvents/${eventId}`);

const readAlertPushes = async user =>
  (await readAlertNotifications(backend, user)).map(({body}) => body);

beforeEach(async () => {
  backend.clock.setTime(NOW_MS);
  sender = await createSender(backend);
});

test('alerts each contact once, however often the request is replayed', async () => {
  const phone = await sender.addPhone();
  const user = await sender.addUser();
  const eventId = createUniqueId();

  await Promise.all([sender.startSos({eventId}), sender.startSos({eventId})]);
  await sender.startSos({eventId});

  expect(await phone.fetchAlertTexts()).toEqual([
    expect.stringContaining(ALERT_TEXT),
  ]);
  expect(await readAlertPushes(user)).toEqual([ALERT_TEXT]);
});

test('texts the first position that follows an alert without one', async () => {
  const phone = await sender.addPhone();
  const eventId = await sender.startSos({position: null});

  await sender.sendPosition(eventId, POSITION);
  await sender.sendPosition(eventId, {...POSITION, lat: 48});

  expect(await phone.fetchAlertTexts()).toEqual([
    expect.stringContaining('location unavailable'),
    expect.stringContaining(MAP_URL),
  ]);
});

test('sounds the alarm for the alert, and not for its updates', async () => {
  const user = await sender.addUser();
  const readCategories = async () =>
    (await readAlertNotifications(backend, user)).map(({category}) => category);
  const eventId = await sender.startSos({position: null});

  await sender.sendPosition(eventId, POSITION);
  expect(await readCategories()).toEqual(['sos', 'sosUpdates']);

  await sender.call('endSos', {eventId});
  expect(await readCategories()).toEqual(['sosUpdates']);
});

test('labels an old position with its age, and follows it with a current one', async () => {
  const phone = await sender.addPhone();
  const position = {...POSITION, lat: 10, measuredAt: NOW_MS - 25 * MINUTE_MS};

  await sender.sendPosition(await sender.startSos({position}), POSITION);

  expect(await phone.fetchAlertTexts()).toEqual([
    expect.stringContaining('This location is 25 min old.'),
    expect.stringContaining(MAP_URL),
  ]);
});

test('ignores a position that is older than the stored one', async () => {
  const eventId = await sender.startSos();

  await sender.sendPosition(eventId, {
    ...POSITION,
    lat: 10,
    measuredAt: NOW_MS - 1,
  });

  expect(await readEvent(eventId)).toMatchObject({lastLat: POSITION.lat});
});

test.each([-400 * DAY_MS, 400 * DAY_MS])(
  'keeps the original time of a late alert when the phone’s clock is off by %i ms',
  async offsetMs => {
    const sentAt = NOW_MS + offsetMs;
    const eventId = await sender.startSos({
      sentAt,
      startedAt: sentAt - 20 * MINUTE_MS,
      position: {...POSITION, measuredAt: sentAt},
    });

    expect(await readEvent(eventId)).toMatchObject({
      startedAt: NOW_MS - 20 * MINUTE_MS,
      locatedAt: NOW_MS,
    });
  },
);

test.each([
  [{timeZone: 'Mars/Olympus'}, '5:39 PM UTC'],
  [{timeZone: null}, '5:39 PM UTC'],
  [{position: {...POSITION, accuracyM: -1}}, ALERT_TEXT],
  [{startedAt: 0}, ALERT_TEXT],
])('sends the alert despite %j', async (fields, expectedText) => {
  const user = await sender.addUser();

  await sender.startSos(fields);

  expect(await readAlertPushes(user)).toEqual([
    expect.stringContaining(expectedText),
  ]);
});

test('drops an impossible accuracy', async () => {
  const position = {...POSITION, accuracyM: 1e300};

  const eventId = await sender.startSos({position});

  expect(await readEvent(eventId)).toMatchObject({accuracyM: null});
});

test('tells each contact once that the SOS ended, and erases the position', async () => {
  const phone = await sender.addPhone();
  const user = await sender.addUser();
  const eventId = await sender.startSos();

  await sender.call('endSos', {eventId});
  await sender.call('endSos', {eventId});
  await sender.sendPosition(eventId, POSITION);

  expect((await phone.fetchAlertTexts()).slice(1)).toEqual([SAFE_TEXT]);
  expect(await readAlertPushes(user)).toEqual([SAFE_TEXT]);
  expect(await readEvent(eventId)).toMatchObject({
    lastLat: null,
    lastLng: null,
  });
});

test('alerts no one when the alert arrives after its end', async () => {
  const user = await sender.addUser();
  const eventId = createUniqueId();

  const result = await sender.call('endSos', {eventId});
  await sender.startSos({eventId});

  expect(result).toEqual({state: 'cancelled'});
  expect(await readAlertPushes(user)).toEqual([]);
});

test('never says "is safe" while a newer SOS is active', async () => {
  const user = await sender.addUser();
  const eventId = await sender.startSos({position: {...POSITION, lat: 10}});
  backend.clock.advance(1000);

  await sender.startSos();
  await sender.call('endSos', {eventId});

  expect(await readAlertPushes(user)).toEqual([ALERT_TEXT]);
});

test('keeps an SOS active when the request of the one it replaced arrives late', async () => {
  const replacedEventId = createUniqueId();
  const eventId = await sender.startSos({replacedEventId});
  backend.clock.advance(1000);

  await sender.startSos({eventId: replacedEventId});

  expect(await readEvent(eventId)).toMatchObject({state: 'active'});
});

test('withdraws the position from a contact who revokes', async () => {
  const user = await sender.addUser();
  const eventId = await sender.startSos();

  await user.call('revokeSosConsent', {contactId: user.contactId});

  expect(await readEvent(eventId)).toMatchObject({recipientIds: []});
  expect(await readAlertPushes(user)).toEqual([]);
});

test.each(['startSos', 'updateSosPosition', 'endSos'])(
  'refuses %s for another user’s event',
  async operationName => {
    const user = await sender.addUser();
    const eventId = await sender.startSos();
    const position = {...POSITION, measuredAt: 0};

    const request = user.call(operationName, {
      eventId,
      position,
      startedAt: 0,
      sentAt: 0,
    });

    await expect(request).rejects.toMatchObject({code: 'not-allowed'});
  },
);

test('marks a test alert as a test, and leaves out the position', async () => {
  const user = await sender.addUser();

  const eventId = await sender.startSos({isTest: true});

  expect(await readAlertPushes(user)).toEqual([
    expect.stringMatching(/^TEST, no emergency/),
  ]);
  expect(await readEvent(eventId)).toMatchObject({lastLat: null});
});

test('refuses a test alert during an SOS', async () => {
  await sender.startSos();

  await expect(sender.startSos({isTest: true})).rejects.toMatchObject({
    code: 'sos-test-during-alert',
  });
});

test('limits test alerts without limiting a real one', async () => {
  for (let index = 0; index < TEST_ALERT_LIMIT.maxCount; index += 1) {
    await sender.startSos({isTest: true});
  }

  await expect(sender.startSos({isTest: true})).rejects.toMatchObject({
    code: 'rate-limited',
  });
  expect(await readEvent(await sender.startSos())).toMatchObject({
    state: 'active',
  });
});

test('accepts a rate-limited alert in the next window', async () => {
  for (let index = 0; index < ALERT_LIMIT.maxCount; index += 1) {
    await sender.startSos();
  }
  const eventId = createUniqueId();
  await expect(sender.startSos({eventId})).rejects.toMatchObject({
    code: 'rate-limited',
  });

  backend.clock.advance(ALERT_LIMIT.windowMs);
  await sender.startSos({eventId});

  expect(await readEvent(eventId)).toMatchObject({state: 'active'});
});
