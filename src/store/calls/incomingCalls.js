import {canRing} from '../../../functions/shared/calls';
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
  selectHandledCallIds,
  selectSessionInPhase,
} from './callSlice';
import {sendDecline} from './callThunks';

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
    if (selectSessionInPhase(store.getState(), 'incoming', 'joined')) {
      store.dispatch(callRejectedAsBusy(call.id));
      store.dispatch(sendDecline(call.id, true));
    } else {
      store.dispatch(callReceived(call));
      store.dispatch(linkRequested(CALL_LINK));
    }
  });
};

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
