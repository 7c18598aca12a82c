import notifee from '@notifee/react-native';

const MAX_ROUTINE_NOTIFICATION_COUNT = 15;
const ROUTINE_CATEGORIES = ['chats', 'channels', 'feed', 'live'];

/**
 * Android drops every new notification, also an SOS, of an app that shows 50, or
 * 25 on some versions. This cancels the oldest routine ones.
 */
export const limitRoutineNotifications = async () => {
  const excessIds = (await notifee.getDisplayedNotifications())
    .filter(({notification}) =>
      ROUTINE_CATEGORIES.includes(notification.android?.channelId),
    )
    .sort((a, b) => Number(b.date) - Number(a.date))
    .slice(MAX_ROUTINE_NOTIFICATION_COUNT)
    .map(({id}) => id);
  await Promise.all(
    excessIds.map(id => notifee.cancelDisplayedNotification(id)),
  );
};
