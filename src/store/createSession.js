import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {DomainError} from '../../functions/shared/errors';
import {removeAccountData} from '../storage/accountStorage';
import {applyTimeout} from '../utils/promises';
import {collectDeclarations} from './areas';
import {getUser} from './auth/userEndpoints';
import {api} from './common/api';
import {observeAppState, observeConnectivity} from './common/deviceObservers';
import {observeListener} from './common/observers';
import {jobsChanged} from './common/outboxSlice';
import {loadPersistedState, startPersisting} from './common/persistence';
import {sessionCreated} from './common/shellSlice';
import {createExtraArgument} from './createExtraArgument';

const SIGN_OUT_TIMEOUT_MS = 3000;

const createStore = (extra, preloadedState) =>
  configureStore({
    reducer: combineSlices(api, ...collectDeclarations('slices')),
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: extra},
        // Both checks traverse every cached list on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default waits for an animation frame, which a locked phone lacks.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({autoBatch: {type: 'tick'}}),
  });

/** Resolves with null, or with the error that made the jobs unreadable. */
const loadOutbox = async ({outbox, keychainError}) => {
  const error =
    keychainError ?? (await outbox.loadJobs().catch(cause => cause));
  return error ? new DomainError('unknown', error.message) : null;
};

/**
 * Returns `{store, storageError, stopSession}` for one user, or for the
 * signed-out state if userId is null. No object is shared between sessions, so no
 * state reaches the next account. storageError is set if the keychain or the
 * outbox is unreadable, and then only the launch tasks run.
 */
export const createSession = async ({services, userId, repositories}) => {
  const extra = await createExtraArgument({services, userId, repositories});
  const persistedSlices = collectDeclarations('persistedSlices');
  const store = createStore(
    extra,
    await loadPersistedState(persistedSlices, extra),
  );
  store.dispatch(sessionCreated(userId));
  extra.outbox.subscribe(jobs => store.dispatch(jobsChanged(jobs)));
  const storageError = await loadOutbox(extra);

  const stopFunctions = [
    extra.outbox.stopOutbox,
    observeAppState(store),
    observeConnectivity(store, extra),
    ...persistedSlices.map(slice => startPersisting(store, slice, extra)),
  ];

  const startTasks = key => {
    for (const startTask of collectDeclarations(key)) {
      stopFunctions.unshift(startTask(store, extra));
    }
  };
  let hasStartedTasks = false;
  const handleUser = user => {
    if (user && !hasStartedTasks && !storageError) {
      hasStartedTasks = true;
      startTasks('tasks');
    }
  };
  if (userId) {
    startTasks('launchTasks');
    stopFunctions.push(observeListener(store, getUser, userId, handleUser));
  }

  const stopTasks = () =>
    stopFunctions.splice(0).forEach(stopTask => stopTask());

  /** Stops the session and removes what it stored on the phone. */
  extra.destroySession = async () => {
    stopTasks();
    await Promise.allSettled(
      collectDeclarations('prepareSignOut').map(async prepareSignOut =>
        applyTimeout(prepareSignOut(store, extra), SIGN_OUT_TIMEOUT_MS),
      ),
    );
    await removeAccountData(services, userId, extra);
  };

  return {
    store,
    storageError,
    stopSession: () => {
      stopTasks();
      store.dispatch(api.util.resetApiState());
    },
  };
};
