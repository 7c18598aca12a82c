import {registerNativeStub} from '../../support/nativeStubs';

jest.mock('../../../src/platform/permissions', () => ({
  permissions: {checkPermission: jest.fn(async () => 'granted')},
}));
jest.mock('expo', () => ({requireNativeModule: jest.fn()}));

const MEDIA_PLAYBACK_TYPE = 2;
const MICROPHONE_TYPE = 128;
const MESSAGE = {
  id: 'message-1',
  category: 'chats',
  title: 'Maya',
  body: 'Hello',
  link: 'chats/1',
};
const RADIO = {
  title: 'Crew',
  body: 'Listening',
  actions: [{id: 'mute', label: 'Mute'}],
};

/** Loads the real notifee, which validates every option, on a native stub. */
const loadServices = platform => {
  jest.resetModules();
  const {setAppState, setPlatform} = require('../../support/phonePlatform');
  setPlatform(platform);
  setAppState('active');
  const nativeModule = registerNativeStub('NotifeeApiModule', {
    ANDROID_API_LEVEL: 35,
  });
  const setWakeLockHeld = jest.fn();
  require('expo').requireNativeModule.mockReturnValue({setWakeLockHeld});
  const {default: notifee, EventType} = require('@notifee/react-native');
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  return {
    ...require('../../../src/platform/notifee').createNotifeeServices(),
    ...require('../../../src/platform/permissions'),
    nativeModule,
    setAppState,
    setWakeLockHeld,
    getDisplayed: () => nativeModule.displayNotification.mock.lastCall?.[0],
    emitEvent: (typeName, detail) =>
      onBackgroundEvent.mock.lastCall[0]({type: EventType[typeName], detail}),
  };
};

describe('notifications', () => {
  test.each([
    'sos',
    'ownSos',
    'sosUpdates',
    'calls',
    'chats',
    'channels',
    'feed',
    'live',
  ])('gives the category %s its own Android channel', async category => {
    const {notifications, nativeModule, getDisplayed} = loadServices('android');

    await notifications.displayNotification({...MESSAGE, category});

    expect(nativeModule.createChannel.mock.lastCall[0].id).toBe(category);
    expect(getDisplayed().android.channelId).toBe(category);
  });

  test.each(['sos', 'calls'])(
    'shows %s full-screen with high importance on Android',
    async category => {
      const {notifications, nativeModule, getDisplayed} =
        loadServices('android');

      await notifications.displayNotification({...MESSAGE, category});

      expect(nativeModule.createChannel.mock.lastCall[0].importance).toBe(4);
      expect(getDisplayed().android.fullScreenAction.launchActivity).toBe(
        'default',
      );
    },
  );

  test.each([
    ['sos', 'timeSensitive'],
    ['calls', 'timeSensitive'],
    ['chats', undefined],
  ])('gives %s the iOS interruption level %s', async (category, level) => {
    const {notifications, getDisplayed} = loadServices('ios');

    await notifications.displayNotification({...MESSAGE, category});

    expect(getDisplayed().ios.interruptionLevel).toBe(level);
  });

  test.each([
    ['android', '&lt;b&gt;A &amp; B'],
    ['ios', '<b>A & B'],
  ])('keeps markup as text on %s', async (platform, expectedTitle) => {
    const {notifications, getDisplayed} = loadServices(platform);

    await notifications.displayNotification({...MESSAGE, title: '<b>A & B'});

    expect(getDisplayed().title).toBe(expectedTitle);
  });

  test('cancels a notification only after it was displayed', async () => {
    const {notifications, getDisplayed} = loadServices('ios');

    notifications.displayNotification(MESSAGE);
    await notifications.cancelNotification(MESSAGE.id);

    expect(getDisplayed().id).toBe(MESSAGE.id);
  });

  test('cancels the oldest routine notifications to leave room for an SOS', async () => {
    const {notifications, nativeModule} = loadServices('android');
    const channelIds = ['sos', ...Array(17).fill('chats')];
    nativeModule.getDisplayedNotifications.mockResolvedValue(
      channelIds.map((channelId, index) => ({
        id: `${channelId}-${index}`,
        date: String(index),
        notification: {android: {channelId}},
      })),
    );

    await notifications.displayNotification(MESSAGE);

    const {calls} = nativeModule.cancelAllNotificationsWithIds.mock;
    expect(calls.flatMap(([ids]) => ids)).toEqual(['chats-2', 'chats-1']);
  });

  test('gives the category ownSos a silent Android channel', async () => {
    const {notifications, nativeModule} = loadServices('android');

    await notifications.displayNotification({...MESSAGE, category: 'ownSos'});

    const [{sound, vibration}] = nativeModule.createChannel.mock.lastCall;
    expect({sound, vibration}).toEqual({sound: undefined, vibration: false});
  });

  test('gives the category ownSos no sound on iOS', async () => {
    const {notifications, getDisplayed} = loadServices('ios');

    await notifications.displayNotification({...MESSAGE, category: 'ownSos'});

    expect(getDisplayed().ios).not.toHaveProperty('sound');
  });

  test('schedules a notification delayMs from now', async () => {
    const {notifications, nativeModule} = loadServices('android');
    const startMs = Date.now();

    await notifications.scheduleNotification({...MESSAGE, delayMs: 90000});

    const [, {timestamp}] =
      nativeModule.createTriggerNotification.mock.lastCall;
    expect(timestamp).toBeGreaterThanOrEqual(startMs + 90000);
    expect(timestamp).toBeLessThanOrEqual(Date.now() + 90000);
  });

  test('reports presses and no other event', async () => {
    const {notifications, emitEvent} = loadServices('android');
    const onPress = jest.fn();
    notifications.subscribeToPresses(onPress);

    await emitEvent('DISMISSED', {notification: {data: {link: 'chats/1'}}});
    await emitEvent('PRESS', {notification: {data: {link: 'chats/2'}}});

    expect(onPress.mock.calls).toEqual([['chats/2']]);
  });

  test('reports the press that launched the app on Android', async () => {
    const {notifications, nativeModule} = loadServices('android');
    nativeModule.getInitialNotification.mockResolvedValue({
      notification: {data: {link: 'chats/1'}},
    });

    expect(await new Promise(notifications.subscribeToPresses)).toBe('chats/1');
  });

  test('reports the press that launched the app on iOS', async () => {
    const {notifications, emitEvent} = loadServices('ios');
    await emitEvent('PRESS', {notification: {data: {link: 'chats/1'}}});

    expect(await new Promise(notifications.subscribeToPresses)).toBe('chats/1');
  });
});

