import {
  checkMultiple,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import {permissions} from '../../../src/platform/permissions';
import {setPlatform} from '../../support/phonePlatform';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('maps the check result %s to %s', async (result, expectedStatus) => {
  checkMultiple.mockResolvedValueOnce({'ios.permission.CONTACTS': result});

  expect(await permissions.checkPermission('contacts')).toBe(expectedStatus);
});

test('reports a dismissed prompt as denied', async () => {
  requestNotifications.mockResolvedValueOnce({status: 'denied'});

  expect(await permissions.requestPermission('notifications')).toBe('denied');
});

test('accepts an approximate location on Android', async () => {
  setPlatform('android');
  requestMultiple.mockResolvedValueOnce({
    [FINE_LOCATION]: 'blocked',
    [COARSE_LOCATION]: 'granted',
  });

  expect(await permissions.requestPermission('location')).toBe('granted');
  expect(requestMultiple).toHaveBeenLastCalledWith([
    FINE_LOCATION,
    COARSE_LOCATION,
  ]);
});

test('opens one prompt at a time', async () => {
  let openPromptCount = 0;
  requestMultiple.mockImplementation(async ([permission]) => {
    const result = await (++openPromptCount === 1 ? 'granted' : 'denied');
    openPromptCount -= 1;
    return {[permission]: result};
  });

  const statuses = await Promise.all(
    ['microphone', 'camera'].map(permissions.requestPermission),
  );

  expect(statuses).toEqual(['granted', 'granted']);
});
