import NetInfo from '@react-native-community/netinfo';
import {Linking, Vibration} from 'react-native';
import Contacts from 'react-native-contacts';
import * as Keychain from 'react-native-keychain';
import Share from 'react-native-share';
import {unavailableBilling} from '../../../src/platform/billing';
import {createConnectivity} from '../../../src/platform/connectivity';
import {contacts} from '../../../src/platform/contacts';
import {haptics} from '../../../src/platform/haptics';
import {keychain} from '../../../src/platform/keychain';
import {locale} from '../../../src/platform/locale';
import {sharing} from '../../../src/platform/sharing';
import {setPlatform} from '../../support/phonePlatform';

jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-haptics', () => ({}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{regionCode: 'DE'}, {regionCode: 'US'}],
  getCalendars: () => [{timeZone: 'Europe/Berlin'}],
}));
jest.mock('react-native-contacts', () => ({getAllWithoutPhotos: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK: 'anyDevice',
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDevice',
  },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

describe('connectivity', () => {
  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to isOnline %s', (isConnected, isOnline) => {
    const onChange = jest.fn();
    createConnectivity().subscribe(onChange);

    NetInfo.addEventListener.mock.lastCall[0]({isConnected, type: 'wifi'});

    expect(onChange).toHaveBeenCalledWith({isOnline, networkType: 'wifi'});
  });

  test('turns off the reachability requests', () => {
    createConnectivity();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
      false,
    );
  });
});

describe('keychain', () => {
  test.each([
    [false, null],
    [{password: 'secret'}, 'secret'],
  ])('maps the result %j to %j', async (result, expectedSecret) => {
    Keychain.getGenericPassword.mockResolvedValue(result);

    expect(await keychain.getSecret('key')).toBe(expectedSecret);
  });

  test('treats a secret whose Keystore key is lost as missing', async () => {
    Keychain.getGenericPassword.mockRejectedValue(
      new Error('Decryption failed: Authentication tag verification failed.'),
    );

    expect(await keychain.getSecret('key')).toBeNull();
  });

  test('rejects a transient failure, so that the secret is not replaced', async () => {
    Keychain.getGenericPassword.mockRejectedValue(
      new Error('Keystore is busy'),
    );

    await expect(keychain.getSecret('key')).rejects.toThrow('Keystore is busy');
  });

  test.each([
    [undefined, {cloudSync: false, accessible: 'thisDevice'}],
    [{isSynced: true}, {cloudSync: true, accessible: 'anyDevice'}],
  ])('stores a secret with the options %j as %j', async (options, scope) => {
    await keychain.setSecret('key', 'secret', options);

    expect(Keychain.setGenericPassword).toHaveBeenLastCalledWith(
      'key',
      'secret',
      {service: 'key', ...scope},
    );
  });
});

describe('contacts', () => {
  const phoneNumbers = [{label: 'mobile', number: '555-0142'}];

  test.each([
    [{displayName: 'Lena K.', givenName: 'Lena'}, 'Lena K.'],
    [{givenName: 'Lena', familyName: null}, 'Lena'],
    [{givenName: '', company: 'Clinic'}, 'Clinic'],
    [{}, '555-0142'],
  ])('names the contact %j %s', async (fields, name) => {
    Contacts.getAllWithoutPhotos.mockResolvedValue([
      {recordID: '1', phoneNumbers, ...fields},
    ]);

    expect(await contacts.getContacts()).toEqual([
      {id: '1', name, phoneNumbers},
    ]);
  });

  test('omits a contact without a number', async () => {
    Contacts.getAllWithoutPhotos.mockResolvedValue([{phoneNumbers: []}]);

    expect(await contacts.getContacts()).toEqual([]);
  });
});

describe('sharing', () => {
  test.each([
    ['android', 'sms:+12065550142,+14155550178?body=A%20%26%20B%3F'],
    [
      'ios',
      'sms:/open?addresses=+12065550142,+14155550178&body=A%20%26%20B%3F',
    ],
  ])(
    'addresses an SMS to every number on %s',
    async (platform, expectedUrl) => {
      setPlatform(platform);

      await sharing.composeSms({
        phoneNumbers: ['+12065550142', '+14155550178'],
        text: 'A & B?',
      });

      expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
    },
  );

  test('offers the apps that can open a file', async () => {
    await sharing.shareFile({
      uri: 'file:///a.pdf',
      contentType: 'application/pdf',
    });

    expect(Share.open.mock.lastCall[0].showAppsToView).toBe(true);
  });

  test('does not treat a dismissed share sheet as a failure', async () => {
    await sharing.shareText('Hello');

    expect(Share.open).toHaveBeenCalledWith({
      message: 'Hello',
      failOnCancel: false,
    });
  });
});

test('error feedback is a full vibration', () => {
  haptics.triggerFeedback('error');

  expect(Vibration.vibrate).toHaveBeenCalledWith(400);
});

test('the locale is the first that the user prefers', () => {
  expect([locale.getRegionCode(), locale.getTimeZone()]).toEqual([
    'DE',
    'Europe/Berlin',
  ]);
});

test('production billing reports that purchases are unavailable', async () => {
  expect((await unavailableBilling.getPlan()).isAvailable).toBe(false);
  expect((await unavailableBilling.purchase()).status).toBe('unavailable');
  expect((await unavailableBilling.restore()).status).toBe('unavailable');
});
