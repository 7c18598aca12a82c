import {act, renderHookAsync} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {getRecoveryCodeSecretName} from '../../../src/crypto/recoveryCode';
import {useSession} from '../../../src/hooks/common/useSession';
import {createAuthRepository} from '../../../src/repositories/auth';
import {signOut} from '../../../src/store/auth/authThunks';
import {selectJobs} from '../../../src/store/common/outboxSlice';
import {
  selectNotice,
  selectPendingLink,
} from '../../../src/store/common/shellSlice';
import {createRepositories} from '../../../src/store/createExtraArgument';
import {AUTH_STATE_TIMEOUT_MS} from '../../../src/store/observeSessions';
import {createEmitter} from '../../../src/utils/emitter';
import {createFakeServices} from '../../support/fakeServices';
import {advanceTime} from '../../support/interactions';
import {createFakeRepositories} from '../../support/testSession';

jest.mock('../../../src/repositories/auth');
jest.mock('../../../src/store/createExtraArgument', () => ({
  ...jest.requireActual('../../../src/store/createExtraArgument'),
  createRepositories: jest.fn(),
}));
jest.useFakeTimers();

const launchApp = async ({services, device} = createFakeServices()) => {
  const userIds = createEmitter();
  const auth = {
    subscribeToUserId: userIds.subscribe,
    signOut: async () => userIds.emit(null),
  };
  createAuthRepository.mockReturnValue(auth);
  createRepositories.mockReturnValue(createFakeRepositories({auth}));
  Linking.getInitialURL.mockResolvedValue(null);
  const {result, unmountAsync} = await renderHookAsync(() =>
    useSession(services),
  );
  const reportUserIds = async (...values) => {
    for (const userId of values) {
      userIds.emit(userId);
      await advanceTime(0);
    }
  };
  return {
    services,
    device,
    reportUserIds,
    closeApp: unmountAsync,
    getSession: () => result.current,
    getState: () => result.current.store.getState(),
  };
};

const relaunchAfter = async (...userIds) => {
  const app = await launchApp();
  await app.reportUserIds(...userIds);
  await app.closeApp();
  return launchApp(app);
};

test('keeps a link from before the first session until sign-in', async () => {
  const app = await launchApp();
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  await act(async () => handleUrl({url: 'earshot://join/K7M2QX9P'}));

  await app.reportUserIds(null, 'alex');

  expect(selectPendingLink(app.getState())).toBe('join/K7M2QX9P');
});

describe('while Firebase Auth does not answer at launch', () => {
  test('starts the session of the stored account', async () => {
    const app = await relaunchAfter('alex');

    await advanceTime(AUTH_STATE_TIMEOUT_MS);

    expect(app.getSession().userId).toBe('alex');
  });

  test('keeps that session when the account is confirmed', async () => {
    const app = await relaunchAfter('alex');
    await advanceTime(AUTH_STATE_TIMEOUT_MS);
    const session = app.getSession();

    await app.reportUserIds('alex');

    expect(app.getSession()).toBe(session);
  });

  test('starts no session for a revoked account', async () => {
    const app = await relaunchAfter('alex', null);

    await advanceTime(AUTH_STATE_TIMEOUT_MS);

    expect(app.getSession()).toBeNull();
  });
});

describe('after a revocation', () => {
  test('cancels the displayed notifications', async () => {
    const app = await launchApp();

    await app.reportUserIds('alex', null);

    expect(app.device.getEvents('allNotificationsCancelled')).toHaveLength(1);
  });

  test('keeps the unsent jobs for the same account', async () => {
    const app = await launchApp(createFakeServices({isOnline: false}));
    await app.reportUserIds('alex');
    const jobId = await app
      .getSession()
      .store.dispatch((_, __, {outbox}) =>
        outbox.enqueueJob({type: 'reportContent', payload: {}}),
      );

    await app.reportUserIds(null, 'alex');

    expect(selectJobs(app.getState()).map(({id}) => id)).toContain(jobId);
  });

  test.each([getRecoveryCodeSecretName('alex'), 'sos-phone-numbers.alex'])(
    'removes the secret %s when another account signs in',
    async name => {
      const app = await launchApp();
      await app.services.keychain.setSecret(name, 'secret');

      await app.reportUserIds('alex', null, 'maya');

      expect(await app.services.keychain.getSecret(name)).toBeNull();
    },
  );

  test('removes the data when another account signs in', async () => {
    const app = await launchApp();

    await app.reportUserIds('alex', null, 'maya');

    const keys = await app.services.keyValueStorage.getAllKeys();
    expect(keys.filter(key => key.includes('/alex/'))).toEqual([]);
    expect(app.device.getEvents('allFilesRemoved')).toHaveLength(1);
  });
});

test('reports no revocation when the user signs out', async () => {
  const app = await launchApp();
  await app.reportUserIds('alex');

  app.getSession().store.dispatch(signOut());
  await advanceTime(5000);

  expect(app.getSession().userId).toBeNull();
  expect(selectNotice(app.getState())).toBeNull();
});
