import {installNativeRuntime, startRequest} from './nativeRuntime';

const WAIT_OPTIONS = {timeout: 100000};

export const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-entry-point',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web-client',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
  EXPO_PUBLIC_SUPPORT_URL: 'https://earshot.test/support',
  EXPO_PUBLIC_PRIVACY_URL: 'https://earshot.test/privacy',
};

/** Runs the entry point at path, and returns the component that it registers. */
export const loadEntryPoint = (path, environment = ENVIRONMENT) => {
  jest.resetModules();
  global.__DEV__ = false;
  const {AppRegistry, Platform} = require('react-native');
  jest.replaceProperty(process, 'env', {
    ...process.env,
    ...environment,
    EXPO_OS: Platform.OS,
  });
  installNativeRuntime();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require(`../../${path}`);

  const [, getComponent] = registerComponent.mock.calls.findLast(
    ([name]) => name === 'main',
  );
  return getComponent();
};

/** Mounts Root, presses the sign-in button and returns `{url, body}`. */
export const captureSignInRequest = async (Root, providerName) => {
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
  await waitFor(() => expect(startRequest).toHaveBeenCalled(), WAIT_OPTIONS);
  view.unmount();
  const [url, , body] = startRequest.mock.lastCall;
  return {url, body: Buffer.from(body).toString()};
};
