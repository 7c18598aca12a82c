import {
  MAX_LIVE_MEMBER_COUNT,
  PRESENCE_TIMEOUT_MS,
} from '../../../shared/radio.js';
import {getChannelListReference} from '../channels/references.js';
import {tryCommitBatch} from '../common/batches.js';
import {
  readWithPrecondition,
  retryOnConflict,
} from '../common/compareAndSet.js';
import {forEachSnapshot} from '../common/documents.js';
import {appendCompareAndSet, appendPrecondition} from './compareAndSet.js';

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

/** Returns `{id, reference, isOnline}` for each channel that userId enters or leaves. */
const findChanges = async (db, userId, onlineIds, previousIds) => {
  const ids = [...new Set([...onlineIds, ...previousIds])];
  const references = ids.map(id =>
    db.doc(`channels/${id}/listeners/${userId}`),
  );
  const listeners = ids.length > 0 ? await db.getAll(...references) : [];
  return ids
    .map((id, index) => ({
      id,
      reference: references[index],
      isOnline: onlineIds.includes(id),
    }))
    .filter(({isOnline}, index) => listeners[index].exists !== isOnline);
};

/** Returns the result of findChanges. Throws after a concurrent change. */
const writePresence = async (
  context,
  userId,
  {channelIds, staleBeforeMs = Infinity},
) => {
  const {db, clock} = context;
  const listReference = getChannelListReference(context, userId);
  const [presence, list] = await Promise.all([
    db.doc(`presence/${userId}`).get(),
    readWithPrecondition(listReference),
  ]);
  if (presence.get('heartbeatAt')?.toMillis() >= staleBeforeMs) {
    return [];
  }
  const onlineIds = channelIds.filter(id =>
    list?.entries.some(({channelId}) => channelId === id),
  );
  const changes = await findChanges(
    db,
    userId,
    onlineIds,
    presence.get('channelIds') ?? [],
  );
  const now = new Date(clock.now());
  const fields = channelIds.length > 0 ? {channelIds, heartbeatAt: now} : null;
  const batch = appendCompareAndSet(db.batch(), presence, fields);
  for (const {reference, isOnline} of changes) {
    if (isOnline) {
      batch.set(reference, {onlineAt: now});
    } else {
      batch.delete(reference);
    }
  }
  // A user who is removed meanwhile must not regain a listener document.
  if (changes.some(({isOnline}) => isOnline)) {
    appendPrecondition(batch, listReference, list.precondition);
  }
  await batch.commit();
  return changes;
};

/**
 * Makes userId online in exactly those of input.channelIds that they are a member
 * of. With input.staleBeforeMs, it does nothing if a later heartbeat has arrived.
 */
export const updatePresence = async (context, userId, input) => {
  const changes = await retryOnConflict(() =>
    writePresence(context, userId, input),
  );
  await Promise.all(changes.map(({id}) => refreshSummary(context, id)));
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
