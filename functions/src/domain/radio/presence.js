import {PRESENCE_TIMEOUT_MS} from '../../../shared/radio.js';
import {getChannelListReference} from '../channels/references.js';
import {
  readWithPrecondition,
  retryOnConflict,
} from '../common/compareAndSet.js';
import {forEachSnapshot} from '../common/documents.js';
import {appendCompareAndSet, appendPrecondition} from './compareAndSet.js';
import {runRecountJob} from './presenceSummary.js';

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

/**
 * Returns the ids of the changed channels, which it also writes to jobReference.
 * Throws after a concurrent change.
 */
const writePresence = async (
  context,
  userId,
  {channelIds, staleBeforeMs = Infinity},
  jobReference,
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
  const changedIds = changes.map(({id}) => id);
  if (changedIds.length > 0) {
    batch.set(jobReference, {channelIds: changedIds});
  }
  await batch.commit();
  return changedIds;
};

/**
 * Makes userId online in exactly those of input.channelIds that they are a member
 * of. With input.staleBeforeMs, it does nothing if a later heartbeat has arrived.
 */
export const updatePresence = async (context, userId, input) => {
  const jobReference = context.db.collection('recountJobs').doc();
  const changedIds = await retryOnConflict(() =>
    writePresence(context, userId, input, jobReference),
  );
  if (changedIds.length > 0) {
    await runRecountJob(context, jobReference, changedIds);
  }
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
