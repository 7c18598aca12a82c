import * as v from 'valibot';
import {idSchema} from './schemas.js';
import {SECOND_MS} from './time.js';

export const MAX_CALL_PARTICIPANT_COUNT = 4;
export const RING_TIMEOUT_MS = 60 * SECOND_MS;
export const CALL_HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
export const CALL_HEARTBEAT_TIMEOUT_MS = 45 * SECOND_MS;

const callEntries = {callId: idSchema, kind: v.picklist(['audio', 'video'])};

/** userId calls that user in the direct chat, which is created if necessary. */
export const startCallSchema = v.union([
  v.object({...callEntries, chatId: idSchema}),
  v.object({...callEntries, userId: idSchema}),
]);

export const cancelCallSchema = v.object({...callEntries, chatId: idSchema});

export const callIdSchema = v.object({callId: idSchema});

export const declineCallSchema = v.object({
  callId: idSchema,
  isBusy: v.boolean(),
});

export const isCallOpen = call => ['ringing', 'active'].includes(call.state);

export const isRingExpired = (call, nowMs) =>
  nowMs - call.startedAt >= RING_TIMEOUT_MS;

export const getExpiredParticipantIds = (call, nowMs) =>
  call.participantIds.filter(
    userId =>
      nowMs - call.heartbeatsByUserId[userId] > CALL_HEARTBEAT_TIMEOUT_MS,
  );

/** Returns false for a call that has expired, before the server closes it. */
export const canRing = (call, nowMs) =>
  !isRingExpired(call, nowMs) &&
  getExpiredParticipantIds(call, nowMs).length < call.participantIds.length;
