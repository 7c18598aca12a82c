import {createProfileSchema, updateProfileSchema} from '../../shared/users.js';
import {emptySchema} from '../../shared/schemas.js';
import {HOUR_MS} from '../../shared/time.js';
import {createProfile, updateProfile} from '../domain/auth/profiles.js';

const rateLimit = {maxCount: 60, windowMs: HOUR_MS};

export default {
  operations: {
    getServerTime: {
      schema: emptySchema,
      handler: ({clock}) => ({nowMs: clock.now()}),
    },
    createProfile: {
      schema: createProfileSchema,
      handler: createProfile,
      rateLimit,
    },
    updateProfile: {
      schema: updateProfileSchema,
      handler: updateProfile,
      rateLimit,
    },
  },
};
