import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {createFakeClock} from '../../../dev/fakes/clock';
import {createFakePushService} from '../../../dev/fakes/push';
import {HOUR_MS} from '../../../functions/shared/time';
import shellSlice, {
  foregroundChanged,
} from '../../../src/store/common/shellSlice';
import {startNotificationDisplay} from '../../../src/store/notifications/notificationDisplay';
import notificationsSlice, {
  categoryToggled,
  linkBlurred,
  linkFocused,
} from '../../../src/store/notifications/notificationsSlice';
import {createFakeServices} from '../../support/fakeServices';

const MESSAGE = {
  id: 'message',
  category: 'chats',
  title: 'Maya Okafor',
  body: 'New message',
  link: 'chats/first',
};

const startDisplay = () => {
  const store = configureStore({
    reducer: combineSlices(shellSlice, notificationsSlice),
  });
  const {device, services} = createFakeServices();
  const push = createFakePushService();
  const clock = createFakeClock();
  const serverClock = {...clock, synchronizeClock: async () => clock.reset()};
  return {
    clock,
    device,
    dispatch: store.dispatch,
    stopDisplay: startNotificationDisplay(store, {
      push,
      services,
      repositories: {serverClock},
    }),
    getDisplayed: () => device.getEvents('notificationDisplayed'),
    emitMessage: changes => {
      push.emitMessage({
        ...MESSAGE,
        expiresAt: Date.now() + HOUR_MS,
        ...changes,
      });
      return new Promise(setImmediate);
    },
  };
};

const disableCategory = category =>
  categoryToggled({category, isEnabled: false});

test('displays a message', async () => {
  const {emitMessage, getDisplayed} = startDisplay();

  await emitMessage();

  expect(getDisplayed()).toMatchObject([MESSAGE]);
});

test('skips an expired message', async () => {
  const {emitMessage, getDisplayed} = startDisplay();

  await emitMessage({expiresAt: Date.now() - 1});

  expect(getDisplayed()).toEqual([]);
});

test('displays a current message on a phone whose clock is ahead', async () => {
  const {clock, emitMessage, getDisplayed} = startDisplay();
  clock.advance(2 * HOUR_MS);

  await emitMessage();

  expect(getDisplayed()).toHaveLength(1);
});

test.each([
  [0, 'its screen is visible', [linkFocused(MESSAGE.link)]],
  [0, 'its category is off', [disableCategory('chats')]],
  [1, 'another category is off', [disableCategory('feed')]],
  [1, 'another screen is visible', [linkFocused('chats/second')]],
  [
    1,
    'its screen was left',
    [linkFocused(MESSAGE.link), linkBlurred(MESSAGE.link)],
  ],
  [
    1,
    'its screen is in the background',
    [linkFocused(MESSAGE.link), foregroundChanged(false)],
  ],
])('displays a message %i times if %s', async (expectedCount, _, actions) => {
  const {dispatch, emitMessage, getDisplayed} = startDisplay();
  actions.forEach(action => dispatch(action));

  await emitMessage();

  expect(getDisplayed()).toHaveLength(expectedCount);
});

test.each(['sos', 'sosUpdates'])(
  'ignores an attempt to disable %s',
  async category => {
    const {dispatch, emitMessage, getDisplayed} = startDisplay();
    dispatch(disableCategory(category));

    await emitMessage({category});

    expect(getDisplayed()).toHaveLength(1);
  },
);

test('cancels the notifications of the screen that opens', async () => {
  const {device, dispatch, emitMessage} = startDisplay();
  await emitMessage();
  await emitMessage({id: 'other', link: 'chats/second'});

  dispatch(linkFocused(MESSAGE.link));

  expect(device.getEvents('notificationCancelled')).toMatchObject([
    {id: MESSAGE.id},
  ]);
});

test('displays only the newest of a backlog with the same text', async () => {
  const {emitMessage, getDisplayed} = startDisplay();

  await Promise.all([2, 3].map(id => emitMessage({id, createdAt: id})));
  await emitMessage({id: 1, createdAt: 1});

  expect(getDisplayed()).toMatchObject([{id: 3}]);
});

test.each([
  ['replaces', 'chats', MESSAGE.body, [{id: MESSAGE.id}]],
  ['keeps', 'chats', 'Missed audio call', []],
  ['keeps', 'sos', MESSAGE.body, []],
])(
  '%s a notification of %s before "%s"',
  async (_, category, body, expected) => {
    const {device, emitMessage} = startDisplay();
    await emitMessage({category});

    await emitMessage({id: 'next', category, body});

    expect(device.getEvents('notificationCancelled')).toMatchObject(expected);
  },
);

test('drops a message that is in progress when the session stops', async () => {
  const {emitMessage, getDisplayed, stopDisplay} = startDisplay();
  const delivery = emitMessage();

  stopDisplay();
  await delivery;

  expect(getDisplayed()).toEqual([]);
});
