import * as v from 'valibot';
import {
  coordinatesSchema,
  createIntegerSchema,
  createTextSchema,
  idSchema,
  submittedAtMsSchema,
} from './schemas.js';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from './time.js';

export const MAX_VIEWER_COUNT = 12;
export const MAX_SCHEDULED_STREAM_COUNT = 20;
export const MAX_LISTED_STREAM_COUNT = 30;
export const MAX_SCHEDULE_AHEAD_MS = 90 * DAY_MS;
export const MAX_START_DELAY_MS = 2 * HOUR_MS;
export const REMINDER_LEAD_MS = 10 * MINUTE_MS;
export const STREAM_HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
export const STREAM_HEARTBEAT_TIMEOUT_MS = 45 * SECOND_MS;

const streamIdEntries = {streamId: idSchema};

const detailEntries = {
  title: createTextSchema({
    maxLength: 80,
    requiredMessage: 'Give your stream a title.',
  }),
  audience: v.picklist(['public', 'followers', 'community']),
  communityId: v.nullish(idSchema, null),
};

const scheduleEntries = {
  scheduledAt: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
  reminder: v.boolean(),
};

/** In the output, only the `community` audience has a communityId. */
const createDetailsSchema = entries =>
  v.pipe(
    v.object({...detailEntries, ...entries}),
    v.forward(
      v.partialCheck(
        [['audience'], ['communityId']],
        ({audience, communityId}) =>
          audience !== 'community' || communityId !== null,
        'Choose a community.',
      ),
      ['communityId'],
    ),
    v.transform(details =>
      details.audience === 'community'
        ? details
        : {...details, communityId: null},
    ),
  );

/** A scheduledAt of null means that the stream starts now. */
export const streamFormSchema = createDetailsSchema({
  ...scheduleEntries,
  scheduledAt: v.nullable(scheduleEntries.scheduledAt),
});

export const scheduledStreamSchema = createDetailsSchema({
  ...streamIdEntries,
  ...scheduleEntries,
  submittedAtMs: submittedAtMsSchema,
});

/** details creates the stream. A scheduled or resumed stream omits it. */
export const startStreamSchema = v.object({
  ...streamIdEntries,
  details: v.optional(createDetailsSchema({})),
  location: v.nullish(coordinatesSchema, null),
});

export const streamIdSchema = v.object(streamIdEntries);

export const streamHeartbeatSchema = v.object({
  ...streamIdEntries,
  disconnectedViewerIds: v.pipe(
    v.array(idSchema),
    v.maxLength(MAX_VIEWER_COUNT),
  ),
});

export const streamChatSettingSchema = v.object({
  ...streamIdEntries,
  isChatEnabled: v.boolean(),
});

export const streamViewerSchema = v.object({
  ...streamIdEntries,
  viewerId: idSchema,
});

export const streamMessageSchema = v.object({
  ...streamIdEntries,
  messageId: idSchema,
  text: createTextSchema({
    maxLength: 200,
    requiredMessage: 'Write a message.',
  }),
  submittedAtMs: submittedAtMsSchema,
});

export const isStreamOpen = stream =>
  ['scheduled', 'live'].includes(stream.state);

export const getStreamLink = streamId => `live/${streamId}`;
