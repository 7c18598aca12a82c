import {getUser} from '../../../src/store/auth/userEndpoints';
import {selectIsConnected} from '../../../src/store/common/shellSlice';
import {createTestSession} from '../../support/testSession';

jest.useFakeTimers();

const startListening = async () => {
  const observers = [];
  const unsubscribe = jest.fn();
  const subscribeToUser = (_, observer) => {
    observers.push(observer);
    return unsubscribe;
  };
  const {store} = await createTestSession({
    userId: null,
    repositories: {users: {subscribeToUser}},
  });
  const subscription = store.dispatch(getUser.initiate('maya'));
  await jest.advanceTimersByTimeAsync(0);
  const getEntry = () => getUser.select('maya')(store.getState()).data;
  return {store, observers, unsubscribe, subscription, getEntry};
};

test('shares one listener between subscribers', async () => {
  const {store, observers} = await startListening();

  await store.dispatch(getUser.initiate('maya'));

  expect(observers).toHaveLength(1);
});

test('closes the listener after its last subscriber leaves', async () => {
  const {subscription, unsubscribe} = await startListening();

  subscription.unsubscribe();
  await jest.advanceTimersByTimeAsync(60000);

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test('ignores an error that arrives after the listener has closed', async () => {
  const {subscription, observers} = await startListening();
  subscription.unsubscribe();
  await jest.advanceTimersByTimeAsync(60000);

  observers[0].onError({code: 'unavailable'});
  await jest.advanceTimersByTimeAsync(60000);

  expect(observers).toHaveLength(1);
});

test('ignores a value from a subscription that was replaced', async () => {
  const {observers, getEntry} = await startListening();
  observers[0].onError({code: 'unavailable'});
  await jest.advanceTimersByTimeAsync(60000);
  observers[1].onValue({displayName: 'Current'});

  observers[0].onValue({displayName: 'Stale'});

  expect(getEntry().value).toEqual({displayName: 'Current'});
});

test.each([
  ['keeps the value after', 'unavailable', {id: 'maya'}],
  ['drops the value after', 'not-allowed', undefined],
])('%s the error %s', async (_, code, expected) => {
  const {observers, getEntry} = await startListening();
  observers[0].onValue({id: 'maya'});

  observers[0].onError({code});

  expect(getEntry().value).toEqual(expected);
});

test('reports a failed listener as a lost connection', async () => {
  const {store, observers} = await startListening();

  observers[0].onError({code: 'unavailable'});

  expect(selectIsConnected(store.getState())).toBe(false);
});

test('recovers from an error by resubscribing', async () => {
  const {observers, getEntry} = await startListening();
  observers[0].onError({code: 'unavailable'});

  await jest.advanceTimersByTimeAsync(1000);
  observers[1].onValue({id: 'maya'});

  expect(getEntry()).toEqual({value: {id: 'maya'}, error: null});
});

test('reports a timeout when no snapshot arrives in 15 s', async () => {
  const {getEntry} = await startListening();

  await jest.advanceTimersByTimeAsync(15000);

  expect(getEntry().error.code).toBe('timeout');
});
