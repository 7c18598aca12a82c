import {
  createMemoryStorage,
  createFakeStorage,
} from '../../../dev/fakes/storage';
import {createJsonStorage} from '../../../src/storage/jsonStorage';
import {createPushService} from '../../../src/store/notifications/pushService';

const createStorage = () =>
  createJsonStorage(
    createFakeStorage(createMemoryStorage(), 'phone').keyValueStorage,
    'alex',
  );

const registerService = (storage = createStorage()) => {
  const observers = [];
  const receivedIds = [];
  const notifications = {
    markDelivered: jest.fn().mockResolvedValue(),
    subscribeToUndelivered: observer => {
      observers.push(observer);
      return () => {};
    },
  };
  const push = createPushService({repositories: {notifications}, storage});
  push.onMessage(({id}) => receivedIds.push(id));
  return {
    ...notifications,
    observers,
    receivedIds,
    unregister: push.register(),
    emitInbox: ids => observers.at(-1).onValue(ids.map(id => ({id}))),
  };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports each message once, oldest first', async () => {
  const {emitInbox, receivedIds} = registerService();

  await emitInbox(['second', 'first']);
  await emitInbox(['third', 'second']);

  expect(receivedIds).toEqual(['first', 'second', 'third']);
});

test('acknowledges a message once, even if it returns to the inbox', async () => {
  const {emitInbox, markDelivered} = registerService();

  await emitInbox(['first']);
  await emitInbox(['first']);

  expect(markDelivered.mock.calls).toEqual([['first']]);
});

test('only acknowledges a message that returns after a restart', async () => {
  const storage = createStorage();
  await registerService(storage).emitInbox(['first']);
  const {emitInbox, markDelivered, receivedIds} = registerService(storage);

  await emitInbox(['first']);

  expect(receivedIds).toEqual([]);
  expect(markDelivered).toHaveBeenCalledWith('first');
});

test('reports messages although the stored ids are corrupt', async () => {
  const storage = createStorage();
  await storage.writeValue('deliveredNotificationIds', {length: -1});
  const {emitInbox, receivedIds} = registerService(storage);

  await emitInbox(['first']);

  expect(receivedIds).toEqual(['first']);
});

test('resubscribes after a listener error', () => {
  const {observers} = registerService();

  observers[0].onError({code: 'unavailable'});
  jest.runOnlyPendingTimers();

  expect(observers).toHaveLength(2);
});

test('reports nothing once it is unregistered', async () => {
  const {emitInbox, receivedIds, unregister} = registerService();
  const delivery = emitInbox(['first']);

  unregister();
  await delivery;

  expect(receivedIds).toEqual([]);
});
