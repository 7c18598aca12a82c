import {
  callIdSchema,
  cancelCallSchema,
  declineCallSchema,
  startCallSchema,
} from '../../shared/calls.js';
import {MINUTE_MS} from '../../shared/time.js';
import {
  answerCall,
  cancelCall,
  closeExpiredCalls,
  declineCall,
  deleteUserData,
  leaveCall,
  refreshCall,
  startCall,
} from '../domain/calls/calls.js';

const DIAL_RATE_LIMIT = {maxCount: 30, windowMs: 5 * MINUTE_MS};

export default {
  operations: {
    startCall: {
      schema: startCallSchema,
      handler: startCall,
      rateLimit: DIAL_RATE_LIMIT,
    },
    cancelCall: {
      schema: cancelCallSchema,
      handler: cancelCall,
      rateLimit: DIAL_RATE_LIMIT,
    },
    answerCall: {schema: callIdSchema, handler: answerCall},
    declineCall: {schema: declineCallSchema, handler: declineCall},
    leaveCall: {schema: callIdSchema, handler: leaveCall},
    refreshCall: {schema: callIdSchema, handler: refreshCall},
  },
  schedules: {
    closeExpiredCalls: {
      schedule: 'every 1 minutes',
      handler: closeExpiredCalls,
    },
  },
  deleteUserData,
};
