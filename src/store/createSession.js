import {combineSlices, configureStore} from '@reduxjs/toolkit';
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

/**
 * Returns `{store, stopSession}` for one user, or for the signed-out state if
 * userId is null. No object is shared between sessions, so no state reaches the
 * next account.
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
  await extra.outbox.loadJobs();

  const stopFunctions = [
    extra.outbox.stopOutbox,
    observeAppState(store),
    observeConnectivity(store, extra),
    ...persistedSlices.map(slice => startPersisting(store, slice, extra)),
  ];

  let hasStartedTasks = false;
  const startTasks = user => {
    if (user && !hasStartedTasks) {
      hasStartedTasks = true;
      for (const startTask of collectDeclarations('tasks')) {
        stopFunctions.unshift(startTask(store, extra));
      }
    }
  };
  if (userId) {
    stopFunctions.push(observeListener(store, getUser, userId, startTasks));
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
    stopSession: () => {
      stopTasks();
      store.dispatch(api.util.resetApiState());
    },
  };
};
