import {getLeaseEndMs} from '../../../shared/radio.js';

export const IDLE_FLOOR = {
  holderId: null,
  transmissionId: null,
  startedAt: null,
  heartbeatAt: null,
};

/**
 * Returns the floor after action, or the same object if nothing changes. A
 * holder's new request replaces their own transmission, whose release can still
 * be in transit.
 */
export const applyFloorAction = (
  storedFloor,
  {action, userId, transmissionId, nowMs},
) => {
  const isExpired =
    storedFloor.holderId !== null && nowMs > getLeaseEndMs(storedFloor);
  const floor = isExpired ? IDLE_FLOOR : storedFloor;
  const isHolder = floor.holderId === userId;
  const isCurrent = isHolder && floor.transmissionId === transmissionId;

  if (action === 'request' && (floor.holderId === null || isHolder)) {
    return {
      holderId: userId,
      transmissionId,
      startedAt: nowMs,
      heartbeatAt: nowMs,
    };
  }
  if (action === 'heartbeat' && isCurrent) {
    return {...floor, heartbeatAt: nowMs};
  }
  if (
    (action === 'release' && isCurrent) ||
    (action === 'revoke' && isHolder)
  ) {
    return IDLE_FLOOR;
  }
  return floor;
};
