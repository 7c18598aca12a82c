/** @jest-environment ./__tests__/support/androidEnvironment.cjs */
import {Platform} from 'react-native';
import {
  captureSignInRequest,
  ENVIRONMENT,
  loadEntryPoint,
} from '../../support/entryPoint';

test('loads the Android files of React Native', () => {
  expect(Platform.select({android: 'android', ios: 'ios'})).toBe('android');
});

test('fails with the name of a missing deployment value', () => {
  const environment = {...ENVIRONMENT, EXPO_PUBLIC_FIREBASE_API_KEY: ''};

  expect(() => loadEntryPoint('index', environment)).toThrow(
    'Missing from .env: EXPO_PUBLIC_FIREBASE_API_KEY',
  );
});

test('mounts and sends the Google credential to Firebase', async () => {
  const {url, body} = await captureSignInRequest(
    loadEntryPoint('index'),
    'Google',
  );

  expect(url).toContain('accounts:signInWithIdp?key=api-key');
  expect(body).toContain('id_token=google-token&providerId=google.com');
});

test('the debug entry point sends the chosen test login to the emulator', async () => {
  const Root = loadEntryPoint('dev/index');
  jest
    .spyOn(require('react-native').Alert, 'alert')
    .mockImplementation((title, message, buttons) =>
      buttons.find(({text}) => text === 'Alex Kim').onPress(),
    );

  const {url, body} = await captureSignInRequest(Root, 'Google');

  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:9099\//);
  expect(body).toContain('alex');
});
