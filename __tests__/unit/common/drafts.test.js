import {
  createDraftBuffer,
  DRAFT_SAVE_DELAY_MS,
} from '../../../src/store/common/draftBuffer';
import {
  draftChanged,
  getChatDraftKey,
  MAX_DRAFT_COUNT,
  MAX_DRAFT_LENGTH,
  MAX_TOTAL_DRAFT_LENGTH,
  selectChatDraft,
  selectDraft,
} from '../../../src/store/common/draftsSlice';
import {createFakeServices} from '../../support/fakeServices';
import {getStorageServices} from '../../support/restart';
import {createTestSession} from '../../support/testSession';
// Phones hold drafts in this earlier format, so do not regenerate the sample.
import storedSample from './storedChatDrafts.json';

jest.useFakeTimers();

const restartSession = ({services, stopSession}, options) => {
  stopSession();
  return createTestSession({
    services: getStorageServices(services),
    ...options,
  });
};

const loadStoredValue = async value => {
  const session = await createTestSession();
  await session.store.dispatch((_, __, {encryptedStorage}) =>
    encryptedStorage.writeValue('state/chatDrafts', value),
  );
  return (await restartSession(session)).store.getState();
};

const loadStoredSample = async () => {
  const {secret, item} = storedSample;
  const services = getStorageServices(createFakeServices().services);
  await services.keychain.setSecret(secret.name, secret.value);
  await services.keyValueStorage.setItem(item.key, item.value);
  return createTestSession({services});
};

const getSampleTexts = ({store}) =>
  Object.fromEntries(
    Object.keys(storedSample.textsByChatId).map(chatId => [
      chatId,
      selectDraft(store.getState(), getChatDraftKey(chatId)),
    ]),
  );

const createSessionWithDraft = async () => {
  const session = await createTestSession();
  session.store.dispatch(draftChanged({key: 'first', draft: 'Hello'}));
  return session;
};

test.each([
  ['alex', 'Hello'],
  ['maya', null],
])(
  'after a restart, user %s has the draft %j',
  async (userId, expectedDraft) => {
    const {store} = await restartSession(await createSessionWithDraft(), {
      userId,
    });

    expect(selectDraft(store.getState(), 'first')).toBe(expectedDraft);
  },
);

test('a sign-out removes the drafts and ignores a late flush', async () => {
  const session = await createSessionWithDraft();
  createDraftBuffer(session.store, 'second').setDraft('Pending');

  session.store.dispatch((_, __, {destroySession}) => destroySession());
  await jest.advanceTimersByTimeAsync(5000);

  const {store} = await restartSession(session);
  expect(store.getState().drafts.entries).toEqual([]);
});

test('loads a stored sample in the textsByChatId format', async () => {
  const session = await loadStoredSample();

  expect(getSampleTexts(session)).toEqual(storedSample.textsByChatId);
});

test('keeps migrated chat drafts when other drafts exceed the limits', async () => {
  const session = await loadStoredSample();

  for (let index = 0; index <= MAX_DRAFT_COUNT; index += 1) {
    session.store.dispatch(draftChanged({key: `later${index}`, draft: 'Hi'}));
  }

  expect(getSampleTexts(await restartSession(session))).toEqual(
    storedSample.textsByChatId,
  );
});

test.each([['text'], [{entries: 7}], [{entries: [['key']]}]])(
  'ignores the corrupt value %j',
  async value => {
    expect((await loadStoredValue(value)).drafts.entries).toEqual([]);
  },
);

test('ignores a chat draft that is not a string', async () => {
  const state = await loadStoredValue({
    entries: [[getChatDraftKey('chat'), {}]],
  });

  expect(selectChatDraft(state, 'chat')).toBe('');
});

test.each([
  ['count', MAX_DRAFT_COUNT, 'Hello'],
  ['total length', 10, 'a'.repeat(MAX_TOTAL_DRAFT_LENGTH / 10 - '""'.length)],
])(
  'evicts only the oldest draft above the maximum %s',
  async (_, draftCount, draft) => {
    const {store} = await createSessionWithDraft();

    for (let index = 0; index < draftCount; index += 1) {
      store.dispatch(draftChanged({key: `later${index}`, draft}));
    }

    expect(selectDraft(store.getState(), 'first')).toBeNull();
    expect(store.getState().drafts.entries).toHaveLength(draftCount);
  },
);

test('stores a draft during uninterrupted typing', async () => {
  const {store} = await createTestSession();
  const buffer = createDraftBuffer(store, 'first');

  for (const text of ['H', 'He']) {
    buffer.setDraft(text);
    jest.advanceTimersByTime(DRAFT_SAVE_DELAY_MS / 2);
  }

  expect(selectDraft(store.getState(), 'first')).toBe('He');
});

test('keeps an oversized draft in its buffer only', async () => {
  const {store} = await createSessionWithDraft();
  const buffer = createDraftBuffer(store, 'first');

  buffer.setDraft('a'.repeat(MAX_DRAFT_LENGTH + 1));
  buffer.flushDraft();

  expect(buffer.getDraft()).toHaveLength(MAX_DRAFT_LENGTH + 1);
  expect(selectDraft(store.getState(), 'first')).toBe('Hello');
});
