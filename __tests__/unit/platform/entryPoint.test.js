import {installNativeRuntime} from '../../support/nativeRuntime';

const WAIT_OPTIONS = {timeout: 100000};
const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-entry-point',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web-client',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
  EXPO_PUBLIC_SUPPORT_URL: 'https://earshot.test/support',
  EXPO_PUBLIC_PRIVACY_URL: 'https://earshot.test/privacy',
  // Without this, Expo replaces the mocked fetch.
  EXPO_PUBLIC_USE_RN_FETCH: '1',
};

/** Runs index.js as a release build, and returns the component that it registers. */
const loadEntryPoint = (platform, environment = ENVIRONMENT) => {
  jest.resetModules();
  jest.replaceProperty(process, 'env', {...process.env, ...environment});
  global.__DEV__ = false;
  global.fetch = jest.fn(async () =>
    Response.json({error: {message: 'USER_DISABLED'}}, {status: 400}),
  );
  require('../../support/phonePlatform').setPlatform(platform);
  installNativeRuntime();
  const registerComponent = jest.spyOn(
    require('react-native').AppRegistry,
    'registerComponent',
  );

  require('../../../index');

  const [, getComponent] = registerComponent.mock.calls.findLast(
    ([name]) => name === 'main',
  );
  return getComponent();
};

test('fails with the name of a missing deployment value', () => {
  const environment = {...ENVIRONMENT, EXPO_PUBLIC_FIREBASE_API_KEY: ''};

  expect(() => loadEntryPoint('android', environment)).toThrow(
    'Missing from .env: EXPO_PUBLIC_FIREBASE_API_KEY',
  );
});

test.each([
  ['android', 'Google', 'id_token=google-token&providerId=google.com'],
  ['ios', 'Apple', 'id_token=apple-token&providerId=apple.com&nonce='],
])(
  'on %s, mounts and sends the %s credential to Firebase',
  async (platform, providerName, expectedBody) => {
    const Root = loadEntryPoint(platform);
    const {createElement} = require('react');
    const {
      fireEvent,
      render,
      waitFor,
    } = require('@testing-library/react-native/pure');
    const view = render(createElement(Root));

    fireEvent.press(
      await view.findByText(`Continue with ${providerName}`, {}, WAIT_OPTIONS),
    );
    await waitFor(() => expect(fetch).toHaveBeenCalled(), WAIT_OPTIONS);
    view.unmount();

    const [url, {body}] = fetch.mock.lastCall;
    expect(url).toContain('accounts:signInWithIdp?key=api-key');
    expect(body).toContain(expectedBody);
  },
);
