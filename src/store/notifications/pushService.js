import * as v from 'valibot';
import {getBackoffDelayMs} from '../../utils/backoff';
import {createEmitter} from '../../utils/emitter';
import {ignoreError} from '../../utils/promises';

const STORAGE_KEY = 'deliveredNotificationIds';
const MAX_STORED_ID_COUNT = 200;
const storedIdsSchema = v.fallback(v.array(v.string()), []);

/**
 * The client half of PushService.
 * - register() starts listening to the inbox.
 * - onMessage(callback) reports each payload once, with its id and expiresAt.
 * Each returns the function that undoes it.
 */
export const createPushService = ({repositories, storage}) => {
  const messages = createEmitter();

  // Firestore loses an unsent write at restart, so the phone keeps its own list.
  const loadDeliveredIds = async () => {
    const ids = await storage.readValue(STORAGE_KEY).catch(ignoreError);
    return new Set(v.parse(storedIdsSchema, ids));
  };

  const deliverMessages = (newestFirst, deliveredIds) => {
    for (const message of [...newestFirst].reverse()) {
      if (!deliveredIds.has(message.id)) {
        deliveredIds.add(message.id);
        messages.emit(message);
      }
      repositories.notifications.markDelivered(message.id).catch(ignoreError);
    }
    storage
      .writeValue(STORAGE_KEY, [...deliveredIds].slice(-MAX_STORED_ID_COUNT))
      .catch(ignoreError);
  };

  const register = () => {
    const deliveredIdsPromise = loadDeliveredIds();
    // A rejected acknowledgement returns its message to the query.
    const receivedIds = new Set();
    let isRegistered = true;
    let failureCount = 0;
    let retryTimer = null;
    let unsubscribe = null;

    const handleInbox = async inbox => {
      failureCount = 0;
      const newMessages = inbox.filter(({id}) => !receivedIds.has(id));
      newMessages.forEach(({id}) => receivedIds.add(id));
      const deliveredIds = await deliveredIdsPromise;
      if (isRegistered && newMessages.length > 0) {
        deliverMessages(newMessages, deliveredIds);
      }
    };

    const subscribeToInbox = () => {
      unsubscribe = repositories.notifications.subscribeToUndelivered({
        onValue: handleInbox,
        onError: () => {
          failureCount += 1;
          retryTimer = setTimeout(
            subscribeToInbox,
            getBackoffDelayMs(failureCount),
          );
        },
      });
    };

    subscribeToInbox();
    return () => {
      isRegistered = false;
      clearTimeout(retryTimer);
      unsubscribe();
    };
  };

  return {register, onMessage: messages.subscribe};
};
