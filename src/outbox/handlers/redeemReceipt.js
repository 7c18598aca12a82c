export const createRedeemReceiptHandler = ({repositories}) => ({
  maxAttemptCount: Infinity,
  runJob: payload => repositories.callOperation('redeemReceipt', payload),
});
