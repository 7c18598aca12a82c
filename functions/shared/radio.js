import * as v from 'valibot';
import {mediaUrlSchema, waveformSchema} from './media.js';
import {PLAN_LIMITS} from './plans.js';
import {createIntegerSchema, idSchema} from './schemas.js';
import {MINUTE_MS, SECOND_MS} from './time.js';

export const MAX_TRANSMISSION_MS = MINUTE_MS;
export const FLOOR_HEARTBEAT_INTERVAL_MS = SECOND_MS;
export const FLOOR_HEARTBEAT_TIMEOUT_MS = 3 * SECOND_MS;
export const PRESENCE_HEARTBEAT_INTERVAL_MS = 45 * SECOND_MS;
export const PRESENCE_TIMEOUT_MS = 100 * SECOND_MS;
export const MAX_LIVE_MEMBER_COUNT = 25;
export const MAX_CLIP_COUNT = 50;

/** Returns the last server time at which the holder of floor still holds it. */
export const getLeaseEndMs = ({startedAt, heartbeatAt}) =>
  Math.min(
    heartbeatAt + FLOOR_HEARTBEAT_TIMEOUT_MS,
    startedAt + MAX_TRANSMISSION_MS,
  );

export const updateFloorSchema = v.variant('action', [
  v.object({action: v.picklist(['request', 'expire']), channelId: idSchema}),
  v.object({
    action: v.picklist(['heartbeat', 'release']),
    channelId: idSchema,
    transmissionId: idSchema,
  }),
]);

export const updatePresenceSchema = v.object({
  channelIds: v.pipe(
    v.array(idSchema),
    v.maxLength(PLAN_LIMITS.plus.maxChannelCount),
  ),
});

export const createClipSchema = v.object({
  channelId: idSchema,
  transmissionId: idSchema,
  audioUrl: mediaUrlSchema,
  durationMs: createIntegerSchema(0, MAX_TRANSMISSION_MS),
  waveform: waveformSchema,
});
