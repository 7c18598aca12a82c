import {FieldValue} from 'firebase-admin/firestore';
import {DomainError} from '../../../shared/errors.js';
import {DAY_MS, MINUTE_MS} from '../../../shared/time.js';
import {
  createIfAbsent,
  GRPC_STATUS,
  readDocument,
  requireDocument,
} from '../common/documents.js';
import {consumeRateLimit} from '../common/rateLimits.js';
import {compareAndSet} from './compareAndSet.js';
import {dispatchEvent, readActiveEvents} from './deliveries.js';
import {queryDeliveries} from './deliveryClaims.js';
import {getStage} from './messages.js';
import {assertOwner} from './ownership.js';
import {
  alertNewRecipients,
  createDelivery,
  getDeliveryReference,
  readRecipients,
} from './recipients.js';

// The short window bounds how long a real alert can be refused.
export const ALERT_LIMIT = {maxCount: 10, windowMs: 5 * MINUTE_MS};
export const TEST_ALERT_LIMIT = {maxCount: 5, windowMs: DAY_MS};
const RETENTION_MS = 30 * DAY_MS;
const MAX_ALERT_DELAY_MS = 7 * DAY_MS;

const getPositionFields = ({clock}, {position, sentAt}) =>
  position
    ? {
        lastLat: position.lat,
        lastLng: position.lng,
        accuracyM: position.accuracyM,
        locatedAt: new Date(
          clock.now() - Math.max(0, sentAt - position.measuredAt),
        ),
      }
    : {lastLat: null, lastLng: null, accuracyM: null, locatedAt: null};

/** An implausible delay means that the phone's clock was reset in between. */
const getAlertDelayMs = ({startedAt, sentAt}) =>
  sentAt > startedAt && sentAt - startedAt <= MAX_ALERT_DELAY_MS
    ? sentAt - startedAt
    : 0;

/** Stops a delayed startSos of eventId from alerting anyone. */
const cancelUnlessStarted = ({db, clock}, ownerId, eventId) =>
  createIfAbsent(db.doc(`sosEvents/${eventId}`), {
    ownerId,
    state: 'cancelled',
    recipientIds: [],
    expiresAt: new Date(clock.now() + RETENTION_MS),
  });

const authorizeTestAlert = async (context, ownerId) => {
  if ((await readActiveEvents(context, ownerId)).length > 0) {
    throw new DomainError(
      'sos-test-during-alert',
      `ownerId "${ownerId}" has an active event`,
    );
  }
  await consumeRateLimit(context, `${ownerId}_sosTest`, TEST_ALERT_LIMIT);
};

/** Writes the event and its deliveries atomically, unless the event exists. */
const createEvent = async (context, ownerId, input) => {
  const {db, clock} = context;
  const {eventId, replacedEventId, isTest, timeZone} = input;
  const [recipients] = await Promise.all([
    readRecipients(context, ownerId),
    isTest
      ? authorizeTestAlert(context, ownerId)
      : consumeRateLimit(context, `${ownerId}_sosAlert`, ALERT_LIMIT),
    replacedEventId && cancelUnlessStarted(context, ownerId, replacedEventId),
  ]);
  const now = new Date(clock.now());
  const expiresAt = new Date(clock.now() + RETENTION_MS);
  const batch = db.batch().create(db.doc(`sosEvents/${eventId}`), {
    ...getPositionFields(context, isTest ? {} : input),
    ownerId,
    isTest,
    timeZone,
    state: isTest ? 'resolved' : 'active',
    recipientIds: recipients.flatMap(({contactUserId}) => contactUserId ?? []),
    seenByIds: [],
    startedAt: new Date(clock.now() - getAlertDelayMs(input)),
    createdAt: now,
    updatedAt: now,
    expiresAt,
  });
  for (const contact of recipients) {
    batch.create(
      getDeliveryReference(context, eventId, contact.id),
      createDelivery(context, {id: eventId, expiresAt}, contact),
    );
  }
  await batch.commit().catch(error => {
    if (error.code !== GRPC_STATUS.ALREADY_EXISTS) {
      throw error;
    }
  });
};

/**
 * Applies getChanges(event) to an active event, and makes its deliveries due if
 * that changes its stage. Returns the resulting state.
 */
const updateActiveEvent = (context, {ownerId, eventId}, getChanges) =>
  context.db.runTransaction(async transaction => {
    const reference = context.db.doc(`sosEvents/${eventId}`);
    const event = await requireDocument(reference, transaction);
    if (assertOwner(event, ownerId).state !== 'active') {
      return event.state;
    }
    const now = new Date(context.clock.now());
    const changes = {...getChanges(event), updatedAt: now};
    if (getStage({...event, ...changes}) !== getStage(event)) {
      const {docs} = await transaction.get(queryDeliveries(context, eventId));
      docs.forEach(({ref}) => transaction.update(ref, {nextAttemptAt: now}));
    }
    transaction.update(reference, changes);
    return changes.state ?? event.state;
  });

const resolveEvent = (context, ownerId, eventId) =>
  updateActiveEvent(context, {ownerId, eventId}, () => ({
    ...getPositionFields(context, {}),
    state: 'resolved',
  }));

/** Keeps only the owner's newest event active. Contacts get no notice of this. */
const resolveOlderEvents = async (context, ownerId) => {
  const events = await readActiveEvents(context, ownerId);
  for (const {id} of events.slice(1)) {
    await resolveEvent(context, ownerId, id);
    await dispatchEvent(context, id);
  }
};

/** Returns `{state}`. A replay sends only what an earlier request did not. */
export const startSos = async (context, ownerId, input) => {
  const reference = context.db.doc(`sosEvents/${input.eventId}`);
  if (!(await readDocument(reference))) {
    await createEvent(context, ownerId, input);
  }
  await Promise.all([
    dispatchEvent(context, input.eventId),
    resolveOlderEvents(context, ownerId),
  ]);
  // A contact can confirm between the read and the write of createEvent.
  await alertNewRecipients(context, ownerId);
  return {state: assertOwner(await requireDocument(reference), ownerId).state};
};

/** Returns `{state}`. A position older than the stored one is ignored. */
export const updatePosition = async (context, ownerId, input) => {
  const {eventId} = input;
  const fields = getPositionFields(context, input);
  const state = await updateActiveEvent(context, {ownerId, eventId}, event =>
    fields.locatedAt >= event.locatedAt ? fields : {},
  );
  await dispatchEvent(context, eventId);
  await alertNewRecipients(context, ownerId);
  return {state};
};

/** Returns `{state}`: `resolved`, or `cancelled` if the alert never arrived. */
export const endSos = async (context, ownerId, {eventId}) => {
  await cancelUnlessStarted(context, ownerId, eventId);
  const state = await resolveEvent(context, ownerId, eventId);
  await dispatchEvent(context, eventId);
  return {state};
};

export const markDeliverySeen = (context, eventId, contactId) =>
  compareAndSet(getDeliveryReference(context, eventId, contactId), delivery =>
    delivery.isRevoked ? null : {state: 'seen'},
  );

/** Does nothing if userId is not, or no longer, a recipient of eventId. */
export const acknowledgeSos = async (context, userId, {eventId}) => {
  const reference = context.db.doc(`sosEvents/${eventId}`);
  const event = await readDocument(reference);
  if (event?.recipientIds.includes(userId)) {
    await markDeliverySeen(context, eventId, `${event.ownerId}_${userId}`);
    await reference.update({seenByIds: FieldValue.arrayUnion(userId)});
  }
};
