import {MAX_LIVE_MEMBER_COUNT} from '../../../shared/radio.js';
import {tryCommitBatch} from '../common/batches.js';
import {forEachSnapshot} from '../common/documents.js';
import {appendCompareAndSet} from './compareAndSet.js';

const writeSummary = async ({db}, channelId) => {
  const snapshot = await db.doc(`channels/${channelId}/state/presence`).get();
  const listeners = db.collection(`channels/${channelId}/listeners`);
  const {docs} = await listeners
    .orderBy('onlineAt')
    .limit(MAX_LIVE_MEMBER_COUNT)
    .get();
  // A deleted channel has neither, and must not regain a summary.
  if (!snapshot.exists && docs.length === 0) {
    return true;
  }
  const batch = appendCompareAndSet(db.batch(), snapshot, {
    liveMemberIds: docs.map(({id}) => id),
    onlineCount:
      docs.length < MAX_LIVE_MEMBER_COUNT
        ? docs.length
        : (await listeners.count().get()).data().count,
    // A write of equal fields would not invalidate a concurrent, older count.
    revision: (snapshot.get('revision') ?? 0) + 1,
  });
  return tryCommitBatch(batch);
};

/**
 * Recounts a channel's listeners. Two attempts suffice: the winner of a second
 * conflict started counting after this call began.
 */
export const refreshSummary = async (context, channelId) =>
  (await writeSummary(context, channelId)) || writeSummary(context, channelId);

/** Recounts channelIds, and then deletes the job that lists them. */
export const runRecountJob = async (context, jobReference, channelIds) => {
  await Promise.all(channelIds.map(id => refreshSummary(context, id)));
  await jobReference.delete();
};

/** Completes the jobs of calls that failed after they had changed listeners. */
export const runPendingRecountJobs = context =>
  forEachSnapshot(context.db.collection('recountJobs'), job =>
    runRecountJob(context, job.ref, job.get('channelIds')),
  );
