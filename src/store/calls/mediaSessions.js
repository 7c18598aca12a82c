import {requirePermission} from '../common/permissionsSlice';
import {errorReported, selectNetworkChangeCount} from '../common/shellSlice';
import {observeState} from '../common/observers';

/** Resolves with false, after a toast that offers Settings, if it is denied. */
export const requestCapturePermission = name => dispatch =>
  dispatch(requirePermission(name)).then(
    () => true,
    error => {
      dispatch(errorReported(error));
      return false;
    },
  );

/** Renegotiates the peers of mediaSession after each network change. */
export const reconnectOnNetworkChange = (store, mediaSession) =>
  observeState(
    store,
    selectNetworkChangeCount,
    (_, previousCount) =>
      previousCount !== undefined && mediaSession.reconnectPeers(),
  );
