import {ignoreError} from '../../utils/promises';
import {observeState} from '../common/observers';
import {requirePermission} from '../common/permissionsSlice';
import {errorReported, selectNetworkChangeCount} from '../common/shellSlice';

/** Fetches the relay credentials before a connection needs them. */
export const prefetchIceConfiguration =
  () =>
  (dispatch, getState, {rtc}) => {
    rtc.getIceConfiguration().catch(ignoreError);
  };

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
