import {REMINDER_DELAY_MS} from '../../../src/store/sos/pauseReminder';
import {alertEnded, countdownStarted} from '../../../src/store/sos/sosSlice';
import {createTestSession} from '../../support/testSession';

let session;

/** The server answers only the operations that statesByOperation names. */
const runSos = async (statesByOperation, actions, deviceState) => {
  const callOperation = name =>
    statesByOperation[name]
      ? Promise.resolve({state: statesByOperation[name]})
      : new Promise(() => {});
  session = await createTestSession({
    deviceState,
    repositories: {callOperation},
  });
  await jest.advanceTimersByTimeAsync(0);
  for (const action of actions) {
    session.store.dispatch(action);
    await jest.advanceTimersByTimeAsync(5000);
  }
};

const getScheduledReminder = () => {
  const reminder = session.device.getEvents('notificationScheduled').at(-1);
  const cancellation = session.device.getEvents('notificationCancelled').at(-1);
  return reminder.timeMs >= cancellation.timeMs ? reminder : null;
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
    await jest.advanceTimersByTimeAsync(1000);

    session.stopSession();

    expect(getScheduledReminder()).toMatchObject({title, link: 'sos/status'});
  },
);

test('postpones the reminder while the app runs', async () => {
  await runSos({startSos: 'active'}, [countdownStarted()]);

  await jest.advanceTimersByTimeAsync(3 * REMINDER_DELAY_MS);

  const {timeMs, delayMs} = getScheduledReminder();
  expect(timeMs + delayMs).toBeGreaterThan(Date.now());
});

test('cancels the reminder once the server has confirmed the end', async () => {
  await runSos({startSos: 'active', endSos: 'resolved'}, [
    countdownStarted(),
    alertEnded(),
  ]);

  expect(getScheduledReminder()).toBeNull();
});
