import {DomainError} from '../../functions/shared/errors';
import {
  FLOOR_HEARTBEAT_INTERVAL_MS,
  FLOOR_HEARTBEAT_TIMEOUT_MS,
} from '../../functions/shared/radio';
import {createSerialQueue, ignoreError} from '../utils/promises';

// A heartbeat can be applied although its response is slow.
export const CONFIRMATION_TIMEOUT_MS = 2 * FLOOR_HEARTBEAT_TIMEOUT_MS;

/**
 * Renews a lease until the returned function is called. The first heartbeat is
 * sent at once, because it publishes the floor to the other members.
 */
const startHeartbeats = (sendHeartbeat, onLost) => {
  let confirmationTimer = setTimeout(onLost, CONFIRMATION_TIMEOUT_MS);
  let isStopped = false;

  const handleResponse = ({isGranted}) => {
    if (!isStopped) {
      clearTimeout(confirmationTimer);
      confirmationTimer = setTimeout(
        onLost,
        isGranted ? CONFIRMATION_TIMEOUT_MS : 0,
      );
    }
  };
  const renewLease = () => sendHeartbeat().then(handleResponse, ignoreError);
  const heartbeatTimer = setInterval(renewLease, FLOOR_HEARTBEAT_INTERVAL_MS);
  renewLease();

  return () => {
    isStopped = true;
    clearInterval(heartbeatTimer);
    clearTimeout(confirmationTimer);
  };
};

/**
 * Returns requestLease(channelId, onLost). A lease's `granted` resolves with the
 * transmissionId, or rejects with `channel-busy`. releaseLease(ended) stops the
 * heartbeats, and frees the floor once `granted` and `ended` have resolved.
 */
export const createLeaseRequester = updateFloor => {
  // An earlier request that arrived later would replace the current grant.
  const runInOrder = createSerialQueue();

  return (channelId, onLost) => {
    let stopHeartbeats = null;
    let isReleased = false;

    const sendAction = (action, fields) =>
      updateFloor({action, channelId, ...fields});

    const granted = runInOrder(async () => {
      if (isReleased) {
        throw new Error('The lease was released before its request was sent');
      }
      const {isGranted, transmissionId} = await sendAction('request');
      if (!isGranted) {
        throw new DomainError(
          'channel-busy',
          `Another member holds the floor of channelId "${channelId}"`,
        );
      }
      if (!isReleased) {
        const sendHeartbeat = () => sendAction('heartbeat', {transmissionId});
        stopHeartbeats = startHeartbeats(sendHeartbeat, onLost);
      }
      return transmissionId;
    });

    const releaseLease = ended => {
      isReleased = true;
      stopHeartbeats?.();
      // The lease lapses by itself if this request fails.
      Promise.all([granted, ended])
        .then(([transmissionId]) => sendAction('release', {transmissionId}))
        .catch(ignoreError);
    };

    return {granted, releaseLease};
  };
};
