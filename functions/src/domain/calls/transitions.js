import {
  getExpiredParticipantIds,
  isCallOpen,
  isRingExpired,
  MAX_CALL_PARTICIPANT_COUNT,
} from '../../../shared/calls.js';
import {DomainError} from '../../../shared/errors.js';

const excludeIds = (userIds, excludedIds) =>
  userIds.filter(userId => !excludedIds.includes(userId));

/** Records a missed call for each of userIds, whose phones are ringing. */
const stopRinging = (call, userIds = call.ringingIds) => ({
  ...call,
  ringingIds: excludeIds(call.ringingIds, userIds),
  missedIds: [...call.missedIds, ...userIds],
});

const closeCall = (call, state, nowMs) => ({
  ...stopRinging(call),
  state,
  participantIds: [],
  heartbeatsByUserId: {},
  endedAt: nowMs,
});

/** Closes an open call in which no two users can still talk. */
const closeIfFinished = (call, nowMs, unansweredState = 'missed') => {
  const {state, participantIds, ringingIds} = call;
  if (state === 'active' && participantIds.length < 2) {
    return closeCall(call, 'ended', nowMs);
  }
  if (
    state === 'ringing' &&
    (participantIds.length === 0 || ringingIds.length === 0)
  ) {
    return closeCall(call, unansweredState, nowMs);
  }
  return call;
};

export const createRingingCall = (
  {chat, kind, callerId, calleeIds},
  nowMs,
) => ({
  chatId: chat.id,
  isGroup: chat.kind === 'group',
  kind,
  state: 'ringing',
  revision: 1,
  isBusy: false,
  callerId,
  memberIds: [callerId, ...calleeIds],
  participantIds: [callerId],
  ringingIds: calleeIds,
  missedIds: [],
  heartbeatsByUserId: {[callerId]: nowMs},
  startedAt: nowMs,
  answeredAt: null,
  endedAt: null,
});

/** Returns a closed call that has rung nobody. */
export const createCancelledCall = ({chatId, kind, callerId}, nowMs) => {
  const details = {chat: {id: chatId}, kind, callerId, calleeIds: []};
  return closeCall(createRingingCall(details, nowMs), 'missed', nowMs);
};

export const recordHeartbeat = (call, userId, nowMs) =>
  call.participantIds.includes(userId)
    ? {
        ...call,
        heartbeatsByUserId: {...call.heartbeatsByUserId, [userId]: nowMs},
      }
    : call;

/** Returns a closed call unchanged. */
export const addParticipant = (call, userId, nowMs) => {
  if (!isCallOpen(call) || call.participantIds.includes(userId)) {
    return recordHeartbeat(call, userId, nowMs);
  }
  const participantIds = [...call.participantIds, userId];
  if (participantIds.length > MAX_CALL_PARTICIPANT_COUNT) {
    throw new DomainError(
      'call-full',
      `The call already has ${MAX_CALL_PARTICIPANT_COUNT} participants`,
    );
  }
  const activeCall = {
    ...call,
    state: 'active',
    participantIds,
    memberIds: [...new Set([...call.memberIds, userId])],
    ringingIds: excludeIds(call.ringingIds, [userId]),
    missedIds: excludeIds(call.missedIds, [userId]),
    answeredAt: call.answeredAt ?? nowMs,
  };
  const isFull = participantIds.length === MAX_CALL_PARTICIPANT_COUNT;
  return recordHeartbeat(
    isFull ? stopRinging(activeCall) : activeCall,
    userId,
    nowMs,
  );
};

export const removeParticipants = (call, userIds, nowMs) => {
  const participantIds = excludeIds(call.participantIds, userIds);
  const heartbeatsByUserId = Object.fromEntries(
    participantIds.map(userId => [userId, call.heartbeatsByUserId[userId]]),
  );
  return closeIfFinished({...call, participantIds, heartbeatsByUserId}, nowMs);
};

/** Removes users who may no longer take part in the call or read it. */
export const removeMembers = (call, userIds, nowMs) =>
  removeParticipants(
    {
      ...call,
      memberIds: excludeIds(call.memberIds, userIds),
      ringingIds: excludeIds(call.ringingIds, userIds),
      missedIds: excludeIds(call.missedIds, userIds),
    },
    userIds,
    nowMs,
  );

export const recordDecline = (call, userId, nowMs) =>
  closeIfFinished(
    {...call, ringingIds: excludeIds(call.ringingIds, [userId])},
    nowMs,
    call.missedIds.length === 0 ? 'declined' : 'missed',
  );

export const recordBusy = (call, userId, nowMs) =>
  call.ringingIds.includes(userId)
    ? closeIfFinished(
        {...stopRinging(call, [userId]), isBusy: !call.isGroup},
        nowMs,
      )
    : call;

/** Applies the ring timeout and the heartbeat timeout. */
export const applyTimeouts = (call, nowMs) =>
  removeParticipants(
    isRingExpired(call, nowMs) ? stopRinging(call) : call,
    getExpiredParticipantIds(call, nowMs),
    nowMs,
  );
