import * as Location from 'expo-location';
import {defineTask} from 'expo-task-manager';
import {AppState, Platform} from 'react-native';
import {DomainError} from '../../functions/shared/errors';
import {darkColors} from '../theme/tokens';
import {createSerialQueue, ignoreError} from '../utils/promises';

const TASK_NAME = 'sos-location';

const TRACKING_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 10000,
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'SOS',
    notificationBody: 'Earshot is using your location for your SOS.',
    notificationColor: darkColors.danger,
    killServiceOnDestroy: true,
  },
};

const convertLocation = ({coords, timestamp}) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  // iOS reports fractions of a millisecond.
  measuredAt: Math.round(timestamp),
});

const assertPermission = async () => {
  if (!(await Location.getForegroundPermissionsAsync()).granted) {
    throw new DomainError(
      'permission-denied',
      'Permission "location" is denied',
      {permission: 'location'},
    );
  }
};

export const createLocation = () => {
  const runInOrder = createSerialQueue();
  let positionListener = null;
  let isTracking = false;

  // The system restores the task after a restart, when nothing listens to it.
  const updateTask = () =>
    runInOrder(async () => {
      const canStart =
        Platform.OS === 'ios' || AppState.currentState === 'active';
      if (!positionListener) {
        isTracking = false;
        if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
          await Location.stopLocationUpdatesAsync(TASK_NAME);
        }
      } else if (!isTracking && canStart) {
        await assertPermission();
        await Location.startLocationUpdatesAsync(TASK_NAME, TRACKING_OPTIONS);
        isTracking = true;
      }
    });

  const setListener = listener => {
    positionListener = listener;
    return updateTask();
  };

  defineTask(TASK_NAME, async ({data}) => {
    const latestLocation = data?.locations?.at(-1);
    if (!positionListener) {
      await updateTask();
    } else if (latestLocation) {
      positionListener(convertLocation(latestLocation));
    }
  });
  AppState.addEventListener('change', () => updateTask().catch(ignoreError));

  return {
    getCurrentPosition: async () => {
      await assertPermission();
      return convertLocation(
        await Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.High,
          // The dialog would cover the SOS countdown.
          mayShowUserSettingsDialog: false,
        }),
      );
    },

    getLastKnownPosition: async () => {
      await assertPermission();
      const lastLocation = await Location.getLastKnownPositionAsync();
      return lastLocation && convertLocation(lastLocation);
    },

    startTracking: setListener,
    stopTracking: () => setListener(null),
  };
};
