import {
  createClipSchema,
  updateFloorSchema,
  updatePresenceSchema,
} from '../../shared/radio.js';
import {HOUR_MS} from '../../shared/time.js';
import {
  deleteExpiredClips,
  deleteStaleSignals,
  deleteUserRadioData,
} from '../domain/radio/cleanup.js';
import {createClip} from '../domain/radio/clips.js';
import {updateFloor} from '../domain/radio/floor.js';
import {deleteStalePresence, updatePresence} from '../domain/radio/presence.js';
import {runPendingRecountJobs} from '../domain/radio/presenceSummary.js';
import {createCallable} from './createCallable.js';

export const floorOperations = {
  updateFloor: {schema: updateFloorSchema, handler: updateFloor},
};

export default {
  operations: {
    createClip: {schema: createClipSchema, handler: createClip},
    updatePresence: {
      schema: updatePresenceSchema,
      handler: updatePresence,
      rateLimit: {maxCount: 1200, windowMs: HOUR_MS},
    },
  },
  schedules: {
    deleteStalePresence: {
      schedule: 'every 1 minutes',
      handler: deleteStalePresence,
    },
    runPendingRecountJobs: {
      schedule: 'every 1 minutes',
      handler: runPendingRecountJobs,
    },
    deleteStaleSignals: {
      schedule: 'every 10 minutes',
      handler: deleteStaleSignals,
    },
    deleteExpiredClips: {
      schedule: 'every 24 hours',
      handler: deleteExpiredClips,
    },
  },
  deleteUserData: deleteUserRadioData,
  // A press must not wait for a cold start, or behind slower operations.
  createFunctions: getContext => ({
    updateFloor: createCallable({
      getContext,
      operations: floorOperations,
      options: {minInstances: 1},
      parseRequest: input => ({name: 'updateFloor', input}),
    }),
  }),
};
