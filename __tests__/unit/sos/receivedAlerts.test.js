import {
  linkHandled,
  linkRequested,
  selectPendingLink,
} from '../../../src/store/common/shellSlice';
import {
  countdownFinished,
  countdownStarted,
} from '../../../src/store/sos/sosSlice';
import {createTestSession} from '../../support/testSession';

const ALERT = {id: 'alert', state: 'active', seenByIds: []};
const TEST_ALERT = {id: 'test', state: 'resolved', seenByIds: []};

let store;
let device;
let observer;

const receiveEvents = async events => {
  observer.onValue(events);
  await jest.advanceTimersByTimeAsync(0);
};

/** Handles every pending link as the navigator does, and returns them in order. */
const openPendingLinks = () => {
  const links = [];
  while (selectPendingLink(store.getState())) {
    links.push(selectPendingLink(store.getState()));
    store.dispatch(linkHandled());
  }
  return links;
};

beforeEach(async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  const subscribeToReceivedEvents = nextObserver => {
    observer = nextObserver;
    return () => {};
  };
  ({store, device} = await createTestSession({
    repositories: {sos: {subscribeToReceivedEvents}},
  }));
  await jest.advanceTimersByTimeAsync(0);
});

test('opens each unseen alert once, the active one last', async () => {
  await receiveEvents([
    ALERT,
    TEST_ALERT,
    {...ALERT, id: 'seen', seenByIds: ['alex']},
  ]);

  expect(openPendingLinks()).toEqual(['sos/alerts/test', 'sos/alerts/alert']);
});

test('opens an alert whose link was replaced before it was handled', async () => {
  await receiveEvents([ALERT]);

  store.dispatch(linkRequested('chats/chat'));

  expect(openPendingLinks()).toEqual(['chats/chat', 'sos/alerts/alert']);
});

test('does not cover an active SOS with a test alert', async () => {
  await receiveEvents([ALERT]);
  openPendingLinks();

  await receiveEvents([TEST_ALERT, ALERT]);

  expect(openPendingLinks()).toEqual([]);
});

test('covers the user’s own SOS only with an active one, after the countdown', async () => {
  store.dispatch(countdownStarted());
  await receiveEvents([TEST_ALERT, ALERT]);
  expect(openPendingLinks()).toEqual([]);

  store.dispatch(countdownFinished());

  expect(openPendingLinks()).toEqual(['sos/alerts/alert']);
});

test('cancels the notifications of an SOS that ended while the app was closed', async () => {
  await receiveEvents([{...ALERT, state: 'resolved'}]);

  expect(device.getEvents('notificationCancelled')).toMatchObject([
    {id: 'sos-alert-alert'},
    {id: 'sos-alert-located'},
  ]);
});
