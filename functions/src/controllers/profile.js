import {redeemReceiptSchema} from '../../shared/plans.js';
import {HOUR_MS} from '../../shared/time.js';
import {
  deleteUserSubscriptions,
  expireSubscriptions,
  redeemReceipt,
} from '../domain/profile/subscriptions.js';

export default {
  operations: {
    redeemReceipt: {
      schema: redeemReceiptSchema,
      handler: redeemReceipt,
      rateLimit: {maxCount: 30, windowMs: HOUR_MS},
    },
  },
  schedules: {
    expireSubscriptions: {
      schedule: 'every 15 minutes',
      handler: expireSubscriptions,
    },
  },
  deleteUserData: deleteUserSubscriptions,
};
