import {createUploadSchema, removeUploadSchema} from '../../shared/media.js';
import {HOUR_MS} from '../../shared/time.js';
import {
  createUpload,
  deleteUnattachedMedia,
  removeUpload,
} from '../domain/media/uploads.js';

export default {
  operations: {
    createUpload: {
      schema: createUploadSchema,
      handler: createUpload,
      rateLimit: {maxCount: 2000, windowMs: HOUR_MS},
    },
    removeUpload: {schema: removeUploadSchema, handler: removeUpload},
  },
  schedules: {
    deleteUnattachedMedia: {
      schedule: 'every 24 hours',
      handler: deleteUnattachedMedia,
    },
  },
};
