import {createAuthRepository} from '../repositories/auth';
import {createSerialQueue} from '../utils/promises';
import {linkRequested, selectPendingLink} from './common/shellSlice';
import {createRepositories} from './createExtraArgument';
import {createSession} from './createSession';

/**
 * Creates a session each time the signed-in user changes, and passes it to
 * onSession, which must stop it later. Returns the unsubscribe function.
 */
export const observeSessions = (services, {onSession, onError}) => {
  const runInOrder = createSerialQueue();
  let previousStore = null;
  let isStopped = false;

  const replaceSession = async userId => {
    const repositories = createRepositories(services, userId);
    const session = await createSession({services, userId, repositories});
    if (isStopped) {
      session.stopSession();
      return;
    }
    // A link that was opened while signed out is followed after sign-in.
    const link = previousStore && selectPendingLink(previousStore.getState());
    if (link) {
      session.store.dispatch(linkRequested(link));
    }
    previousStore = session.store;
    onSession({...session, userId});
  };

  const unsubscribe = createAuthRepository(services.firebase).subscribeToUserId(
    userId => runInOrder(() => replaceSession(userId)).catch(onError),
  );
  return () => {
    isStopped = true;
    unsubscribe();
  };
};
