import notifee, {
  AndroidCategory,
  AndroidImportance,
  EventType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createSerialQueue, ignoreError} from '../../utils/promises';
import {ANDROID_DEFAULTS, escapeText} from './appearance';

const {DEFAULT, HIGH} = AndroidImportance;
const URGENT_CHANNEL = {
  importance: HIGH,
  vibrationPattern: [100, 700, 300, 700, 300, 700],
};

const CHANNELS_BY_CATEGORY = {
  sos: {name: 'SOS alerts', ...URGENT_CHANNEL},
  calls: {name: 'Calls', ...URGENT_CHANNEL},
  chats: {name: 'Messages', importance: HIGH},
  channels: {name: 'Channel invitations and requests', importance: DEFAULT},
  feed: {name: 'Followers and comments', importance: DEFAULT},
  live: {name: 'Live streams', importance: DEFAULT},
};

const URGENT_ANDROID_CATEGORIES = {
  sos: AndroidCategory.ALARM,
  calls: AndroidCategory.CALL,
};

const displayNotification = async ({id, category, title, body, link}) => {
  const urgentCategory = URGENT_ANDROID_CATEGORIES[category];
  await notifee.createChannel({
    id: category,
    sound: 'default',
    ...CHANNELS_BY_CATEGORY[category],
  });
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: link ? {link} : {},
    android: {
      ...ANDROID_DEFAULTS,
      channelId: category,
      showTimestamp: true,
      ...(urgentCategory && {
        category: urgentCategory,
        fullScreenAction: {id: 'default'},
        lightUpScreen: true,
      }),
    },
    ios: {
      sound: 'default',
      threadId: category,
      interruptionLevel: urgentCategory ? 'timeSensitive' : 'active',
    },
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
