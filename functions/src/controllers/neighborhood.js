import {proProfileSchema} from '../../shared/proProfiles.js';
import {HOUR_MS} from '../../shared/time.js';
import {
  deleteProProfile,
  saveProProfile,
} from '../domain/neighborhood/proProfiles.js';

export default {
  operations: {
    saveProProfile: {
      schema: proProfileSchema,
      handler: saveProProfile,
      rateLimit: {maxCount: 60, windowMs: HOUR_MS},
    },
  },
  deleteUserData: deleteProProfile,
};
