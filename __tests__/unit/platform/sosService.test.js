import {DomainError} from '../../../functions/shared/errors';
import {
  alertEnded,
  countdownCancelled,
  countdownStarted,
} from '../../../src/store/sos/sosSlice';
import {createTestSession} from '../../support/testSession';

let session;
let isServerReachable;

const callOperation = async name => {
  if (!isServerReachable || !name.includes('Sos')) {
    throw new DomainError('unavailable', `${name} is unavailable`);
  }
  return {state: name === 'endSos' ? 'resolved' : 'active'};
};

const dispatchAndWait = async (action, durationMs = 60000) => {
  session.store.dispatch(action);
  await jest.advanceTimersByTimeAsync(durationMs);
};

const getStopCount = () =>
  session.device.getEvents('foregroundServiceStopped').length;

beforeEach(async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  isServerReachable = true;
  session = await createTestSession({repositories: {callOperation}});
  await jest.advanceTimersByTimeAsync(0);
  session.device.clearEvents();
});

// A locked Android phone runs timers only while the foreground service does.
describe('the foreground service of an SOS with the radio off', () => {
  test('starts with the countdown, while the app is still visible', async () => {
    await dispatchAndWait(countdownStarted(), 0);

    expect(session.device.getEvents('foregroundServiceShown')).toMatchObject([
      {title: 'SOS', actions: []},
    ]);
  });

  test('stops if the countdown is cancelled', async () => {
    await dispatchAndWait(countdownStarted(), 0);

    await dispatchAndWait(countdownCancelled(), 0);

    expect(getStopCount()).toBe(1);
  });

  test.each([
    ['sent', true],
    ['unsent', false],
  ])('continues while the alert is %s', async (_, isReachable) => {
    isServerReachable = isReachable;

    await dispatchAndWait(countdownStarted());

    expect(getStopCount()).toBe(0);
  });

  test('stops only once the server has confirmed the end', async () => {
    await dispatchAndWait(countdownStarted());
    isServerReachable = false;
    await dispatchAndWait(alertEnded());
    expect(getStopCount()).toBe(0);

    isServerReachable = true;
    await jest.advanceTimersByTimeAsync(10000);

    expect(getStopCount()).toBe(1);
  });
});
