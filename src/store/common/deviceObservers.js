import {setupListeners} from '@reduxjs/toolkit/query';
import {AppState} from 'react-native';
import {ignoreError} from '../../utils/promises';
import {refreshPermissions} from './permissionsSlice';
import {
  connectivityChanged,
  foregroundChanged,
  selectIsOnline,
} from './shellSlice';

const subscribeToConnectivity = (
  store,
  {services, repositories, outbox, listenerRetries},
  onOnline,
) => {
  let previousNetworkType = null;

  const restoreConnection = async () => {
    await repositories.network.restartStreams();
    listenerRetries.emit();
    store.dispatch(onOnline());
  };

  return services.connectivity.subscribe(({isOnline, networkType}) => {
    const hasChanged =
      isOnline !== selectIsOnline(store.getState()) ||
      networkType !== (previousNetworkType ?? networkType);
    const isFirstReport = previousNetworkType === null;
    previousNetworkType = networkType;

    if (hasChanged && isOnline) {
      restoreConnection().catch(ignoreError);
    }
    if (hasChanged) {
      store.dispatch(connectivityChanged(isOnline));
    }
    if (hasChanged || isFirstReport) {
      outbox.setOnline(isOnline);
    }
  });
};

export const observeConnectivity = (store, extra) =>
  setupListeners(store.dispatch, (_, {onOnline}) =>
    subscribeToConnectivity(store, extra, onOnline),
  );

export const observeAppState = store => {
  const handleChange = appState => {
    store.dispatch(foregroundChanged(appState !== 'background'));
    // The user can change a permission in Settings while the app is hidden.
    store.dispatch(refreshPermissions()).catch(ignoreError);
  };
  handleChange(AppState.currentState);
  const subscription = AppState.addEventListener('change', handleChange);
  return () => subscription.remove();
};
