import {
  callIdSchema,
  declineCallSchema,
  startCallSchema,
} from '../../shared/calls.js';
import {MINUTE_MS} from '../../shared/time.js';
import {
  answerCall,
  closeExpiredCalls,
  declineCall,
  deleteUserData,
  leaveCall,
  refreshCall,
  startCall,
} from '../domain/calls/calls.js';

export default {
  operations: {
    startCall: {
      schema: startCallSchema,
      handler: startCall,
      rateLimit: {maxCount: 30, windowMs: 5 * MINUTE_MS},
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
