import * as logger from 'firebase-functions/logger';
import {MAX_SOS_CONTACT_COUNT} from '../../../shared/sos.js';
import {MINUTE_MS, SECOND_MS} from '../../../shared/time.js';
import {forEachSnapshot, readDocument, readQuery} from '../common/documents.js';
import {compareAndSet} from './compareAndSet.js';
import {getStage, sendStageMessage} from './messages.js';
import {retractNotifications, revokeDelivery} from './removal.js';

export const RETRY_DELAY_MS = 5 * SECOND_MS;
export const LEASE_DURATION_MS = MINUTE_MS;
// 24 hours of the schedule, which runs once a minute.
export const MAX_ATTEMPT_COUNT = 1440;

export const queryDeliveries = ({db}, eventId) =>
  db
    .collection('sosDeliveries')
    .where('eventId', '==', eventId)
    .limit(MAX_SOS_CONTACT_COUNT);

export const readActiveEvents = ({db}, ownerId) =>
  readQuery(
    db
      .collection('sosEvents')
      .where('ownerId', '==', ownerId)
      .where('state', '==', 'active')
      .limit(10),
  );

const updateContact = async (context, {event, delivery}) => {
  const hasEnded = getStage(event) === 'ended';
  if (hasEnded && delivery.channel === 'push') {
    await retractNotifications(context, delivery);
  }
  // A late "is safe" must not follow the alert of a newer SOS.
  const isSuperseded =
    hasEnded && (await readActiveEvents(context, event.ownerId)).length > 0;
  if (!isSuperseded) {
    await sendStageMessage(context, event, delivery);
  }
};

/**
 * Leases a due delivery and returns `{delivery, event}`, or returns null if there
 * is nothing to send. The event is read after the delivery, and a change of stage
 * writes both, so the precondition detects a stale event.
 */
const claimDelivery = async (context, reference) => {
  const {db, clock} = context;
  let claim;
  const isWritten = await compareAndSet(reference, async delivery => {
    claim = null;
    const {nextAttemptAt, leaseExpiresAt} = delivery;
    if (
      !nextAttemptAt ||
      Math.max(nextAttemptAt, leaseExpiresAt) > clock.now()
    ) {
      return null;
    }
    const [event, contact] = await Promise.all([
      readDocument(db.doc(`sosEvents/${delivery.eventId}`)),
      readDocument(db.doc(`sosContacts/${delivery.contactId}`)),
    ]);
    if (delivery.isRevoked || contact?.state !== 'verified') {
      await revokeDelivery(context, delivery);
      return null;
    }
    if (!event || getStage(event) === delivery.sentStage) {
      return {nextAttemptAt: null};
    }
    claim = {delivery, event};
    return {leaseExpiresAt: new Date(clock.now() + LEASE_DURATION_MS)};
  });
  return isWritten ? claim : null;
};

const recordFailure = ({clock}, reference) =>
  compareAndSet(reference, ({state, attemptCount}) => ({
    state: state === 'queued' ? 'failed' : state,
    attemptCount: attemptCount + 1,
    leaseExpiresAt: null,
    nextAttemptAt:
      attemptCount + 1 < MAX_ATTEMPT_COUNT
        ? new Date(clock.now() + RETRY_DELAY_MS)
        : null,
  }));

const recordSuccess = (reference, sentStage) =>
  compareAndSet(reference, ({state}) => ({
    state: state === 'seen' ? state : 'sent',
    sentStage,
    attemptCount: 0,
    leaseExpiresAt: null,
  }));

/** Sends messages until the contact knows the event's stage, or one fails. */
const dispatchDelivery = async (context, reference) => {
  const claim = await claimDelivery(context, reference);
  if (!claim) {
    return;
  }
  try {
    await updateContact(context, claim);
  } catch (error) {
    logger.warn(`SOS delivery "${reference.id}": ${error.message}`);
    await recordFailure(context, reference);
    return;
  }
  await recordSuccess(reference, getStage(claim.event));
  await dispatchDelivery(context, reference);
};

/** Dispatches the due deliveries of eventId in parallel. */
export const dispatchEvent = async (context, eventId) => {
  const {docs} = await queryDeliveries(context, eventId).get();
  await Promise.all(
    docs
      .filter(snapshot => snapshot.get('nextAttemptAt'))
      .map(({ref}) => dispatchDelivery(context, ref)),
  );
};

export const retryDueDeliveries = context =>
  forEachSnapshot(
    context.db
      .collection('sosDeliveries')
      .where('nextAttemptAt', '<=', new Date(context.clock.now()))
      .orderBy('nextAttemptAt'),
    ({ref}) => dispatchDelivery(context, ref),
  );
