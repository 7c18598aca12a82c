import {MAX_SOS_CONTACT_COUNT} from '../../../shared/sos.js';
import {MINUTE_MS} from '../../../shared/time.js';
import {retryOnConflict} from '../common/compareAndSet.js';
import {convertSnapshot} from '../common/documents.js';
import {addPageLink} from './links.js';
import {getStage} from './messages.js';
import {revokeDelivery} from './removal.js';

export const LEASE_DURATION_MS = MINUTE_MS;

export const queryDeliveries = ({db}, eventId) =>
  db
    .collection('sosDeliveries')
    .where('eventId', '==', eventId)
    .limit(MAX_SOS_CONTACT_COUNT);

const isDue = ({nextAttemptAt, leaseExpiresAt}, nowMs) =>
  nextAttemptAt !== null && Math.max(nextAttemptAt, leaseExpiresAt) <= nowMs;

/** Returns the due deliveries of eventId with every document that they need. */
const readDueDeliveries = async (context, eventId) => {
  const {db, clock} = context;
  const {docs} = await queryDeliveries(context, eventId).get();
  const snapshots = docs.filter(snapshot =>
    isDue(convertSnapshot(snapshot), clock.now()),
  );
  if (snapshots.length === 0) {
    return [];
  }
  const getReferences = collectionName =>
    snapshots.map(snapshot =>
      db.doc(`${collectionName}/${snapshot.get('contactId')}`),
    );
  const [event, owner, ...documents] = (
    await db.getAll(
      db.doc(`sosEvents/${eventId}`),
      db.doc(`users/${snapshots[0].get('ownerId')}`),
      ...getReferences('sosContacts'),
      ...getReferences('sosPhones'),
    )
  ).map(convertSnapshot);
  return snapshots.map((snapshot, index) => ({
    snapshot,
    event,
    owner,
    delivery: convertSnapshot(snapshot),
    contact: documents[index],
    phoneNumber: documents[snapshots.length + index]?.phone,
  }));
};

/**
 * Leases the deliveries of eventId that need a message, in three requests for any
 * number of contacts. The event is read after the deliveries, and a change of
 * stage writes both, so the preconditions detect a stale event.
 */
export const claimDeliveries = (context, eventId) =>
  retryOnConflict(async () => {
    const dueDeliveries = await readDueDeliveries(context, eventId);
    const leaseExpiresAt = new Date(context.clock.now() + LEASE_DURATION_MS);
    const batch = context.db.batch();
    const claims = [];
    for (const {snapshot, ...claim} of dueDeliveries) {
      const {event, delivery, contact, phoneNumber} = claim;
      const precondition = {lastUpdateTime: snapshot.updateTime};
      if (delivery.isRevoked || contact?.state !== 'verified') {
        await revokeDelivery(context, delivery);
        // Keeps the deliveries of an event within MAX_SOS_CONTACT_COUNT.
        if (!contact) {
          batch.delete(snapshot.ref);
        }
      } else if (!event || getStage(event) === delivery.sentStage) {
        batch.update(snapshot.ref, {nextAttemptAt: null}, precondition);
      } else {
        batch.update(snapshot.ref, {leaseExpiresAt}, precondition);
        const pageUrl = phoneNumber && addPageLink(context, batch, delivery);
        claims.push({...claim, pageUrl, reference: snapshot.ref});
      }
    }
    if (dueDeliveries.length > 0) {
      await batch.commit();
    }
    return claims;
  });
