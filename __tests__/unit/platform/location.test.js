import * as Location from 'expo-location';
import {defineTask} from 'expo-task-manager';
import {createLocation} from '../../../src/platform/location';
import {setAppState, setPlatform} from '../../support/phonePlatform';

jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));
jest.mock('expo-location', () => ({
  Accuracy: {High: 4},
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.useFakeTimers();

const NATIVE_LOCATION = {
  coords: {latitude: 47.6, longitude: -122.3, accuracy: 8},
  timestamp: 1000.4,
};
const POSITION = {lat: 47.6, lng: -122.3, accuracyM: 8, measuredAt: 1000};

let location;

const runTask = locations => defineTask.mock.lastCall[1]({data: {locations}});

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
  setAppState('active');
  Location.getForegroundPermissionsAsync.mockResolvedValue({granted: true});
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
  location = createLocation();
});

test('converts the current position', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(NATIVE_LOCATION);

  expect(await location.getCurrentPosition()).toEqual(POSITION);
});

test('returns null if no position is known', async () => {
  expect(await location.getLastKnownPosition()).toBeNull();
});

test.each(['getCurrentPosition', 'getLastKnownPosition', 'startTracking'])(
  '%s rejects without the permission',
  async methodName => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({granted: false});

    await expect(location[methodName](jest.fn())).rejects.toMatchObject({
      code: 'permission-denied',
    });
  },
);

test('reports the latest position of a batch to the latest listener', async () => {
  const [replacedListener, listener] = [jest.fn(), jest.fn()];
  await location.startTracking(replacedListener);
  await location.startTracking(listener);

  runTask([{...NATIVE_LOCATION, timestamp: 1}, NATIVE_LOCATION]);

  expect(listener.mock.calls).toEqual([[POSITION]]);
  expect(replacedListener).not.toHaveBeenCalled();
});

test('starts tracking on Android only once the app is visible', async () => {
  setAppState('background');
  await location.startTracking(jest.fn());
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();

  setAppState('active');
  await jest.runAllTimersAsync();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test('stops a restored task that has no listener', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await runTask([NATIVE_LOCATION]);

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
});

test('does not stop a task that has not started, which would reject', async () => {
  await location.stopTracking();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
