import {inspect} from 'node:util';
import {HOST} from '../../../dev/environment.js';
import {
  MAX_ATTEMPT_COUNT,
  MAX_UNCONFIRMED_COUNT,
  RETRY_DELAY_MS,
  retryDueDeliveries,
} from '../../../functions/src/domain/sos/deliveries.js';
import {LEASE_DURATION_MS} from '../../../functions/src/domain/sos/deliveryClaims.js';
import {createSmsGateway} from '../../../functions/src/gateways/sms.js';
import {
  createIsolatedBackend,
  createUniqueId,
  fetchSmsMessages,
  ports,
} from '../../support/backend.js';
import {createSender, MAP_URL} from '../../support/sos.js';

const backend = createIsolatedBackend();
const {sms} = backend.context;
let sender;
let contact;
let eventId;

const getDeliveryPath = ({contactId}) =>
  `sosDeliveries/${eventId}_${contactId}`;

const readDelivery = recipient =>
  backend.readDocument(getDeliveryPath(recipient));

const runScheduleAfter = durationMs => {
  backend.clock.advance(durationMs);
  return retryDueDeliveries(backend.context);
};

/** Holds the next SMS to contact. Resolves then, with the function that releases it. */
const holdNextSms = () =>
  new Promise(resolveHeld => {
    backend.context.sms = {
      send: async (phoneNumber, text) => {
        if (phoneNumber === contact.phoneNumber) {
          backend.context.sms = sms;
          await new Promise(resolveHeld);
        }
        await sms.send(phoneNumber, text);
      },
    };
  });

beforeEach(async () => {
  backend.clock.setTime(Date.UTC(2027, 0, 8, 17, 39));
  backend.context.sms = sms;
  sender = await createSender(backend);
  contact = await sender.addPhone();
  eventId = createUniqueId();
});

test('delivers once after an SMTP outage, with the original time', async () => {
  await contact.setGatewayMode('failing');
  await sender.startSos({eventId});
  await runScheduleAfter(RETRY_DELAY_MS);
  expect(await readDelivery(contact)).toMatchObject({
    state: 'failed',
    attemptCount: 2,
  });

  await contact.setGatewayMode('normal');
  await Promise.all([runScheduleAfter(600000), runScheduleAfter(0)]);

  expect(await readDelivery(contact)).toMatchObject({
    state: 'sent',
    nextAttemptAt: null,
  });
  expect(await contact.fetchAlertTexts()).toEqual([
    expect.stringMatching(/9:39 AM PST.*delayed by 10 min/s),
  ]);
});

test('sends to every contact at the same time', async () => {
  const otherContact = await sender.addPhone();
  const releaseFunctions = [];
  backend.context.sms = {
    send: () =>
      new Promise(resolve => {
        if (releaseFunctions.push(resolve) === 2) {
          releaseFunctions.forEach(releaseSms => releaseSms());
        }
      }),
  };

  await sender.startSos({eventId});

  expect(await readDelivery(otherContact)).toMatchObject({state: 'sent'});
});

test('sends an alert again when the instance that leased it never finishes', async () => {
  const heldSms = holdNextSms();
  sender.startSos({eventId});
  await heldSms;
  expect(await readDelivery(contact)).toMatchObject({state: 'queued'});

  await runScheduleAfter(LEASE_DURATION_MS);

  expect(await contact.fetchAlertTexts()).toHaveLength(1);
});

test('sends "is safe" after an alert that is still in transit', async () => {
  const heldSms = holdNextSms();
  const start = sender.startSos({eventId});
  const releaseSms = await heldSms;

  await sender.call('endSos', {eventId});
  releaseSms();
  await start;

  expect(await contact.fetchAlertTexts()).toEqual([
    expect.stringContaining('sent an SOS'),
    expect.stringContaining('is safe'),
  ]);
});

