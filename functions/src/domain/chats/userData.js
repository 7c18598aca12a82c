import {FieldValue} from 'firebase-admin/firestore';
import {forEachSnapshot} from '../common/documents.js';
import {updateChat} from './chatDocuments.js';
import {deleteChat, deleteMemberDocuments} from './deletion.js';
import {leaveGroup} from './groups.js';

/** The peer keeps the thread. It is deleted with the second account. */
const closeDirectChat = (context, userId, {chatId}) =>
  updateChat(context, chatId, async chat => {
    await deleteMemberDocuments(context, chatId, userId);
    if (!chat || chat.deletedMemberId === userId) {
      return null;
    }
    if (chat.deletedMemberId) {
      await deleteChat(context, chatId);
      return null;
    }
    return {
      fields: {
        deletedMemberId: userId,
        [`identityKeys.${userId}`]: FieldValue.delete(),
      },
    };
  });

export const deleteUserData = async (context, userId) => {
  const {db} = context;
  await forEachSnapshot(
    db.collection('chats').where('memberIds', 'array-contains', userId),
    snapshot => {
      const exitChat =
        snapshot.get('kind') === 'group' ? leaveGroup : closeDirectChat;
      return exitChat(context, userId, {chatId: snapshot.id});
    },
  );
  await db.doc(`identities/${userId}`).delete();
};
