import {ignoreError} from '../../utils/promises';
import {observeState} from '../common/observers';
import {selectCanTrackPosition} from './locationSharing';
import {selectEndedAlert, selectSosPhase} from './sosSlice';

const NOTIFICATION_ID = 'sos-paused';
export const REMINDER_DELAY_MS = 60000;
const RENEWAL_INTERVAL_MS = 20000;

const REMINDERS = {
  unsent: {
    title: 'Your SOS may not have been sent',
    body: 'Open Earshot to send it.',
  },
  tracking: {
    title: 'Your location stopped updating',
    body: 'Your SOS is still active. Open Earshot so your contacts can find you.',
  },
  ending: {
    title: 'Your contacts don’t know you’re safe',
    body: 'Open Earshot so that it can tell them.',
  },
};

const selectReminder = state => {
  const phase = selectSosPhase(state);
  if (phase === 'active') {
    return selectCanTrackPosition(state) ? REMINDERS.tracking : null;
  }
  if (phase) {
    return REMINDERS.unsent;
  }
  return selectEndedAlert(state)?.state === 'ending' ? REMINDERS.ending : null;
};

/**
 * Keeps postponing a scheduled notification during an SOS, so that the system
 * displays it only if the app is closed or suspended.
 */
export const startPauseReminder = (store, {services: {notifications}}) => {
  let timer = null;

  const renewReminder = reminder => {
    notifications.cancelNotification(NOTIFICATION_ID).catch(ignoreError);
    if (reminder) {
      notifications
        .scheduleNotification({
          ...reminder,
          id: NOTIFICATION_ID,
          category: 'ownSos',
          link: 'sos/status',
          delayMs: REMINDER_DELAY_MS,
        })
        .catch(ignoreError);
      timer = setTimeout(() => renewReminder(reminder), RENEWAL_INTERVAL_MS);
    }
  };

  const handleReminder = (reminder, previousReminder) => {
    clearTimeout(timer);
    if (reminder || previousReminder) {
      renewReminder(reminder);
    }
  };

  const stopObserving = observeState(store, selectReminder, handleReminder);
  return () => {
    stopObserving();
    clearTimeout(timer);
  };
};