test('sends only "is safe" when the SOS ended during an outage', async () => {
  await contact.setGatewayMode('failing');
  await sender.startSos({eventId});
  await sender.call('endSos', {eventId});

  await contact.setGatewayMode('normal');
  await runScheduleAfter(RETRY_DELAY_MS);

  expect(await contact.fetchAlertTexts()).toEqual([
    expect.stringContaining('is safe'),
  ]);
});

test('does not retry a "no emergency" test during an SOS', async () => {
  await contact.setGatewayMode('failing');
  await sender.startSos({eventId, isTest: true});
  await contact.setGatewayMode('normal');
  await sender.startSos();

  await runScheduleAfter(RETRY_DELAY_MS);

  expect(await contact.fetchAlertTexts()).toEqual([
    expect.stringContaining('sent an SOS'),
  ]);
  expect(await readDelivery(contact)).toMatchObject({state: 'failed'});
});

test('stops retrying after the last attempt', async () => {
  await contact.setGatewayMode('failing');
  await sender.startSos({eventId});
  await backend.db
    .doc(getDeliveryPath(contact))
    .update({attemptCount: MAX_ATTEMPT_COUNT - 1});

  await runScheduleAfter(RETRY_DELAY_MS);

  expect(await readDelivery(contact)).toMatchObject({
    state: 'failed',
    nextAttemptAt: null,
  });
});

describe('an alert whose gateway reply is lost', () => {
  const exhaustRetries = async () => {
    for (let index = 0; index < MAX_UNCONFIRMED_COUNT; index += 1) {
      await runScheduleAfter(RETRY_DELAY_MS);
    }
  };

  beforeEach(async () => {
    await contact.setGatewayMode('disconnecting');
    await sender.startSos({eventId});
  });

  test('is repeated with a note, under the same Message-ID', async () => {
    await contact.setGatewayMode('normal');

    await runScheduleAfter(RETRY_DELAY_MS);

    const [, original, repetition] = await fetchSmsMessages(
      contact.phoneNumber,
    );
    expect(repetition.text).toContain('You may have had this text already.');
    expect(repetition.source).toContain(
      original.source.match(/Message-ID: .*/)[0],
    );
  });

  test('stops repeating, and is not reported as sent', async () => {
    await exhaustRetries();

    expect(await contact.fetchAlertTexts()).toHaveLength(MAX_UNCONFIRMED_COUNT);
    expect(await readDelivery(contact)).toMatchObject({
      state: 'failed',
      nextAttemptAt: null,
    });
  });

  test('is still followed by "is safe"', async () => {
    await exhaustRetries();
    await contact.setGatewayMode('normal');

    await sender.call('endSos', {eventId});

    expect((await contact.fetchAlertTexts()).at(-1)).toMatch(/is safe.*PST\.$/);
  });
});

describe('the SMS gateway', () => {
  test('keeps links and non-Latin text unencoded in the mail body', async () => {
    const text = `${'ليلى '.repeat(20)}${MAP_URL}`;

    await sms.send(contact.phoneNumber, text);

    expect((await fetchSmsMessages(contact.phoneNumber)).at(-1)).toMatchObject({
      text,
      source: expect.stringContaining(text),
    });
  });

  test('keeps the number out of an error that quotes it', async () => {
    await contact.setGatewayMode('failing');

    const error = await sms
      .send(contact.phoneNumber, 'Text')
      .catch(reason => reason);

    expect(error.message).toContain('responseCode 451');
    expect(inspect(error)).not.toContain(contact.phoneNumber.slice(3));
  });

  test('times out on a server that stops answering', async () => {
    await contact.setGatewayMode('hanging');
    const gateway = createSmsGateway({
      smtpUrl: `smtp://${HOST}:${ports.smtp}`,
      gatewayDomain: 'sms.test',
      fromAddress: 'alerts@earshot.test',
      timeoutMs: 500,
    });

    await expect(
      gateway.send(contact.phoneNumber, 'Text'),
    ).rejects.toMatchObject({
      message: expect.stringContaining('ETIMEDOUT'),
      isUnconfirmed: false,
    });
  });
});
