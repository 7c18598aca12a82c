import {
  MAX_LIVE_MEMBER_COUNT,
  PRESENCE_TIMEOUT_MS,
} from '../../../shared/radio.js';
import {tryCommitBatch} from '../common/batches.js';
import {forEachSnapshot, readDocument} from '../common/documents.js';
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

/** Returns the ids of the channels whose listeners it changed. */
const writeListeners = async (
  {db, clock},
  transaction,
  {userId, channelIds, previousChannelIds},
) => {
  const entries = await Promise.all(
    [...new Set([...channelIds, ...previousChannelIds])].map(async id => {
      const [member, listener] = await transaction.getAll(
        db.doc(`channels/${id}/members/${userId}`),
        db.doc(`channels/${id}/listeners/${userId}`),
      );
      return {id, listener, isOnline: member.exists && channelIds.includes(id)};
    }),
  );
  const changedEntries = entries.filter(
    ({listener, isOnline}) => listener.exists !== isOnline,
  );
  for (const {listener, isOnline} of changedEntries) {
    if (isOnline) {
      transaction.set(listener.ref, {onlineAt: new Date(clock.now())});
    } else {
      transaction.delete(listener.ref);
    }
  }
  return changedEntries.map(({id}) => id);
};

/**
 * Makes userId online in exactly those of channelIds that they are a member of.
 * With staleBeforeMs, it does nothing if a later heartbeat has arrived.
 */
export const updatePresence = async (
  context,
  userId,
  {channelIds, staleBeforeMs = Infinity},
) => {
  const {db, clock} = context;
  const reference = db.doc(`presence/${userId}`);
  const changedChannelIds = await db.runTransaction(async transaction => {
    const presence = await readDocument(reference, transaction);
    if (presence?.heartbeatAt >= staleBeforeMs) {
      return [];
    }
    const changedIds = await writeListeners(context, transaction, {
      userId,
      channelIds,
      previousChannelIds: presence?.channelIds ?? [],
    });
    if (channelIds.length > 0) {
      const heartbeatAt = new Date(clock.now());
      transaction.set(reference, {channelIds, heartbeatAt});
    } else {
      transaction.delete(reference);
    }
    return changedIds;
  });
  await Promise.all(changedChannelIds.map(id => refreshSummary(context, id)));
};

export const deleteStalePresence = context => {
  const staleBeforeMs = context.clock.now() - PRESENCE_TIMEOUT_MS;
  return forEachSnapshot(
    context.db
      .collection('presence')
      .where('heartbeatAt', '<', new Date(staleBeforeMs)),
    ({id}) => updatePresence(context, id, {channelIds: [], staleBeforeMs}),
  );
};
