import fc from 'fast-check';
import {getTestRecoveryCode} from '../../../dev/fakes/recoveryCodes';
import {DomainError} from '../../../functions/shared/errors';
import {createKeyring} from '../../../src/crypto/keyring';
import {decryptMessage} from '../../../src/crypto/messageCipher';
import {createOutbox} from '../../../src/outbox/createOutbox';
import {createSendMessageHandler} from '../../../src/outbox/handlers/sendMessage';
import {createJsonStorage} from '../../../src/storage/jsonStorage';
import {enqueueMessage} from '../../../src/store/chats/messageJobs';
import {createChatFixture} from '../../support/chatFixtures';
import {createFakeServices} from '../../support/fakeServices';

const FAULTS = ['lostRequest', 'lostAcknowledgement'];

const rotateKey = server => {
  server.chat = {...server.chat, keyVersion: server.chat.keyVersion + 1};
};

/** Applies the two rules that concern delivery: create only, and no stale key. */
const createServer = async () => {
  const {chat} = await createChatFixture();
  const keyRecords = {};
  const server = {
    chat,
    keyRecords,
    messages: [],
    faults: [],
    pendingRotationCount: 0,
  };
  const isStored = messageId =>
    server.messages.some(({id}) => id === messageId);

  const writeMessage = async (chatId, id, fields) => {
    const fault = server.faults.shift();
    if (fault !== 'lostRequest') {
      if (isStored(id) || fields.keyVersion !== server.chat.keyVersion) {
        throw new DomainError('not-allowed', 'The rules denied the write');
      }
      server.messages.push({id, ...fields});
      // One rotation a message, so slow encryption cannot exhaust MAX_WRITE_COUNT.
      if (server.pendingRotationCount > 0) {
        server.pendingRotationCount -= 1;
        rotateKey(server);
      }
    }
    if (fault) {
      throw new DomainError('timeout', fault);
    }
  };

  server.repositories = {
    messages: {writeMessage},
    chats: {readChat: async () => chat},
    callOperation: async (name, {messageId}) =>
      name === 'rotateChatKey'
        ? rotateKey(server)
        : {isStored: isStored(messageId), chat: server.chat},
    chatKeys: {
      fetchKeyRecord: async (chatId, keyVersion) => keyRecords[keyVersion],
      publishKeyRecord: async record =>
        (keyRecords[record.keyVersion] ??= {
          ...record,
          creatorId: 'alex',
          identityKeys: {...chat.identityKeys},
        }),
    },
  };
  return server;
};

const createTestKeyring = ({repositories}, userId) =>
  createKeyring({
    userId,
    subtle: crypto.subtle,
    keychain: {getSecret: async () => getTestRecoveryCode(userId)},
    cache: {
      readEntry: async () => null,
      writeEntry: () => {},
      removeEntry: () => {},
    },
    repository: repositories.chatKeys,
  });

/** Returns a phone whose storage outlasts restartApp. */
const createPhone = async server => {
  const storage = createJsonStorage(
    createFakeServices().services.keyValueStorage,
    'alex',
  );
  const phone = {
    restartApp: async () => {
      phone.outbox?.stopOutbox();
      await jest.advanceTimersByTimeAsync(0);
      const sendMessage = createSendMessageHandler({
        userId: 'alex',
        services: {subtle: crypto.subtle},
        repositories: server.repositories,
        keyring: createTestKeyring(server, 'alex'),
      });
      phone.outbox = createOutbox({storage, handlers: {sendMessage}});
      await phone.outbox.loadJobs();
      phone.outbox.setOnline(true);
    },
    sendText: text =>
      enqueueMessage({chatId: server.chat.id, content: {kind: 'text', text}})(
        null,
        null,
        phone,
      ),
  };
  await phone.restartApp();
  return phone;
};

const readReceivedTexts = async server => {
  const keyring = createTestKeyring(server, 'maya');
  const texts = [];
  for (const message of server.messages) {
    const chatKey = await keyring.loadChatKey(
      server.chat.id,
      message.keyVersion,
    );
    texts.push((await decryptMessage(crypto.subtle, message, chatKey)).text);
  }
  return texts;
};

/** subtle answers in real time, so an attempt can outlast every fake timer. */
const runPendingJobs = async ({outbox}) => {
  while (outbox.getJobs().some(({status}) => status === 'pending')) {
    await jest.advanceTimersToNextTimerAsync();
  }
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('delivers 200 messages once each and in order through seeded faults', async () => {
  const server = await createServer();
  const phone = await createPhone(server);
  const texts = Array.from({length: 200}, (_, index) => `Message ${index}`);
  const sampleValues = arbitrary =>
    fc.sample(arbitrary, {seed: 5, numRuns: texts.length});
  server.faults = sampleValues(
    fc.array(fc.constantFrom(...FAULTS), {maxLength: 2}),
  ).flatMap(faults => [...faults, null]);
  const clockTimesMs = sampleValues(fc.integer({min: 0, max: 4e12}));
  const events = sampleValues(
    fc.constantFrom(
      () => phone.outbox.setOnline(false),
      () => phone.outbox.setOnline(true),
      () => phone.restartApp(),
      () => (server.pendingRotationCount += 1),
      ...[0, 500, 2000, 8000].map(
        delayMs => () => jest.advanceTimersByTimeAsync(delayMs),
      ),
    ),
  );

  for (const [index, text] of texts.entries()) {
    jest.setSystemTime(clockTimesMs[index]);
    await phone.sendText(text);
    await events[index]();
  }
  phone.outbox.setOnline(true);
  await runPendingJobs(phone);

  expect(await readReceivedTexts(server)).toEqual(texts);
  expect(phone.outbox.getJobs()).toEqual([]);
});

test('encrypts again when the key version is stale', async () => {
  const server = await createServer();
  const phone = await createPhone(server);
  rotateKey(server);

  await phone.sendText('Hello');
  await runPendingJobs(phone);

  expect(server.messages).toMatchObject([{keyVersion: 2}]);
});

test('waits until the recipient of a direct chat has an identity', async () => {
  const server = await createServer();
  const phone = await createPhone(server);
  const {maya: identityKey} = server.chat.identityKeys;
  delete server.chat.identityKeys.maya;
  await phone.sendText('Hello');
  await jest.advanceTimersByTimeAsync(3000);

  server.chat.identityKeys.maya = identityKey;
  await runPendingJobs(phone);

  expect(await readReceivedTexts(server)).toEqual(['Hello']);
});

test('does not send under a key that an identity outside the chat holds', async () => {
  const server = await createServer();
  const phone = await createPhone(server);
  await createTestKeyring(server, 'alex').ensureChatKey(server.chat);
  server.chat.identityKeys.maya = server.chat.identityKeys.alex;

  await phone.sendText('Hello');
  await runPendingJobs(phone);

  expect(server.messages).toMatchObject([{keyVersion: 2}]);
});

test('replaces a published key that does not unwrap', async () => {
  const server = await createServer();
  const phone = await createPhone(server);
  await createTestKeyring(server, 'alex').ensureChatKey(server.chat);
  const {wrappedKeys} = server.keyRecords[1];
  wrappedKeys.alex = wrappedKeys.maya;

  await phone.sendText('Hello');
  await runPendingJobs(phone);

  expect(await readReceivedTexts(server)).toEqual(['Hello']);
});
