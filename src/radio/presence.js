import {PRESENCE_HEARTBEAT_INTERVAL_MS} from '../../functions/shared/radio';
import {getBackoffDelayMs} from '../utils/backoff';
import {createSerialQueue} from '../utils/promises';

/** Keeps the server informed of the channels that this phone listens to. */
export const createPresence = ({updatePresence, sendPresenceHeartbeat}) => {
  const runInOrder = createSerialQueue();
  let current = null;
  let hasRegistered = false;
  let timer = null;

  const scheduleReport = (registration, delayMs) => {
    if (registration === current) {
      timer = setTimeout(() => sendReport(registration), delayMs);
    }
  };

  const sendReport = registration =>
    runInOrder(async () => {
      if (registration !== current) {
        return;
      }
      const {channelIds, isConfirmed} = registration;
      try {
        await (isConfirmed
          ? sendPresenceHeartbeat()
          : updatePresence(channelIds));
        Object.assign(registration, {isConfirmed: true, failureCount: 0});
        if (channelIds.length > 0) {
          scheduleReport(registration, PRESENCE_HEARTBEAT_INTERVAL_MS);
        }
      } catch {
        // A heartbeat also fails after the server has deleted a stale presence.
        const failureCount = registration.failureCount + 1;
        Object.assign(registration, {isConfirmed: false, failureCount});
        scheduleReport(registration, getBackoffDelayMs(failureCount));
      }
    });

  const stopReports = () => {
    current = null;
    clearTimeout(timer);
  };

  return {
    stopReports,

    /** Resolves after the first attempt, and retries until the next call. */
    registerChannels: async channelIds => {
      stopReports();
      hasRegistered ||= channelIds.length > 0;
      if (hasRegistered) {
        current = {channelIds, isConfirmed: false, failureCount: 0};
        await sendReport(current);
      }
    },
  };
};
