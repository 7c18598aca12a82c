import {forEachSnapshot} from '../common/documents.js';
import {deleteMedia} from '../media/uploads.js';

/** Deletes the uploads that a query of `media` matches. */
export const deleteMatchingMedia = (context, mediaQuery) =>
  forEachSnapshot(mediaQuery, ({id}) =>
    deleteMedia(context, context.objectStorage.getDownloadUrl(id)),
  );

export const deleteMemberDocuments = ({db}, chatId, memberId) =>
  db
    .batch()
    .delete(db.doc(`chats/${chatId}/chatReceipts/${memberId}`))
    .delete(db.doc(`chats/${chatId}/typing/${memberId}`))
    .delete(db.doc(`users/${memberId}/mutedChats/${chatId}`))
    .commit();

export const deleteChat = async (context, chatId) => {
  const {db} = context;
  await deleteMatchingMedia(
    context,
    db
      .collection('media')
      .where('attachedTo', '>', `chats/${chatId}/`)
      .where('attachedTo', '<', `chats/${chatId}/\uf8ff`),
  );
  await db.recursiveDelete(db.doc(`chats/${chatId}`));
};
