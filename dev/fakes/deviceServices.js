import {DEV_CONFIG} from '../environment.js';
import {createFakeBilling} from './billing.js';
import {createFakeLocation} from './location.js';
import {createTestSignIn} from './testLogins.js';

/** Returns the stand-ins that the preview and the Jest tests have in common. */
export const createDeviceServices = device => {
  const createEventRecorder =
    (type, getFields = fields => fields) =>
    async argument =>
      device.emitEvent(type, getFields(argument));

  const checkPermission = async name => {
    const {deniedPermissions, undeterminedPermissions} = device.getState();
    if (undeterminedPermissions.includes(name)) {
      return 'undetermined';
    }
    return deniedPermissions.includes(name) ? 'denied' : 'granted';
  };

  const requestPermission = name => {
    const {undeterminedPermissions: names} = device.getState();
    device.setState({
      undeterminedPermissions: names.filter(other => other !== name),
    });
    return checkPermission(name);
  };

  return {
    config: DEV_CONFIG,
    signIn: createTestSignIn(() => device.getState().login),
    linkedSignIn: null,
    billing: createFakeBilling(device),
    location: createFakeLocation(device),
    contacts: {getContacts: async () => device.getState().contacts},
    connectivity: {subscribe: device.observeState},
    locale: {
      getRegionCode: () => device.getState().regionCode,
      getTimeZone: () => device.getState().timeZone,
    },
    permissions: {
      checkPermission,
      requestPermission,
      openSettings: createEventRecorder('settingsOpened'),
    },
    haptics: {triggerFeedback: createEventRecorder('haptic', kind => ({kind}))},
    sharing: {
      copyText: createEventRecorder('textCopied', text => ({text})),
      shareText: createEventRecorder('textShared', text => ({text})),
      shareFile: createEventRecorder('fileShared'),
      openUrl: createEventRecorder('urlOpened', url => ({url})),
      composeSms: createEventRecorder('smsComposed'),
    },
    notifications: {
      displayNotification: createEventRecorder('notificationDisplayed'),
      scheduleNotification: createEventRecorder('notificationScheduled'),
      cancelNotification: createEventRecorder('notificationCancelled', id => ({
        id,
      })),
      cancelAllNotifications: createEventRecorder('allNotificationsCancelled'),
      subscribeToPresses: onPress =>
        device.subscribeToEvents('notificationPressed', ({link}) =>
          onPress(link),
        ),
    },
    foregroundService: {
      showNotification: createEventRecorder('foregroundServiceShown'),
      stopService: createEventRecorder('foregroundServiceStopped'),
      subscribeToActions: onAction =>
        device.subscribeToEvents('foregroundActionPressed', ({actionId}) =>
          onAction(actionId),
        ),
    },
    audioSession: {
      setMode: createEventRecorder('audioModeSet'),
      subscribe: onChange =>
        device.observeState(({availableRoutes, isAudioInterrupted}) =>
          onChange({availableRoutes, isInterrupted: isAudioInterrupted}),
        ),
    },
  };
};
