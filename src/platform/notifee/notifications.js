import notifee, {EventType, TriggerType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createSerialQueue, ignoreError} from '../../utils/promises';
import {ANDROID_DEFAULTS, escapeText} from './appearance';
import {OPTIONS_BY_CATEGORY} from './categories';
import {limitRoutineNotifications} from './trayLimit';

/** Creates the Android channel of category, and returns notifee's options. */
const prepareNotification = async ({id, category, title, body, link}) => {
  const {channel, android, ios, isSilent} = OPTIONS_BY_CATEGORY[category];
  const soundOptions = isSilent ? {} : {sound: 'default'};
  if (Platform.OS === 'android') {
    await notifee.createChannel({id: category, ...soundOptions, ...channel});
    await limitRoutineNotifications().catch(ignoreError);
  }
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: link ? {link} : {},
    android: {
      ...ANDROID_DEFAULTS,
      channelId: category,
      showTimestamp: true,
      ...android,
    },
    ios: {...soundOptions, threadId: category, ...ios},
  };
};

const displayNotification = async notification =>
  notifee.displayNotification(await prepareNotification(notification));

// Android's WorkManager needs no alarm permission, but Doze can delay it.
const scheduleNotification = async ({delayMs, ...notification}) =>
  notifee.createTriggerNotification(await prepareNotification(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: Date.now() + delayMs,
  });

export const createNotifications = events => {
  // A cancellation must not overtake the display of the same notification.
  const runInOrder = createSerialQueue();
  let lastPressedLink = null;
  let hasReportedLaunch = false;

  const subscribeToLinks = onLink =>
    events.subscribe(({type, detail}) => {
      const link = detail.notification?.data?.link;
      if (type === EventType.PRESS && link) {
        onLink(link);
      }
    });

  // iOS reports the launching press as an event, before a session subscribes.
  const getLaunchLink = async () =>
    Platform.OS === 'ios'
      ? lastPressedLink
      : (await notifee.getInitialNotification())?.notification.data?.link;

  subscribeToLinks(link => {
    lastPressedLink = link;
  });

  return {
    displayNotification: notification =>
      runInOrder(() => displayNotification(notification)),
    scheduleNotification: notification =>
      runInOrder(() => scheduleNotification(notification)),
    cancelNotification: id => runInOrder(() => notifee.cancelNotification(id)),
    cancelAllNotifications: () =>
      runInOrder(() => notifee.cancelAllNotifications()),

    subscribeToPresses: onPress => {
      if (!hasReportedLaunch) {
        hasReportedLaunch = true;
        getLaunchLink().then(link => link && onPress(link), ignoreError);
      }
      return subscribeToLinks(onPress);
    },
  };
};
