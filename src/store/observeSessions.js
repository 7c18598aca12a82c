import {createAuthRepository} from '../repositories/auth';
import {
  readStoredAccount,
  updateStoredAccount,
} from '../storage/accountStorage';
import {createSerialQueue, ignoreError} from '../utils/promises';
import {
  errorReported,
  linkRequested,
  selectPendingLink,
} from './common/shellSlice';
import {createRepositories} from './createExtraArgument';
import {createSession} from './createSession';

export const AUTH_STATE_TIMEOUT_MS = 2000;

const REVOCATION_ERROR = {
  code: 'session-revoked',
  message: 'Firebase Auth rejected the refresh token',
};

/**
 * At launch, Firebase Auth waits up to 60 s for its server before it reports the
 * user. After AUTH_STATE_TIMEOUT_MS the stored account is reported instead.
 */
const subscribeToUserId = (services, onUserId) => {
  let isAwaitingAuth = true;
  const reportStoredAccount = async () => {
    const {userId, isSignedIn} = await readStoredAccount(services);
    if (isSignedIn && isAwaitingAuth) {
      onUserId(userId);
    }
  };
  const timer = setTimeout(
    () => reportStoredAccount().catch(ignoreError),
    AUTH_STATE_TIMEOUT_MS,
  );
  const unsubscribe = createAuthRepository(services.firebase).subscribeToUserId(
    userId => {
      isAwaitingAuth = false;
      onUserId(userId);
    },
  );
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
};

/**
 * Creates a session each time the signed-in user changes, and passes it to
 * onSession, which must stop it later. Returns the unsubscribe function.
 */
export const observeSessions = (services, {onSession, onError}) => {
  const runInOrder = createSerialQueue();
  let current = null;
  let isStopped = false;

  const replaceSession = async userId => {
    if (userId === current?.userId) {
      return;
    }
    const {isRevoked} = await updateStoredAccount(services, userId);
    const repositories = createRepositories(services, userId);
    const session = await createSession({services, userId, repositories});
    if (isStopped) {
      session.stopSession();
      return;
    }
    if (isRevoked) {
      services.notifications.cancelAllNotifications().catch(ignoreError);
      session.store.dispatch(errorReported(REVOCATION_ERROR));
    }
    // A link that was opened while signed out is followed after sign-in.
    const link = current && selectPendingLink(current.store.getState());
    if (link) {
      session.store.dispatch(linkRequested(link));
    }
    current = {...session, userId};
    onSession(current);
  };

  const unsubscribe = subscribeToUserId(services, userId =>
    runInOrder(() => replaceSession(userId)).catch(onError),
  );
  return () => {
    isStopped = true;
    unsubscribe();
  };
};
