import * as logger from 'firebase-functions/logger';
import {SECOND_MS} from '../../../shared/time.js';
import {forEachSnapshot, readDocument, readQuery} from '../common/documents.js';
import {compareAndSet} from './compareAndSet.js';
import {claimDeliveries} from './deliveryClaims.js';
import {getStage, getUnconfirmedCount, sendStageMessage} from './messages.js';
import {retractNotifications} from './removal.js';

export const RETRY_DELAY_MS = 5 * SECOND_MS;
// 24 hours of the schedule, which runs once a minute.
export const MAX_ATTEMPT_COUNT = 1440;
// Each unconfirmed SMS can reach the contact, so these attempts end sooner.
export const MAX_UNCONFIRMED_COUNT = 3;

/** Returns the active events of ownerId, the newest first. */
export const readActiveEvents = async ({db}, ownerId) => {
  const events = await readQuery(
    db
      .collection('sosEvents')
      .where('ownerId', '==', ownerId)
      .where('state', '==', 'active')
      .limit(10),
  );
  return events.sort((a, b) => b.createdAt - a.createdAt);
};

/**
 * Returns true if event is a test or has ended, and its owner has an active SOS.
 * Its "is safe" or "no emergency" would then be false.
 */
export const checkIsSuperseded = async (context, {state, ownerId}) =>
  state !== 'active' && (await readActiveEvents(context, ownerId)).length > 0;

const getFailureFields = ({clock}, {state, attemptCount}, {canRetry}) => ({
  state: state === 'queued' ? 'failed' : state,
  attemptCount: attemptCount + 1,
  leaseExpiresAt: null,
  nextAttemptAt:
    canRetry && attemptCount + 1 < MAX_ATTEMPT_COUNT
      ? new Date(clock.now() + RETRY_DELAY_MS)
      : null,
});

const recordFailure = (context, {reference}, options) =>
  compareAndSet(reference, delivery =>
    getFailureFields(context, delivery, options),
  );

/** Returns true if the stored event has reached another stage than event. */
const checkIsOutdated = async ({db}, event) => {
  const currentEvent = await readDocument(db.doc(`sosEvents/${event.id}`));
  return getStage(currentEvent ?? event) !== getStage(event);
};

const recordUnconfirmedSend = (context, claim) =>
  compareAndSet(claim.reference, async delivery => {
    const {event} = claim;
    const count = getUnconfirmedCount(claim) + 1;
    const canRetry =
      count < MAX_UNCONFIRMED_COUNT || (await checkIsOutdated(context, event));
    return {
      ...getFailureFields(context, delivery, {canRetry}),
      [`unconfirmedCounts.${getStage(event)}`]: count,
    };
  });

/** Returns true if the event reached another stage during the send. */
const recordSuccess = async (context, {reference, event}) => {
  let isOutdated = false;
  await compareAndSet(reference, async ({state, nextAttemptAt}) => {
    isOutdated = await checkIsOutdated(context, event);
    return {
      state: state === 'seen' ? state : 'sent',
      sentStage: getStage(event),
      attemptCount: 0,
      leaseExpiresAt: null,
      nextAttemptAt:
        isOutdated && nextAttemptAt ? new Date(nextAttemptAt) : null,
    };
  });
  return isOutdated;
};

const dispatchClaim = async (context, claim) => {
  const {event, delivery} = claim;
  try {
    if (getStage(event) === 'ended' && delivery.channel === 'push') {
      await retractNotifications(context, delivery);
    }
    if (await checkIsSuperseded(context, event)) {
      await recordFailure(context, claim, {canRetry: false});
      return;
    }
    await sendStageMessage(context, claim);
  } catch (error) {
    logger.warn(`SOS delivery "${delivery.id}": ${error.message}`);
    await (error.isUnconfirmed
      ? recordUnconfirmedSend(context, claim)
      : recordFailure(context, claim, {canRetry: true}));
    return;
  }
  if (await recordSuccess(context, claim)) {
    await dispatchEvent(context, event.id);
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
