import {getLeaseEndMs} from '../../functions/shared/radio';
import {getBackoffDelayMs} from '../utils/backoff';
import {ignoreError} from '../utils/promises';

// The earliest listener frees the floor before most of the others call.
const JITTER_PER_LISTENER_MS = 50;

/**
 * Calls `expire` for each floor that stays unchanged past its lease. The delay
 * counts from the arrival of the floor, so the phone's clock is irrelevant.
 */
export const createLeaseMonitor = updateFloor => {
  const watchesByChannelId = new Map();

  const startWatch = ({id: channelId, floor, onlineCount}) => {
    const watch = {floor};
    const expireLease = attemptCount => {
      updateFloor({action: 'expire', channelId}).catch(ignoreError);
      watch.timer = setTimeout(
        () => expireLease(attemptCount + 1),
        getBackoffDelayMs(attemptCount),
      );
    };
    const remainingMs = getLeaseEndMs(floor) - floor.heartbeatAt;
    const jitterMs = Math.random() * JITTER_PER_LISTENER_MS * onlineCount;
    watch.timer = setTimeout(() => expireLease(1), remainingMs + jitterMs);
    return watch;
  };

  return {
    setChannels: channels => {
      for (const [channelId, {floor, timer}] of watchesByChannelId) {
        if (!channels.some(channel => channel.floor === floor)) {
          clearTimeout(timer);
          watchesByChannelId.delete(channelId);
        }
      }
      channels
        .filter(({id, floor}) => floor && !watchesByChannelId.has(id))
        .forEach(channel =>
          watchesByChannelId.set(channel.id, startWatch(channel)),
        );
    },
  };
};
