import {createFakeStorage, createMemoryStorage} from '../../dev/fakes/storage';
import {DomainError} from '../../functions/shared/errors';
import {countdownStarted} from '../../src/store/sos/sosSlice';
import {createTestSession} from './testSession';

/** Receives the SOS operations of every session that startApp creates. */
export const callOperation = jest.fn();

let webStorage;

export const advanceTime = durationMs =>
  jest.advanceTimersByTimeAsync(durationMs);

export const answerRequests = () =>
  callOperation.mockReset().mockImplementation(async name => ({
    state: name === 'endSos' ? 'resolved' : 'active',
  }));

export const failRequests = (code = 'unavailable') =>
  callOperation.mockReset().mockRejectedValue(new DomainError(code, code));

export const getRequestNames = () =>
  callOperation.mock.calls.map(([name]) => name);

export const getInputs = operationName =>
  callOperation.mock.calls
    .filter(([name]) => name === operationName)
    .map(([, input]) => input);

export const startApp = async ({services, repositories, deviceState} = {}) => {
  const session = await createTestSession({
    deviceState,
    services: {...createFakeStorage(webStorage, 'phone'), ...services},
    repositories: {
      callOperation: (name, input) =>
        name.includes('Sos')
          ? callOperation(name, input)
          : new Promise(() => {}),
      ...repositories,
    },
  });
  await advanceTime(0);
  return session;
};

export const restartApp = ({stopSession}) => {
  stopSession();
  return startApp();
};

export const pressSos = async (options, elapsedMs = 5000) => {
  const session = await startApp(options);
  session.store.dispatch(countdownStarted());
  await advanceTime(elapsedMs);
  return session;
};

beforeEach(() => {
  jest.useFakeTimers({now: 0, doNotFake: ['nextTick', 'queueMicrotask']});
  webStorage = createMemoryStorage();
  answerRequests();
});
