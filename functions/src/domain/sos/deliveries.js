import * as logger from 'firebase-functions/logger';
import {SECOND_MS} from '../../../shared/time.js';
import {forEachSnapshot, readDocument, readQuery} from '../common/documents.js';
import {compareAndSet} from './compareAndSet.js';
import {claimDeliveries} from './deliveryClaims.js';
import {getStage, sendStageMessage} from './messages.js';
import {retractNotifications} from './removal.js';

export const RETRY_DELAY_MS = 5 * SECOND_MS;
// 24 hours of the schedule, which runs once a minute.
export const MAX_ATTEMPT_COUNT = 1440;

export const readActiveEvents = ({db}, ownerId) =>
  readQuery(
    db
      .collection('sosEvents')
      .where('ownerId', '==', ownerId)
      .where('state', '==', 'active')
      .limit(10),
  );

const updateContact = async (context, claim) => {
  const {event, delivery} = claim;
  const hasEnded = getStage(event) === 'ended';
  if (hasEnded && delivery.channel === 'push') {
    await retractNotifications(context, delivery);
  }
  // A late "is safe" must not follow the alert of a newer SOS.
  const isSuperseded =
    hasEnded && (await readActiveEvents(context, event.ownerId)).length > 0;
  if (!isSuperseded) {
    await sendStageMessage(context, claim);
  }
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

/** Returns true if the event reached another stage during the send. */
const recordSuccess = async ({db}, {reference, event}) => {
  const sentStage = getStage(event);
  let isOutdated = false;
  await compareAndSet(reference, async ({state, nextAttemptAt}) => {
    const currentEvent = await readDocument(db.doc(`sosEvents/${event.id}`));
    isOutdated = getStage(currentEvent ?? event) !== sentStage;
    return {
      state: state === 'seen' ? state : 'sent',
      sentStage,
      attemptCount: 0,
      leaseExpiresAt: null,
      nextAttemptAt:
        isOutdated && nextAttemptAt ? new Date(nextAttemptAt) : null,
    };
  });
  return isOutdated;
};

const dispatchClaim = async (context, claim) => {
  try {
    await updateContact(context, claim);
  } catch (error) {
    logger.warn(`SOS delivery "${claim.delivery.id}": ${error.message}`);
    await recordFailure(context, claim.reference);
    return;
  }
  if (await recordSuccess(context, claim)) {
    await dispatchEvent(context, claim.event.id);
  }
};

/** Sends in parallel until each contact knows the stage of eventId, or failed. */
export const dispatchEvent = async (context, eventId) => {
  const claims = await claimDeliveries(context, eventId);
  await Promise.all(claims.map(claim => dispatchClaim(context, claim)));
};

export const retryDueDeliveries = context => {
  const dispatchedEventIds = new Set();
  return forEachSnapshot(
    context.db
      .collection('sosDeliveries')
      .where('nextAttemptAt', '<=', new Date(context.clock.now()))
      .orderBy('nextAttemptAt'),
    async snapshot => {
      const eventId = snapshot.get('eventId');
      if (!dispatchedEventIds.has(eventId)) {
        dispatchedEventIds.add(eventId);
        await dispatchEvent(context, eventId);
      }
    },
  );
};
