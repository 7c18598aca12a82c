import {declareBackgroundOperation} from '../../outbox/handlers/backgroundOperation';
import {createReportRepository} from '../../repositories/reports';
import {getBlocks} from '../auth/userEndpoints';
import {observeListener} from '../common/observers';
import {refetchPostLists} from '../feed/postEndpoints';
import {RULES_JOB_TYPE} from './communityRules';
import {getOwnReports} from './moderationEndpoints';
import reportedTargetsSlice, {
  reportedTargetsSchema,
  targetsReported,
} from './reportedTargetsSlice';

const observeOwnReports = store =>
  observeListener(store, getOwnReports, undefined, reports =>
    store.dispatch(targetsReported(reports)),
  );

/** Loaded lists still hold the posts that a block removed from the timeline. */
const refetchPostsOnUnblock = store => {
  let blockCount = 0;
  return observeListener(store, getBlocks, undefined, blocks => {
    const hasUnblocked = blocks.length < blockCount;
    blockCount = blocks.length;
    if (hasUnblocked) {
      store.dispatch(refetchPostLists());
    }
  });
};

export default {
  slices: [reportedTargetsSlice],
  persistedSlices: [
    {slice: reportedTargetsSlice, schema: reportedTargetsSchema},
  ],
  repositories: {reports: createReportRepository},
  jobHandlers: {
    [RULES_JOB_TYPE]: declareBackgroundOperation(RULES_JOB_TYPE),
    reportContent: declareBackgroundOperation('reportContent'),
  },
  tasks: [observeOwnReports, refetchPostsOnUnblock],
};
