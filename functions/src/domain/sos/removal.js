import {FieldValue} from 'firebase-admin/firestore';
import {getPositionNotificationIds} from '../../../shared/sos.js';
import {deleteMatches, forEachSnapshot} from '../common/documents.js';
import {compareAndSet} from './compareAndSet.js';

/** Removes the notifications that quote an event's position from an inbox. */
export const retractNotifications = ({push}, {contactUserId, eventId}) =>
  Promise.all(
    getPositionNotificationIds(eventId).map(id =>
      push.retract(contactUserId, id),
    ),
  );

/** Ends the access of one delivery's contact to its event. */
export const revokeDelivery = async (context, delivery) => {
  const {db} = context;
  const {id, eventId, contactUserId} = delivery;
  if (contactUserId) {
    await compareAndSet(db.doc(`sosEvents/${eventId}`), () => ({
      recipientIds: FieldValue.arrayRemove(contactUserId),
      seenByIds: FieldValue.arrayRemove(contactUserId),
    }));
    await retractNotifications(context, delivery);
  }
  await compareAndSet(db.doc(`sosDeliveries/${id}`), () => ({
    isRevoked: true,
    nextAttemptAt: null,
  }));
};

const queryByContact = ({db}, collectionName, contact) =>
  db.collection(collectionName).where('contactId', '==', contact.id);

/** Stops future alerts to contact, and ends its access to earlier ones. */
export const disableContact = async (context, contact) => {
  await compareAndSet(context.db.doc(`sosContacts/${contact.id}`), () => ({
    state: 'revoked',
  }));
  await forEachSnapshot(
    queryByContact(context, 'sosDeliveries', contact),
    snapshot => revokeDelivery(context, {...snapshot.data(), id: snapshot.id}),
  );
};

/** Deletes the contact document last, so that an interrupted call can resume. */
export const deleteContact = async (context, contact) => {
  await disableContact(context, contact);
  await Promise.all([
    deleteMatches(queryByContact(context, 'sosDeliveries', contact)),
    deleteMatches(queryByContact(context, 'sosLinks', contact)),
  ]);
  await context.db
    .batch()
    .delete(context.db.doc(`sosPhones/${contact.id}`))
    .delete(context.db.doc(`sosContacts/${contact.id}`))
    .commit();
};
