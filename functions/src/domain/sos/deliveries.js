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

const recordFailure = ({clock}, {reference}, {canRetry}) =>
  compareAndSet(reference, ({state, attemptCount}) => ({
    state: state === 'queued' ? 'failed' : state,
    attemptCount: attemptCount + 1,
    leaseExpiresAt: null,
    nextAttemptAt:
      canRetry && attemptCount + 1 < MAX_ATTEMPT_COUNT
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
    await recordFailure(context, claim, {canRetry: true});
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
