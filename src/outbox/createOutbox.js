import {getBackoffDelayMs} from '../utils/backoff';
import {createEmitter} from '../utils/emitter';
import {isTransientError, serializeError} from '../utils/errors';
import {createId} from '../utils/ids';
import {createSerialQueue, ignoreError} from '../utils/promises';

const KEY_PREFIX = 'outbox/';
const DEFAULT_MAX_ATTEMPT_COUNT = 8;

/**
 * A persisted job queue. Jobs with the same queueName run one at a time, in
 * order, and a job can run more than once, so handlers must be idempotent. A job
 * is `pending` until it succeeds and is removed, or becomes `failed`.
 *
 * handlers maps a job type to:
 * - runJob(payload, {jobId, signal, updatePayload, reportProgress})
 * - cleanUpJob(payload): optional, runs after success or removal
 * - maxAttemptCount, getRetryDelayMs(attemptCount): optional
 * - runsOffline: optional, attempts the job whatever connectivity reports
 */
export const createOutbox = ({storage, handlers}) => {
  const changes = createEmitter();
  const runStorageTask = createSerialQueue();
  // Holds the job that each queue is running or waiting to retry.
  const attemptsByQueueName = new Map();
  let jobs = [];
  let lastSequenceNumber = 0;
  let isOnline = false;
  let isStopped = false;

  const findJob = jobId => jobs.find(({id}) => id === jobId);

  const setJobs = nextJobs => {
    jobs = nextJobs;
    changes.emit(jobs);
  };

  const updateJob = (jobId, fields) =>
    setJobs(jobs.map(job => (job.id === jobId ? {...job, ...fields} : job)));

  const persistJob = (jobId, fields) => {
    updateJob(jobId, fields);
    const job = findJob(jobId);
    return runStorageTask(
      () => job && storage.writeValue(KEY_PREFIX + jobId, job),
    );
  };

  const cancelAttempt = queueName => {
    const attempt = attemptsByQueueName.get(queueName);
    attemptsByQueueName.delete(queueName);
    clearTimeout(attempt.retryTimer);
    attempt.controller.abort();
  };

  const removeJob = async jobId => {
    const job = findJob(jobId);
    if (!job) {
      return;
    }
    if (attemptsByQueueName.get(job.queueName)?.jobId === jobId) {
      cancelAttempt(job.queueName);
    }
    setJobs(jobs.filter(({id}) => id !== jobId));
    startIdleQueues();
    await runStorageTask(() => storage.removeValue(KEY_PREFIX + jobId));
    await handlers[job.type].cleanUpJob?.(job.payload);
  };

  const handleFailure = (job, attempt, error) => {
    const {
      maxAttemptCount = DEFAULT_MAX_ATTEMPT_COUNT,
      getRetryDelayMs = getBackoffDelayMs,
    } = handlers[job.type];
    const isCounted = isOnline && !attempt.hasNetworkChanged;
    const attemptCount = job.attemptCount + (isCounted ? 1 : 0);
    const canRetry = isTransientError(error) && attemptCount < maxAttemptCount;
    attempt.retryTimer = setTimeout(
      () => {
        cancelAttempt(job.queueName);
        startIdleQueues();
      },
      canRetry ? getRetryDelayMs(attemptCount) : 0,
    );
    return persistJob(job.id, {
      attemptCount,
      status: canRetry ? 'pending' : 'failed',
      error: serializeError(error),
      progress: 0,
    });
  };

  const runAttempt = async job => {
    const attempt = {jobId: job.id, controller: new AbortController()};
    const {signal} = attempt.controller;
    attemptsByQueueName.set(job.queueName, attempt);
    try {
      await handlers[job.type].runJob(job.payload, {
        jobId: job.id,
        signal,
        reportProgress: progress => updateJob(job.id, {progress}),
        updatePayload: fields =>
          persistJob(job.id, {
            payload: {...findJob(job.id)?.payload, ...fields},
          }),
      });
    } catch (error) {
      return signal.aborted ? null : handleFailure(job, attempt, error);
    }
    return signal.aborted ? null : removeJob(job.id);
  };

  const startIdleQueues = () => {
    for (const job of jobs) {
      if (
        !isStopped &&
        job.status === 'pending' &&
        (isOnline || handlers[job.type].runsOffline) &&
        !attemptsByQueueName.has(job.queueName)
      ) {
        // Only storage or clean-up can reject here. The job then replays.
        runAttempt(job).catch(ignoreError);
      }
    }
  };

  const skipRetryDelays = () => {
    for (const [queueName, {retryTimer}] of [...attemptsByQueueName]) {
      if (retryTimer) {
        cancelAttempt(queueName);
      }
    }
    startIdleQueues();
  };

  return {
    subscribe: changes.subscribe,
    getJobs: () => jobs,
    removeJob,

    loadJobs: async () => {
      const keys = await storage.getKeys(KEY_PREFIX);
      const storedJobs = (await Promise.all(keys.map(storage.readValue)))
        .filter(job => handlers[job?.type])
        .sort((a, b) => a.sequenceNumber - b.sequenceNumber);
      lastSequenceNumber = storedJobs.at(-1)?.sequenceNumber ?? 0;
      setJobs(storedJobs);
    },

    /** Resolves with the job's id once it is persisted. Ignores a known id. */
    enqueueJob: ({type, payload, queueName = type, id = createId()}) =>
      runStorageTask(async () => {
        if (!findJob(id)) {
          const job = {
            id,
            type,
            queueName,
            payload,
            sequenceNumber: ++lastSequenceNumber,
            createdAt: Date.now(),
            status: 'pending',
            attemptCount: 0,
            error: null,
            progress: 0,
          };
          await storage.writeValue(KEY_PREFIX + id, job);
          setJobs([...jobs, job]);
          startIdleQueues();
        }
        return id;
      }),

    retryJob: async jobId => {
      await persistJob(jobId, {
        status: 'pending',
        attemptCount: 0,
        error: null,
      });
      skipRetryDelays();
    },

    setOnline: nextIsOnline => {
      isOnline = nextIsOnline;
      for (const attempt of attemptsByQueueName.values()) {
        attempt.hasNetworkChanged = true;
      }
      skipRetryDelays();
    },

    stopOutbox: () => {
      isStopped = true;
      [...attemptsByQueueName.keys()].forEach(cancelAttempt);
    },
  };
};
