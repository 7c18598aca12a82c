import {ignoreError} from '../../utils/promises';
import {getUser} from '../auth/userEndpoints';
import {observeListener, observeState} from '../common/observers';
import {selectJobs} from '../common/outboxSlice';
import {errorReported} from '../common/shellSlice';
import {signOutDeletedAccount} from './accountThunks';

/** Covers a deletion from another phone, and one whose response was lost. */
export const signOutOnDeletion = (store, {userId}) =>
  observeListener(store, getUser, userId, user => {
    if (user === null) {
      store.dispatch(signOutDeletedAccount()).catch(ignoreError);
    }
  });

/** The toast of a refused job leads to the plan screen, which its row does not. */
export const reportPlanRefusals = store =>
  observeState(store, selectJobs, (jobs, previousJobs = jobs) => {
    const refusedJob = jobs.find(
      ({error}) =>
        error?.details?.canUpgrade &&
        !previousJobs.some(job => job.error === error),
    );
    if (refusedJob) {
      store.dispatch(errorReported(refusedJob.error));
    }
  });
