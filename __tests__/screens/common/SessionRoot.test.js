import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import {Linking, Text} from 'react-native';
import App from '../../../src/App';
import SosButton from '../../../src/components/sos/SosButton';
import {SOS_BUTTON_DELAY_MS} from '../../../src/navigation/LaunchNavigator';
import {SOS_RETRY_DELAY_MS} from '../../../src/outbox/handlers/sos';
import {createAuthRepository} from '../../../src/repositories/auth';
import {KEYCHAIN_TIMEOUT_MS} from '../../../src/storage/accountStorage';
import {createRepositories} from '../../../src/store/createExtraArgument';
import {createFakeServices} from '../../support/fakeServices';
import {advanceTime, pressButton} from '../../support/interactions';
import {callOperation, failRequests, getInputs} from '../../support/sosSession';
import {
  createFakeRepositories,
  emitError,
  emitValue,
  TEST_USER,
} from '../../support/testSession';

const mockRenderTabs = jest.fn();

jest.mock('../../../src/navigation/TabNavigator', () => () => mockRenderTabs());
jest.mock('../../../src/repositories/auth');
jest.mock('../../../src/store/createExtraArgument', () => ({
  ...jest.requireActual('../../../src/store/createExtraArgument'),
  createRepositories: jest.fn(),
}));

// RTK Query treats a result from time 0 as missing, and discards it.
beforeEach(() => jest.setSystemTime(1000));

const emitNothing = () => () => {};

const throwError = () => {
  throw Object.assign(new Error('Injected failure'), {code: 'E_NATIVE'});
};

const rejectCall = async () => throwError();

const launchApp = async ({
  deviceState,
  serviceOverrides,
  delayMs = 0,
  phone = createFakeServices(deviceState, serviceOverrides),
  subscribeToUser = emitValue(TEST_USER),
  renderTabs = () => (
    <>
      <Text>Tabs</Text>
      <SosButton />
    </>
  ),
} = {}) => {
  mockRenderTabs.mockImplementation(renderTabs);
  Linking.getInitialURL.mockResolvedValue(null);
  createAuthRepository.mockReturnValue({
    subscribeToUserId: onUserId => {
      onUserId(TEST_USER.id);
      return () => {};
    },
  });
  createRepositories.mockReturnValue(
    createFakeRepositories({callOperation, users: {subscribeToUser}}),
  );
  await renderAsync(<App services={phone.services} />);
  await advanceTime(0);
  await advanceTime(delayMs);
  return phone;
};

const sendSos = async () => {
  await pressButton('SOS');
  await advanceTime(5000);
};

const OFFLINE_WITHOUT_PROFILE = {
  deviceState: {isOnline: false},
  subscribeToUser: emitNothing,
  delayMs: SOS_BUTTON_DELAY_MS,
};

test.each([
  ['no profile is cached offline', OFFLINE_WITHOUT_PROFILE],
  ['the profile listener fails', {subscribeToUser: emitError('not-allowed')}],
  [
    'the profile listener does not answer',
    {subscribeToUser: emitNothing, delayMs: SOS_BUTTON_DELAY_MS},
  ],
  [
    'storage is full',
    {serviceOverrides: {keyValueStorage: {setItem: rejectCall}}},
  ],
  [
    'storage is unreadable',
    {serviceOverrides: {keyValueStorage: {getAllKeys: rejectCall}}},
  ],
  [
    'the keychain fails',
    {serviceOverrides: {keychain: {getSecret: rejectCall}}},
  ],
  [
    'the keychain does not answer',
    {
      serviceOverrides: {keychain: {getSecret: () => new Promise(() => {})}},
      delayMs: KEYCHAIN_TIMEOUT_MS,
    },
  ],
])('sends an SOS when %s', async (_, options) => {
  await launchApp(options);

  await sendSos();

  expect(getInputs('startSos')).toHaveLength(1);
  expect(screen.getByText('Your SOS is active')).toBeOnTheScreen();
});

test.each([true, false])(
  'shows no button while the profile loads, with isOnline %s',
  async isOnline => {
    await launchApp({
      deviceState: {isOnline},
      subscribeToUser: emitNothing,
      delayMs: SOS_BUTTON_DELAY_MS - 1,
    });

    expect(screen.queryAllByRole('button')).toHaveLength(0);
  },
);

test('sends an SOS after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchApp({renderTabs: throwError});

  await sendSos();

  expect(getInputs('startSos')).toHaveLength(1);
});

