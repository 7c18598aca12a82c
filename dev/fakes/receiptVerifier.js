import {DAY_MS} from '../../functions/shared/time.js';

/** Accepts the receipts of the fake store as subscriptions that always renew. */
export const fakeReceiptVerifier = {
  verifyReceipt: async receipt =>
    receipt.startsWith('receipt-')
      ? {subscriptionId: receipt, expiresAt: Date.now() + 30 * DAY_MS}
      : null,
};
