import notifee from '@notifee/react-native';
import {Platform} from 'react-native';
import {createEmitter} from '../../utils/emitter';
import {createForegroundService} from './foregroundService';
import {createNotifications} from './notifications';

const IOS_FOREGROUND_SERVICE = {
  showNotification: async () => {},
  stopService: async () => {},
  subscribeToActions: () => () => {},
};

/** Returns `{notifications, foregroundService}`. */
export const createNotifeeServices = () => {
  // notifee keeps only one background handler, which both services need.
  const events = createEmitter();
  notifee.onForegroundEvent(events.emit);
  notifee.onBackgroundEvent(async event => events.emit(event));

  return {
    notifications: createNotifications(events),
    foregroundService:
      Platform.OS === 'android'
        ? createForegroundService(events)
        : IOS_FOREGROUND_SERVICE,
  };
};
