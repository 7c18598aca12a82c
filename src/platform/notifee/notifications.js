import notifee, {EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createSerialQueue, ignoreError} from '../../utils/promises';
import {ANDROID_DEFAULTS, escapeText} from './appearance';
import {OPTIONS_BY_CATEGORY} from './categories';

const displayNotification = async ({id, category, title, body, link}) => {
  const {channel, android, ios} = OPTIONS_BY_CATEGORY[category];
  await notifee.createChannel({id: category, sound: 'default', ...channel});
  await notifee.displayNotification({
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
    ios: {sound: 'default', threadId: category, ...ios},
  });
};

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
    cancelNotification: id =>
      runInOrder(() => notifee.cancelDisplayedNotification(id)),
    cancelAllNotifications: () =>
      runInOrder(() => notifee.cancelDisplayedNotifications()),

    subscribeToPresses: onPress => {
      if (!hasReportedLaunch) {
        hasReportedLaunch = true;
        getLaunchLink().then(link => link && onPress(link), ignoreError);
      }
      return subscribeToLinks(onPress);
    },
  };
};
