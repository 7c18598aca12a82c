import {selectCurrentUser} from '../auth/userEndpoints';
import {callOrEnqueueOperation} from '../common/callOrEnqueueOperation';
import {selectJobs} from '../common/outboxSlice';
import {PUBLICATION_JOB_TYPE} from '../feed/publishing';

export const RULES_JOB_TYPE = 'acceptCommunityRules';

export const selectHasAcceptedRules = state =>
  Boolean(selectCurrentUser(state)?.rulesAcceptedAt) ||
  selectJobs(state).some(({type}) => type === RULES_JOB_TYPE);

/** The shared queue delivers a queued acceptance before the first post. */
export const acceptCommunityRules = () =>
  callOrEnqueueOperation({
    type: RULES_JOB_TYPE,
    payload: {},
    queueName: PUBLICATION_JOB_TYPE,
  });