describe('foregroundService', () => {
  test.each([
    ['granted', [MEDIA_PLAYBACK_TYPE, MICROPHONE_TYPE]],
    ['denied', [MEDIA_PLAYBACK_TYPE]],
  ])(
    'passes the permitted types if the microphone is %s',
    async (status, types) => {
      const {foregroundService, permissions, getDisplayed} =
        loadServices('android');
      permissions.checkPermission.mockResolvedValue(status);

      await foregroundService.showNotification(RADIO);

      expect(getDisplayed().android).toMatchObject({
        asForegroundService: true,
        foregroundServiceTypes: types,
      });
    },
  );

  test('starts only once the app is visible', async () => {
    const {foregroundService, nativeModule, setAppState, getDisplayed} =
      loadServices('android');
    setAppState('background');
    await foregroundService.showNotification(RADIO);
    expect(getDisplayed()).toBeUndefined();

    const display = new Promise(resolve =>
      nativeModule.displayNotification.mockImplementation(async options =>
        resolve(options),
      ),
    );
    setAppState('active');

    expect((await display).title).toBe('Crew');
  });

  test('updates the text in the background, but not the types', async () => {
    const {foregroundService, permissions, setAppState, getDisplayed} =
      loadServices('android');
    permissions.checkPermission.mockResolvedValueOnce('denied');
    await foregroundService.showNotification(RADIO);
    setAppState('background');

    await foregroundService.showNotification({
      ...RADIO,
      body: 'Maya is talking',
    });

    expect(getDisplayed()).toMatchObject({
      body: 'Maya is talking',
      android: {foregroundServiceTypes: [MEDIA_PLAYBACK_TYPE]},
    });
  });

  test('stops a running service once', async () => {
    const {foregroundService, nativeModule} = loadServices('android');
    await foregroundService.showNotification(RADIO);

    await foregroundService.stopService();
    await foregroundService.stopService();

    expect(nativeModule.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test('holds a wake lock for as long as it runs', async () => {
    const {foregroundService, setWakeLockHeld} = loadServices('android');

    await foregroundService.showNotification(RADIO);
    await foregroundService.stopService();

    expect(setWakeLockHeld.mock.calls).toEqual([[true], [false]]);
  });

  test('reports the id of a pressed action', async () => {
    const {foregroundService, emitEvent} = loadServices('android');
    const onAction = jest.fn();
    foregroundService.subscribeToActions(onAction);

    await emitEvent('ACTION_PRESS', {pressAction: {id: 'mute'}});

    expect(onAction).toHaveBeenCalledWith('mute');
  });

  test('displays nothing on iOS', async () => {
    const {foregroundService, getDisplayed} = loadServices('ios');

    await foregroundService.showNotification(RADIO);

    expect(getDisplayed()).toBeUndefined();
  });
});
