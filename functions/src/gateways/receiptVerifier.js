/**
 * verifyReceipt(receipt) resolves with `{subscriptionId, expiresAt}`, or null if
 * the store rejects it. subscriptionId stays the same across renewals. No store
 * is integrated, so this verifier rejects every receipt.
 */
export const rejectingReceiptVerifier = {verifyReceipt: async () => null};
