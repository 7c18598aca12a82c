import * as v from 'valibot';
import {idSchema} from '../../functions/shared/schemas';
import {DEFAULT_PACKET_TIME_MS} from './audioProfile';

const transmissionEntries = {channelId: idSchema, transmissionId: idSchema};

/** What a speaker sends to each listener on the data channel. */
export const announcementSchema = v.variant('type', [
  v.object({
    type: v.literal('start'),
    ...transmissionEntries,
    // True if the listener connected after the transmission began.
    isLate: v.boolean(),
  }),
  v.object({
    type: v.literal('video'),
    ...transmissionEntries,
    hasVideo: v.boolean(),
  }),
  v.object({
    type: v.literal('end'),
    ...transmissionEntries,
    // Audio packets sent since the connection opened, or null if cut short.
    packetCount: v.nullable(v.number()),
    packetTimeMs: v.optional(v.number(), DEFAULT_PACKET_TIME_MS),
  }),
]);