test('retries a queued SOS after a restart without a profile', async () => {
  failRequests();
  const phone = await launchApp(OFFLINE_WITHOUT_PROFILE);
  await sendSos();
  await screen.unmountAsync();
  await launchApp({...OFFLINE_WITHOUT_PROFILE, phone});
  callOperation.mockClear();

  await advanceTime(2 * SOS_RETRY_DELAY_MS);

  expect(getInputs('startSos')).toHaveLength(2);
  expect(screen.getByText('SOS not sent yet')).toBeOnTheScreen();
});

test('composes the alert as an SMS without a profile', async () => {
  failRequests();
  const composeSms = jest.fn();
  await launchApp({
    ...OFFLINE_WITHOUT_PROFILE,
    serviceOverrides: {sharing: {composeSms}},
  });
  await sendSos();

  await pressButton('Text from my phone');

  expect(composeSms.mock.lastCall[0].text).toMatch(/^I sent an SOS at /);
});

test('keeps the countdown on the screen when the profile arrives', async () => {
  const subscribeToUser = jest.fn(emitNothing);
  await launchApp({...OFFLINE_WITHOUT_PROFILE, subscribeToUser});
  await pressButton('SOS');

  await act(async () => subscribeToUser.mock.lastCall[1].onValue(TEST_USER));

  await screen.findByText('Tabs', {includeHiddenElements: true});
  expect(await screen.findByText('About to send SOS')).toBeOnTheScreen();
});

test('keeps the countdown on the screen when the user has no profile', async () => {
  const subscribeToUser = jest.fn(emitNothing);
  await launchApp({...OFFLINE_WITHOUT_PROFILE, subscribeToUser});
  await pressButton('SOS');

  await act(async () => subscribeToUser.mock.lastCall[1].onValue(null));

  await screen.findByText('Set up your profile', {includeHiddenElements: true});
  expect(screen.getByText('About to send SOS')).toBeOnTheScreen();
});

test('refuses a sign-out from the launch screen during an SOS', async () => {
  const {device} = await launchApp(OFFLINE_WITHOUT_PROFILE);
  await sendSos();
  await pressButton('Back');
  await pressButton('Sign out');

  await fireEventAsync.press(
    screen.getAllByRole('button', {name: 'Sign out'}).at(-1),
  );

  expect(await screen.findByText(/End your SOS before/)).toBeOnTheScreen();
  expect(device.getEvents('allFilesRemoved')).toEqual([]);
});

test('opens the app on a retry after a keychain failure', async () => {
  const phone = createFakeServices();
  jest
    .spyOn(phone.services.keychain, 'getSecret')
    .mockImplementationOnce(rejectCall);
  await launchApp({phone});

  await pressButton('Try again');

  expect(await screen.findByText('Tabs')).toBeOnTheScreen();
});

const pressNotification = ({device}) =>
  act(async () => device.emitEvent('notificationPressed', {link: 'sos/setup'}));

test('opens a notification that was pressed while the profile loaded', async () => {
  const subscribeToUser = jest.fn(emitNothing);
  await pressNotification(
    await launchApp({subscribeToUser, delayMs: SOS_BUTTON_DELAY_MS}),
  );

  await act(async () => subscribeToUser.mock.lastCall[1].onValue(TEST_USER));

  expect(await screen.findByText('SOS setup')).toBeOnTheScreen();
});

test('opens a notification that was pressed before a retry of the launch', async () => {
  const phone = createFakeServices();
  jest
    .spyOn(phone.services.keychain, 'getSecret')
    .mockImplementationOnce(rejectCall);
  await pressNotification(await launchApp({phone}));

  await pressButton('Try again');

  expect(await screen.findByText('SOS setup')).toBeOnTheScreen();
});

test('keeps the screen while the profile listener resubscribes', async () => {
  const subscribeToUser = jest
    .fn(emitNothing)
    .mockImplementationOnce(emitValue(TEST_USER));
  const phone = await launchApp({subscribeToUser});
  await pressNotification(phone);
  await screen.findByText('SOS setup');

  await act(async () =>
    subscribeToUser.mock.lastCall[1].onError({code: 'unavailable'}),
  );
  await act(async () => phone.device.setState({isOnline: false}));
  await act(async () => phone.device.setState({isOnline: true}));

  expect(subscribeToUser).toHaveBeenCalledTimes(2);
  expect(screen.getByText('SOS setup')).toBeOnTheScreen();
});
