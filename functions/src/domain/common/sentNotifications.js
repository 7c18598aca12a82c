import {deleteMatches} from './documents.js';

/** Removes the notifications that name senderId from every inbox. */
export const deleteSentNotifications = ({db}, senderId) =>
  deleteMatches(
    db.collectionGroup('notifications').where('senderId', '==', senderId),
  );
