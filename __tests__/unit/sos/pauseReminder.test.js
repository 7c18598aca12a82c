import {REMINDER_DELAY_MS} from '../../../src/store/sos/pauseReminder';
import {alertEnded, countdownStarted} from '../../../src/store/sos/sosSlice';
import {createTestSession} from '../../support/testSession';

let session;
let scheduledReminder;

const notifications = {
  scheduleNotification: async notification => {
    scheduledReminder = {
      ...notification,
      dueAt: Date.now() + notification.delayMs,
    };
  },
  cancelNotification: async () => {
    scheduledReminder = null;
  },
};

/** The server answers only the operations that statesByOperation names. */
const runSos = async (statesByOperation, actions) => {
  const callOperation = name =>
    statesByOperation[name]
      ? Promise.resolve({state: statesByOperation[name]})
      : new Promise(() => {});
  session = await createTestSession({
    services: {notifications},
    repositories: {callOperation},
  });
  await jest.advanceTimersByTimeAsync(0);
  for (const action of actions) {
    session.store.dispatch(action);
    await jest.advanceTimersByTimeAsync(5000);
  }
};

beforeEach(() =>
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']}),
);

test.each([
  ['Your SOS may not have been sent', {}, []],
  ['Your location stopped updating', {startSos: 'active'}, []],
  [
    'Your contacts don’t know you’re safe',
    {startSos: 'active'},
    [alertEnded()],
  ],
])(
  'leaves "%s" scheduled when the app closes',
  async (title, states, actions) => {
    await runSos(states, [countdownStarted(), ...actions]);

    session.stopSession();

    expect(scheduledReminder).toMatchObject({title, link: 'sos/status'});
  },
);

test('postpones the reminder while the app runs', async () => {
  await runSos({startSos: 'active'}, [countdownStarted()]);

  await jest.advanceTimersByTimeAsync(3 * REMINDER_DELAY_MS);

  expect(scheduledReminder.dueAt).toBeGreaterThan(Date.now());
});

test('cancels the reminder once the server has confirmed the end', async () => {
  await runSos({startSos: 'active', endSos: 'resolved'}, [
    countdownStarted(),
    alertEnded(),
  ]);

  expect(scheduledReminder).toBeNull();
});
