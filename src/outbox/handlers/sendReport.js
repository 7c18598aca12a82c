import {isTransientError} from '../../utils/errors';

/** The target is already hidden, so no screen could show a failed job. */
export const createSendReportHandler = ({repositories}) => ({
  maxAttemptCount: Infinity,
  runJob: report =>
    repositories.callOperation('reportContent', report).catch(error => {
      if (isTransientError(error)) {
        throw error;
      }
    }),
});
