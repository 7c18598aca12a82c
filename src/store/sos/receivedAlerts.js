import {getPositionNotificationIds} from '../../../functions/shared/sos';
import {ignoreError} from '../../utils/promises';
import {observeListener, observeState} from '../common/observers';
import {selectJobs} from '../common/outboxSlice';
import {
  linkRequested,
  selectPendingLink,
  selectUserId,
} from '../common/shellSlice';
import {getReceivedSosEvents} from './sosEndpoints';
import {
  eventAcknowledged,
  selectAcknowledgedEventIds,
  selectSosPhase,
} from './sosSlice';

const selectReceivedEntry = getReceivedSosEvents.select();

const getJobId = eventId => `acknowledgeSos-${eventId}`;

export const selectIsAcknowledged = (state, event) =>
  event.seenByIds.includes(selectUserId(state)) ||
  selectAcknowledgedEventIds(state).includes(event.id) ||
  selectJobs(state).some(({id}) => id === getJobId(event.id));

export const acknowledgeEvent =
  event =>
  async (dispatch, getState, {outbox}) => {
    if (!selectIsAcknowledged(getState(), event)) {
      dispatch(eventAcknowledged(event.id));
      await outbox.enqueueJob({
        id: getJobId(event.id),
        type: 'acknowledgeSos',
        payload: {eventId: event.id},
      });
    }
  };

/** Opens each unseen alert once, the active ones last so that they are on top. */
export const startAlertPresentation = store => {
  const presentedIds = new Set();

  const selectNextEventId = state => {
    // Another screen must not cover the Cancel button of the user's countdown.
    if (selectPendingLink(state) || selectSosPhase(state) === 'counting') {
      return undefined;
    }
    const events = (selectReceivedEntry(state).data?.value ?? []).filter(
      event =>
        !presentedIds.has(event.id) && !selectIsAcknowledged(state, event),
    );
    return (events.find(event => event.state !== 'active') ?? events.at(-1))
      ?.id;
  };

  return observeState(store, selectNextEventId, eventId => {
    if (eventId) {
      presentedIds.add(eventId);
      store.dispatch(linkRequested(`sos/alerts/${eventId}`));
    }
  });
};

/** Cancels the notifications that quote a position once it is no longer shared. */
export const observeReceivedEvents = (store, {services}) => {
  let activeIds = [];
  return observeListener(store, getReceivedSosEvents, undefined, events => {
    const previousIds = activeIds;
    activeIds = events
      .filter(({state}) => state === 'active')
      .map(({id}) => id);
    previousIds
      .filter(id => !activeIds.includes(id))
      .flatMap(getPositionNotificationIds)
      .forEach(id =>
        services.notifications.cancelNotification(id).catch(ignoreError),
      );
  });
};
