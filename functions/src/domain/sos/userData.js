import {
  convertSnapshot,
  deleteMatches,
  forEachSnapshot,
} from '../common/documents.js';
import {deleteContact} from './removal.js';

/** The notice names no one, because it outlasts the deleted account. */
const notifyOfLostContact = ({push}, contact) =>
  push.send(contact.ownerId, {
    id: `sos-deleted-${contact.id}`,
    category: 'sosUpdates',
    title: 'You lost an SOS contact',
    body: 'One of your SOS contacts deleted their account. Check your list.',
    link: 'sos/setup',
  });

export const deleteSosData = async (context, userId) => {
  const queryByUser = (collectionName, field) =>
    context.db.collection(collectionName).where(field, '==', userId);

  await forEachSnapshot(
    queryByUser('sosContacts', 'contactUserId'),
    async snapshot => {
      const contact = convertSnapshot(snapshot);
      if (contact.state !== 'revoked') {
        await notifyOfLostContact(context, contact);
      }
      await deleteContact(context, contact);
    },
  );
  await forEachSnapshot(queryByUser('sosContacts', 'ownerId'), snapshot =>
    deleteContact(context, convertSnapshot(snapshot)),
  );
  await deleteMatches(queryByUser('sosEvents', 'ownerId'));
};
