import {retryListeners} from '../../../src/store/common/listenerEndpoint';
import {RECONNECTION_TIMEOUT_MS} from '../../../src/store/common/reachability';
import {selectIsConnected} from '../../../src/store/common/shellSlice';
import {createTestSession} from '../../support/testSession';

jest.useFakeTimers();

const startOutage = async durationMs => {
  const network = {
    restartStreams: jest.fn().mockResolvedValue(),
    subscribeToReachability: jest.fn(() => () => {}),
  };
  const {store} = await createTestSession({repositories: {network}});
  await jest.advanceTimersByTimeAsync(0);
  const [setReachable] = network.subscribeToReachability.mock.lastCall;
  setReachable(false);
  await jest.advanceTimersByTimeAsync(durationMs);
  return {store, network, setReachable};
};

test.each([
  [RECONNECTION_TIMEOUT_MS - 1, true],
  [RECONNECTION_TIMEOUT_MS, false],
])('after an outage of %i ms isConnected is %s', async (timeMs, expected) => {
  const {store} = await startOutage(timeMs);

  expect(selectIsConnected(store.getState())).toBe(expected);
});

test('is connected as soon as the server answers again', async () => {
  const {store, setReachable} = await startOutage(RECONNECTION_TIMEOUT_MS);

  setReachable(true);

  expect(selectIsConnected(store.getState())).toBe(true);
});

test('opens a new connection when the user retries', async () => {
  const {store, network} = await startOutage(RECONNECTION_TIMEOUT_MS);

  store.dispatch(retryListeners());

  expect(network.restartStreams).toHaveBeenCalledTimes(1);
});
