import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';
import {createSerialQueue} from '../utils/promises';

const {ANDROID, IOS} = PERMISSIONS;

const NATIVE_PERMISSIONS = {
  microphone: {android: [ANDROID.RECORD_AUDIO], ios: [IOS.MICROPHONE]},
  camera: {android: [ANDROID.CAMERA], ios: [IOS.CAMERA]},
  contacts: {android: [ANDROID.READ_CONTACTS], ios: [IOS.CONTACTS]},
  // Android requires both in one request, and the user can grant only the second.
  location: {
    android: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    ios: [IOS.LOCATION_WHEN_IN_USE],
  },
};

// Android denies a request that is made while another prompt is open.
const runInOrder = createSerialQueue();

const isGranted = result => [RESULTS.GRANTED, RESULTS.LIMITED].includes(result);

const checkResults = async name =>
  name === 'notifications'
    ? [(await checkNotifications()).status]
    : Object.values(await checkMultiple(NATIVE_PERMISSIONS[name][Platform.OS]));

const requestResults = async name =>
  name === 'notifications'
    ? [(await requestNotifications(['alert', 'sound'])).status]
    : Object.values(
        await requestMultiple(NATIVE_PERMISSIONS[name][Platform.OS]),
      );

export const permissions = {
  checkPermission: async name => {
    const results = await checkResults(name);
    if (results.some(isGranted)) {
      return 'granted';
    }
    // The library's DENIED means that the permission can still be requested.
    return results.includes(RESULTS.DENIED) ? 'undetermined' : 'denied';
  },

  requestPermission: async name => {
    const results = await runInOrder(() => requestResults(name));
    return results.some(isGranted) ? 'granted' : 'denied';
  },

  openSettings: () => openSettings('application'),
};
