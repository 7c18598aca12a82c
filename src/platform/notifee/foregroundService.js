import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  EventType,
} from '@notifee/react-native';
import {requireNativeModule} from 'expo';
import {AppState} from 'react-native';
import {createSerialQueue, ignoreError} from '../../utils/promises';
import {permissions} from '../permissions';
import {ANDROID_DEFAULTS, escapeText} from './appearance';

const {
  FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK: MEDIA_PLAYBACK,
  FOREGROUND_SERVICE_TYPE_MICROPHONE: MICROPHONE,
} = AndroidForegroundServiceType;

const CHANNEL = {
  id: 'ongoing',
  name: 'Radio and ongoing calls',
  importance: AndroidImportance.LOW,
  vibration: false,
  badge: false,
};

const getPermittedServiceTypes = async () =>
  (await permissions.checkPermission('microphone')) === 'granted'
    ? [MEDIA_PLAYBACK, MICROPHONE]
    : [MEDIA_PLAYBACK];

const displayServiceNotification = ({title, body, actions = []}, types) =>
  notifee.displayNotification({
    id: CHANNEL.id,
    title: escapeText(title),
    body: escapeText(body),
    android: {
      ...ANDROID_DEFAULTS,
      channelId: CHANNEL.id,
      asForegroundService: true,
      foregroundServiceTypes: types,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      actions: actions.map(({id, label}) => ({
        title: label,
        pressAction: {id},
      })),
    },
  });

/**
 * Android kills an app that starts the service, or adds a type to it, from the
 * background. Both therefore wait until the app is visible.
 */
export const createForegroundService = events => {
  const nativeSession = requireNativeModule('EarshotAudioSession');
  const runInOrder = createSerialQueue();
  let notification = null;
  let runningTypes = null;
  let finishTask = null;

  const updateService = async () => {
    let types = runningTypes;
    if (notification && AppState.currentState === 'active') {
      await notifee.createChannel(CHANNEL);
      types = await getPermittedServiceTypes();
    }
    if (notification && types) {
      await displayServiceNotification(notification, types);
      runningTypes = types;
      // The service keeps the process, but a sleeping processor runs no timer.
      await nativeSession.setWakeLockHeld(true);
    } else if (runningTypes) {
      runningTypes = null;
      finishTask?.();
      await Promise.all([
        notifee.stopForegroundService(),
        nativeSession.setWakeLockHeld(false),
      ]);
    }
  };

  const setNotification = nextNotification => {
    notification = nextNotification;
    return runInOrder(updateService);
  };

  // JavaScript timers run in the background while this promise is pending.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishTask = resolve;
      }),
  );
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      runInOrder(updateService).catch(ignoreError);
    }
  });

  return {
    showNotification: setNotification,
    stopService: () => setNotification(null),
    subscribeToActions: onAction =>
      events.subscribe(({type, detail}) => {
        if (type === EventType.ACTION_PRESS) {
          onAction(detail.pressAction.id);
        }
      }),
  };
};
