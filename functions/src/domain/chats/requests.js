import {FieldValue} from 'firebase-admin/firestore';
import {getDirectChatId} from '../../../shared/chats.js';
import {convertSnapshot} from '../common/documents.js';
import {requireChat} from './chatDocuments.js';

/**
 * Returns false if recipientId follows senderId or has accepted their direct
 * chat, or if either is a verified SOS contact of the other.
 */
export const isStranger = async ({db}, senderId, recipientId) => {
  const snapshots = await db.getAll(
    db.doc(`follows/${recipientId}_${senderId}`),
    db.doc(`chats/${getDirectChatId(senderId, recipientId)}`),
    db.doc(`sosContacts/${senderId}_${recipientId}`),
    db.doc(`sosContacts/${recipientId}_${senderId}`),
  );
  const [follow, directChat, ...sosContacts] = snapshots.map(convertSnapshot);
  const hasAccepted =
    directChat !== null && !directChat.pendingIds.includes(recipientId);
  const isSosContact = sosContacts.some(
    contact => contact?.state === 'verified',
  );
  return !follow && !hasAccepted && !isSosContact;
};

/** Returns those of recipientIds to whom senderId is a stranger. */
export const filterStrangerRecipients = async (
  context,
  senderId,
  recipientIds,
) => {
  const results = await Promise.all(
    recipientIds.map(recipientId => isStranger(context, senderId, recipientId)),
  );
  return recipientIds.filter((_, index) => results[index]);
};

/**
 * Returns the change to pendingIds when senderId writes or calls, which accepts
 * the chat for the sender, and a direct chat for a recipient who knows them.
 */
export const getAcceptanceFields = async (context, chat, senderId) => {
  const otherIds = chat.pendingIds.filter(id => id !== senderId);
  const pendingIds =
    chat.kind === 'direct'
      ? await filterStrangerRecipients(context, senderId, otherIds)
      : otherIds;
  return pendingIds.length < chat.pendingIds.length ? {pendingIds} : {};
};

export const acceptChat = async (context, userId, {chatId}) => {
  await requireChat(context, userId, chatId);
  await context.db
    .doc(`chats/${chatId}`)
    .update({pendingIds: FieldValue.arrayRemove(userId)});
};
