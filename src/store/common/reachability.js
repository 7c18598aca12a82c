import {observeEffect} from './observeEffect';
import {listenerFailureChanged, selectIsOnline} from './shellSlice';

export const RECONNECTION_TIMEOUT_MS = 5000;

/**
 * Reports a failure while the phone has a network on which Firestore does not
 * answer. Listeners receive no error in that state.
 */
export const observeReachability = (store, {repositories}) =>
  observeEffect(store, selectIsOnline, () => {
    let timer = null;
    const setFailed = hasFailed =>
      store.dispatch(listenerFailureChanged({key: 'reachability', hasFailed}));

    const clearFailure = () => {
      if (timer) {
        clearTimeout(timer);
        timer = null;
        setFailed(false);
      }
    };

    const handleChange = isReachable => {
      if (isReachable) {
        clearFailure();
      } else {
        timer ??= setTimeout(() => setFailed(true), RECONNECTION_TIMEOUT_MS);
      }
    };

    const unsubscribe =
      repositories.network.subscribeToReachability(handleChange);
    return () => {
      unsubscribe();
      clearFailure();
    };
  });
