import {ignoreError} from '../../utils/promises';
import {observeState} from '../common/observers';
import {selectIsForeground} from '../common/shellSlice';
import {
  selectDisabledCategories,
  selectFocusedLink,
} from './notificationsSlice';

// A chat or post shows each text once, so a backlog of messages is one alert.
const COLLAPSED_CATEGORIES = ['chats', 'feed'];

const getCollapseKey = ({id, category, link, body}) =>
  COLLAPSED_CATEGORIES.includes(category) ? `${link}/${body}` : id;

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
  const newestMessagesByKey = new Map();
  const displayedMessages = new Set();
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

  const cancelNotifications = isMatch => {
    for (const message of [...displayedMessages].filter(isMatch)) {
      displayedMessages.delete(message);
      services.notifications.cancelNotification(message.id).catch(ignoreError);
    }
  };

  const displayMessage = async message => {
    const key = getCollapseKey(message);
    // The pages of a backlog arrive newest first.
    if (newestMessagesByKey.get(key)?.createdAt > message.createdAt) {
      return;
    }
    newestMessagesByKey.set(key, message);
    const isExpired = await checkIsExpired(message);
    const isObsolete = isExpired || newestMessagesByKey.get(key) !== message;
    if (isObsolete || isStopped || isSuppressed(store.getState(), message)) {
      return;
    }
    cancelNotifications(other => getCollapseKey(other) === key);
    displayedMessages.add(message);
    const {id, category, title, body, link} = message;
    await services.notifications.displayNotification({
      id,
      category,
      title,
      body,
      link,
    });
  };

  const handleVisibleLink = visibleLink =>
    visibleLink && cancelNotifications(({link}) => link === visibleLink);

  const stopFunctions = [
    observeState(store, selectVisibleLink, handleVisibleLink),
    push.onMessage(message => displayMessage(message).catch(ignoreError)),
    push.register(),
  ];
  return () => {
    isStopped = true;
    stopFunctions.forEach(stopFunction => stopFunction());
  };
};
