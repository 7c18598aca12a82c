import {createNotificationRepository} from '../../repositories/notifications';
import {linkRequested} from '../common/shellSlice';
import {startNotificationDisplay} from './notificationDisplay';
import notificationsSlice, {notificationsSchema} from './notificationsSlice';
import {createPushService} from './pushService';

const openPressedNotifications = (store, {services}) =>
  services.notifications.subscribeToPresses(link =>
    store.dispatch(linkRequested(link)),
  );

export default {
  slices: [notificationsSlice],
  persistedSlices: [{slice: notificationsSlice, schema: notificationsSchema}],
  repositories: {notifications: createNotificationRepository},
  dependencies: {push: createPushService},
  launchTasks: [openPressedNotifications],
  tasks: [startNotificationDisplay],
  prepareSignOut: (store, {services}) =>
    services.notifications.cancelAllNotifications(),
};
