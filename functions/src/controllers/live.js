import {
  scheduledStreamSchema,
  startStreamSchema,
  streamChatSettingSchema,
  streamHeartbeatSchema,
  streamIdSchema,
  streamMessageSchema,
  streamViewerSchema,
} from '../../shared/live.js';
import {emptySchema} from '../../shared/schemas.js';
import {HOUR_MS, MINUTE_MS} from '../../shared/time.js';
import {sendStreamMessage, setStreamChat} from '../domain/live/chat.js';
import {
  closeExpiredStreams,
  endStream,
  startStream,
} from '../domain/live/lifecycle.js';
import {listFollowedStreams} from '../domain/live/listing.js';
import {sendStreamReminders} from '../domain/live/reminders.js';
import {
  cancelStream,
  scheduleStream,
  updateStream,
} from '../domain/live/scheduling.js';
import {deleteUserData} from '../domain/live/userData.js';
import {
  joinStream,
  leaveStream,
  removeStreamViewer,
  sendStreamHeartbeat,
} from '../domain/live/viewers.js';

const HOURLY_LIMIT = {maxCount: 60, windowMs: HOUR_MS};
const MINUTE_LIMIT = {maxCount: 30, windowMs: MINUTE_MS};

export default {
  operations: {
    listFollowedStreams: {
      schema: emptySchema,
      handler: listFollowedStreams,
      rateLimit: MINUTE_LIMIT,
    },
    scheduleStream: {
      schema: scheduledStreamSchema,
      handler: scheduleStream,
      rateLimit: HOURLY_LIMIT,
    },
    updateStream: {
      schema: scheduledStreamSchema,
      handler: updateStream,
      rateLimit: HOURLY_LIMIT,
    },
    cancelStream: {schema: streamIdSchema, handler: cancelStream},
    startStream: {
      schema: startStreamSchema,
      handler: startStream,
      rateLimit: HOURLY_LIMIT,
    },
    sendStreamHeartbeat: {
      schema: streamHeartbeatSchema,
      handler: sendStreamHeartbeat,
    },
    endStream: {schema: streamIdSchema, handler: endStream},
    joinStream: {schema: streamIdSchema, handler: joinStream},
    // Limits join-and-leave cycles without adding a write to the time to join.
    leaveStream: {
      schema: streamIdSchema,
      handler: leaveStream,
      rateLimit: MINUTE_LIMIT,
    },
    removeStreamViewer: {
      schema: streamViewerSchema,
      handler: removeStreamViewer,
      rateLimit: MINUTE_LIMIT,
    },
    setStreamChat: {
      schema: streamChatSettingSchema,
      handler: setStreamChat,
      rateLimit: MINUTE_LIMIT,
    },
    sendStreamMessage: {
      schema: streamMessageSchema,
      handler: sendStreamMessage,
      rateLimit: MINUTE_LIMIT,
    },
  },
  schedules: {
    sendStreamReminders: {
      schedule: 'every 1 minutes',
      handler: sendStreamReminders,
    },
    closeExpiredStreams: {
      schedule: 'every 1 minutes',
      handler: closeExpiredStreams,
    },
  },
  deleteUserData,
};
