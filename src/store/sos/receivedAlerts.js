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

const getEventLink = ({id}) => `sos/alerts/${id}`;

const isActive = ({state}) => state === 'active';

const cancelAlertNotifications = ({notifications}, eventId) =>
  getPositionNotificationIds(eventId).forEach(id =>
    notifications.cancelNotification(id).catch(ignoreError),
  );

export const selectIsAcknowledged = (state, event) =>
  event.seenByIds.includes(selectUserId(state)) ||
  selectAcknowledgedEventIds(state).includes(event.id) ||
  selectJobs(state).some(({id}) => id === getJobId(event.id));

export const acknowledgeEvent =
  event =>
  async (dispatch, getState, {outbox, services}) => {
    if (!selectIsAcknowledged(getState(), event)) {
      dispatch(eventAcknowledged(event.id));
      cancelAlertNotifications(services, event.id);
      await outbox.enqueueJob({
        id: getJobId(event.id),
        type: 'acknowledgeSos',
        payload: {eventId: event.id},
      });
    }
  };

/** Opens each unseen alert once. A test or an ended one covers no active SOS. */
export const startAlertPresentation = store => {
  const openedLinks = new Set();
  const wasOpened = event => openedLinks.has(getEventLink(event));

  // A link that another one replaced was not opened, so it is requested again.
  const handlePendingLink = (link, previousLink) => {
    if (!link) {
      openedLinks.add(previousLink);
    }
  };

  const selectNextLink = state => {
    const ownPhase = selectSosPhase(state);
    // Another screen must not cover the Cancel button of the user's countdown.
    if (selectPendingLink(state) || ownPhase === 'counting') {
      return undefined;
    }
    const events = selectReceivedEntry(state).data?.value ?? [];
    const isSosOpen = ownPhase || events.filter(isActive).some(wasOpened);
    const candidates = (isSosOpen ? events.filter(isActive) : events).filter(
      event => !wasOpened(event) && !selectIsAcknowledged(state, event),
    );
    const nextEvent =
      candidates.find(event => !isActive(event)) ?? candidates.at(-1);
    return nextEvent && getEventLink(nextEvent);
  };

  const stopFunctions = [
    observeState(store, selectPendingLink, handlePendingLink),
    observeState(
      store,
      selectNextLink,
      link => link && store.dispatch(linkRequested(link)),
    ),
  ];
  return () => stopFunctions.forEach(stopFunction => stopFunction());
};

/** Cancels the notifications that quote a position once it is no longer shared. */
export const observeReceivedEvents = (store, {services}) => {
  let activeIds = null;
  return observeListener(store, getReceivedSosEvents, undefined, events => {
    // Any event can have ended while the app was closed.
    const previousIds = activeIds ?? events.map(({id}) => id);
    activeIds = events.filter(isActive).map(({id}) => id);
    previousIds
      .filter(id => !activeIds.includes(id))
      .forEach(id => cancelAlertNotifications(services, id));
  });
};
