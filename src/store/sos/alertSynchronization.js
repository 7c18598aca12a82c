import {createSelector} from '@reduxjs/toolkit';
import {SOS_RETRY_DELAY_MS, sosJobHandlers} from '../../outbox/handlers/sos';
import {ignoreError} from '../../utils/promises';
import {observeListener, observeState} from '../common/observers';
import {selectJobs} from '../common/outboxSlice';
import {getLatestSosEvent} from './sosEndpoints';
import {
  ownEventReceived,
  selectEndedAlert,
  selectSosAlert,
  selectSosPosition,
} from './sosSlice';

const QUEUE_NAME = 'sos';

const createJob = (type, payload) => ({
  id: `${type}-${payload.eventId}`,
  type,
  queueName: QUEUE_NAME,
  payload,
});

/** Returns the job that brings the server up to the phone's state, or null. */
const selectRequiredJob = createSelector(
  [selectSosAlert, selectEndedAlert, selectSosPosition],
  (alert, endedAlert, position) => {
    const endingId = endedAlert?.state === 'ending' ? endedAlert.id : null;
    if (alert?.phase === 'sending') {
      return createJob('startSos', {
        eventId: alert.id,
        replacedEventId: endingId,
        startedAt: alert.startedAt,
        position,
      });
    }
    return endingId && createJob('endSos', {eventId: endingId});
  },
);

/** Returns the error of the last attempt to start or end the SOS, or null. */
export const selectSosJobError = state =>
  selectJobs(state).find(({id}) => id === selectRequiredJob(state)?.id)
    ?.error ?? null;

/** Makes one attempt outside the outbox. */
export const runRequiredJob = async (store, extra) => {
  const job = selectRequiredJob(store.getState());
  if (job) {
    await sosJobHandlers[job.type](extra).runJob(job.payload);
  }
};

/** Keeps the required job, and no earlier one, in the SOS queue. */
export const startJobSupervision = (store, extra) => {
  const {outbox} = extra;
  let timer = null;

  const queueJob = async job => {
    const queuedJob = outbox.getJobs().find(({id}) => id === job.id);
    if (!queuedJob) {
      // The outbox runs only what it could store, and storage can be full.
      await outbox.enqueueJob(job).catch(() => runRequiredJob(store, extra));
    } else if (queuedJob.status === 'failed') {
      await outbox.retryJob(job.id);
    }
  };

  const ensureJob = job => {
    outbox
      .getJobs()
      .filter(({id, queueName}) => queueName === QUEUE_NAME && id !== job.id)
      .forEach(({id}) => outbox.removeJob(id).catch(ignoreError));
    queueJob(job).catch(ignoreError);
  };

  const handleRequiredJob = job => {
    clearInterval(timer);
    if (job) {
      timer = setInterval(() => ensureJob(job), SOS_RETRY_DELAY_MS);
      ensureJob(job);
    }
  };

  const stopObserving = observeState(
    store,
    selectRequiredJob,
    handleRequiredJob,
    (a, b) => a?.id === b?.id,
  );
  return () => {
    stopObserving();
    clearInterval(timer);
  };
};

/** The listener also reports an alert whose response was lost. */
export const observeOwnEvents = (store, {sosResponses}) => {
  const reportEvent = event => event && store.dispatch(ownEventReceived(event));
  const stopListening = observeListener(
    store,
    getLatestSosEvent,
    {isTest: false},
    reportEvent,
  );
  const unsubscribe = sosResponses.subscribe(reportEvent);
  return () => {
    stopListening();
    unsubscribe();
  };
};
