import {
  MAX_SCHEDULE_AHEAD_MS,
  MAX_SCHEDULED_STREAM_COUNT,
  MAX_VIEWER_COUNT,
} from '../../../functions/shared/live';
import {DAY_MS} from '../../../functions/shared/time';

export default {
  'stream-not-live': 'This stream has ended.',
  'stream-not-scheduled': 'A stream can only be changed before it starts.',
  'stream-full': `Up to ${MAX_VIEWER_COUNT} people can watch at once. Try again in a moment.`,
  'stream-viewer-removed': 'The host removed you from this stream.',
  'stream-chat-disabled': 'The host turned chat off.',
  'stream-time-past': 'That time has passed. Choose a later one.',
  'stream-time-too-far': `Choose a time in the next ${MAX_SCHEDULE_AHEAD_MS / DAY_MS} days.`,
  'stream-schedule-needs-plus':
    'Scheduling a stream needs Plus. Going live now is free.',
  'stream-schedule-full': `You can have up to ${MAX_SCHEDULED_STREAM_COUNT} scheduled streams. Cancel one first.`,
};
