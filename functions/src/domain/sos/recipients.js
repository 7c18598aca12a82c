import {FieldValue} from 'firebase-admin/firestore';
import {isSosRecipient, MAX_SOS_CONTACT_COUNT} from '../../../shared/sos.js';
import {
  readWithPrecondition,
  retryOnConflict,
} from '../common/compareAndSet.js';
import {readQuery} from '../common/documents.js';
import {dispatchEvent, readActiveEvents} from './deliveries.js';

export const readContacts = ({db}, ownerId, transaction) =>
  readQuery(
    db
      .collection('sosContacts')
      .where('ownerId', '==', ownerId)
      .limit(MAX_SOS_CONTACT_COUNT),
    transaction,
  );

export const readRecipients = async (context, ownerId) =>
  (await readContacts(context, ownerId)).filter(isSosRecipient);

export const getDeliveryReference = ({db}, eventId, contactId) =>
  db.doc(`sosDeliveries/${eventId}_${contactId}`);

/** Returns the fields of a delivery of event to contact that is due now. */
export const createDelivery = ({clock}, event, contact) => ({
  ownerId: contact.ownerId,
  eventId: event.id,
  contactId: contact.id,
  contactUserId: contact.contactUserId,
  name: contact.name,
  channel: contact.contactUserId ? 'push' : 'sms',
  state: 'queued',
  isRevoked: false,
  sentStage: null,
  attemptCount: 0,
  nextAttemptAt: new Date(clock.now()),
  leaseExpiresAt: null,
  expiresAt: new Date(event.expiresAt),
});

/** Returns false, and writes nothing, if contact already receives event. */
const addRecipient = (context, event, contact) =>
  retryOnConflict(async () => {
    const reference = getDeliveryReference(context, event.id, contact.id);
    const previousDelivery = await readWithPrecondition(reference);
    if (previousDelivery && !previousDelivery.isRevoked) {
      return false;
    }
    const batch = context.db.batch();
    const delivery = createDelivery(context, event, contact);
    if (previousDelivery) {
      batch.update(reference, delivery, previousDelivery.precondition);
    } else {
      batch.create(reference, delivery);
    }
    if (contact.contactUserId) {
      batch.update(context.db.doc(`sosEvents/${event.id}`), {
        recipientIds: FieldValue.arrayUnion(contact.contactUserId),
      });
    }
    await batch.commit();
    return true;
  });

/** Sends the active SOS of ownerId, if any, to contacts verified or included since. */
export const alertNewRecipients = async (context, ownerId) => {
  const [event] = await readActiveEvents(context, ownerId);
  const recipients = event ? await readRecipients(context, ownerId) : [];
  const additions = await Promise.all(
    recipients.map(contact => addRecipient(context, event, contact)),
  );
  if (additions.includes(true)) {
    await dispatchEvent(context, event.id);
  }
};
