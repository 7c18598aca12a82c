export const createSendReportHandler = ({repositories}) => ({
  // The target is already hidden, so no screen could offer a manual retry.
  maxAttemptCount: Infinity,
  runJob: report => repositories.callOperation('reportContent', report),
});
