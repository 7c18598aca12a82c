import {canRing, RING_TIMEOUT_MS} from '../../../functions/shared/calls';
import {ignoreError} from '../../utils/promises';
import {getUser} from '../auth/userEndpoints';
import {observeEffect} from '../common/observeEffect';
import {observeListener} from '../common/observers';
import {linkRequested, selectIsForeground} from '../common/shellSlice';
import {selectDisabledCategories} from '../notifications/notificationsSlice';
import {getIncomingCalls} from './callEndpoints';
import {
  callReceived,
  callRejectedAsBusy,
  callStopped,
  selectHandledCallIds,
  selectSessionInPhase,
} from './callSlice';
import {sendBusy} from './callThunks';
import {prefetchIceConfiguration} from './mediaSessions';

const CALL_LINK = 'call';

const selectIncomingCalls = getIncomingCalls.select();

export const listenForCalls = store => observeListener(store, getIncomingCalls);

/** Opens the call screen for a new call, or reports busy during another one. */
export const handleIncomingCalls = (store, {repositories}) => {
  const selectUnhandledCall = state =>
    // While a request is pending, the new call can be the one that it joins.
    !selectSessionInPhase(state, 'joining') &&
    selectIncomingCalls(state).data?.value?.find(
      call =>
        !selectHandledCallIds(state).includes(call.id) &&
        canRing(call, repositories.serverClock.now()),
    );

  return observeEffect(store, selectUnhandledCall, call => {
    const session = selectSessionInPhase(
      store.getState(),
      'incoming',
      'joined',
    );
    // A chat has one open call, so a new one in that chat replaces the session.
    if (session && session.call.chatId !== call.chatId) {
      store.dispatch(callRejectedAsBusy(call.id));
      store.dispatch(sendBusy(call.id));
    } else {
      store.dispatch(prefetchIceConfiguration());
      store.dispatch(callReceived(call));
      store.dispatch(linkRequested(CALL_LINK));
    }
  });
};

/** Applies RING_TIMEOUT_MS on the phone too, which may have lost the server. */
export const expireRinging = (store, {repositories}) =>
  observeEffect(
    store,
    state => selectSessionInPhase(state, 'incoming')?.call.startedAt,
    startedAt => {
      const timer = setTimeout(
        () => store.dispatch(callStopped(null)),
        startedAt + RING_TIMEOUT_MS - repositories.serverClock.now(),
      );
      return () => clearTimeout(timer);
    },
  );

const selectNotifiedCall = state => {
  const call = selectSessionInPhase(state, 'incoming')?.call;
  return (
    call &&
    !selectIsForeground(state) &&
    !selectDisabledCategories(state).includes('calls') && {
      id: `call-${call.id}`,
      callerId: call.callerId,
      body: `Incoming ${call.isGroup ? 'group ' : ''}${call.kind} call`,
    }
  );
};

/** Displays a notification for as long as a call rings in the background. */
export const displayRingingNotifications = (store, {services}) =>
  observeEffect(store, selectNotifiedCall, ({id, callerId, body}) => {
    const stopObserving = observeListener(store, getUser, callerId, caller =>
      services.notifications
        .displayNotification({
          id,
          category: 'calls',
          title: caller?.displayName ?? 'Earshot',
          body,
          link: CALL_LINK,
        })
        .catch(ignoreError),
    );
    return () => {
      stopObserving();
      services.notifications.cancelNotification(id).catch(ignoreError);
    };
  });
