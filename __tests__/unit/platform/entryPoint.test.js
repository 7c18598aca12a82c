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

/** Runs an entry point, and returns the component that it registers. */
const loadEntryPoint = ({
  platform,
  path = 'index',
  environment = ENVIRONMENT,
}) => {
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

  require(`../../../${path}`);

  const [, getComponent] = registerComponent.mock.calls.findLast(
    ([name]) => name === 'main',
  );
  return getComponent();
};

/** Mounts Root, presses the sign-in button and returns the arguments of fetch. */
const captureSignInRequest = async (Root, providerName) => {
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
  return fetch.mock.lastCall;
};

test('fails with the name of a missing deployment value', () => {
  const environment = {...ENVIRONMENT, EXPO_PUBLIC_FIREBASE_API_KEY: ''};

  expect(() => loadEntryPoint({platform: 'android', environment})).toThrow(
    'Missing from .env: EXPO_PUBLIC_FIREBASE_API_KEY',
  );
});

test.each([
  ['android', 'Google', 'id_token=google-token&providerId=google.com'],
  ['ios', 'Apple', 'id_token=apple-token&providerId=apple.com&nonce='],
])(
  'on %s, mounts and sends the %s credential to Firebase',
  async (platform, providerName, expectedBody) => {
    const [url, {body}] = await captureSignInRequest(
      loadEntryPoint({platform}),
      providerName,
    );

    expect(url).toContain('accounts:signInWithIdp?key=api-key');
    expect(body).toContain(expectedBody);
  },
);

test('the debug entry point sends the chosen test login to the emulator', async () => {
  const Root = loadEntryPoint({platform: 'android', path: 'dev/index'});
  jest
    .spyOn(require('react-native').Alert, 'alert')
    .mockImplementation((title, message, buttons) =>
      buttons.find(({text}) => text === 'Alex Kim').onPress(),
    );

  const [url, {body}] = await captureSignInRequest(Root, 'Google');

  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:9099\//);
  expect(body).toContain('alex');
});
