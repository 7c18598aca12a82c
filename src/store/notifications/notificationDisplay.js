import {ignoreError} from '../../utils/promises';
import {observeState} from '../common/observers';
import {selectIsForeground} from '../common/shellSlice';
import {
  selectDisabledCategories,
  selectFocusedLink,
} from './notificationsSlice';

const selectVisibleLink = state =>
  selectIsForeground(state) ? selectFocusedLink(state) : null;

const isSuppressed = (state, {category, link}) =>
  selectDisabledCategories(state).includes(category) ||
  (Boolean(link) && link === selectVisibleLink(state));

/** Displays pushed messages, and cancels those of each screen that is opened. */
export const startNotificationDisplay = (
  store,
  {push, services, repositories: {serverClock}},
) => {
  const displayedLinksById = new Map();
  let clockSynchronization = null;
  let isStopped = false;

  // A phone clock that runs ahead must not discard a current message.
  const checkIsExpired = async ({expiresAt}) => {
    if (expiresAt > serverClock.now()) {
      return false;
    }
    clockSynchronization ??= serverClock.synchronizeClock().catch(ignoreError);
    await clockSynchronization;
    return expiresAt <= serverClock.now();
  };

  const displayMessage = async message => {
    const isExpired = await checkIsExpired(message);
    if (isExpired || isStopped || isSuppressed(store.getState(), message)) {
      return;
    }
    const {id, category, title, body, link} = message;
    displayedLinksById.set(id, link);
    await services.notifications.displayNotification({
      id,
      category,
      title,
      body,
      link,
    });
  };

  const cancelNotifications = visibleLink => {
    for (const [id, link] of displayedLinksById) {
      if (visibleLink && link === visibleLink) {
        displayedLinksById.delete(id);
        services.notifications.cancelNotification(id).catch(ignoreError);
      }
    }
  };

  const stopFunctions = [
    observeState(store, selectVisibleLink, cancelNotifications),
    push.onMessage(message => displayMessage(message).catch(ignoreError)),
    push.register(),
  ];
  return () => {
    isStopped = true;
    stopFunctions.forEach(stopFunction => stopFunction());
  };
};
