import {DomainError} from '../../../shared/errors.js';
import {
  forEachSnapshot,
  readDocument,
  requireDocument,
} from '../common/documents.js';
import {requireActiveUser} from '../moderation/publishing.js';
import {
  assertChatMember,
  getLastMessageFields,
  getMessagePath,
  requireChat,
  updateChat,
} from './chatDocuments.js';
import {deleteMatchingMedia} from './deletion.js';
import {assertPeerReachable} from './directChats.js';
import {attachUploads, updateThrottle} from './messageProcessing.js';

const MAX_DELETED_ID_COUNT = 30;

/**
 * Explains a message write that the rules denied, since rules give no reason.
 * Returns `{isStored: true}` for a replay, or `{chat}` with the key version to
 * use, and throws if the user cannot send.
 */
export const checkMessageWrite = async (context, userId, input) => {
  const {chatId, messageId} = input;
  const message = await readDocument(
    context.db.doc(getMessagePath(chatId, messageId)),
  );
  if (message?.senderId === userId) {
    return {isStored: true};
  }
  const chat = await requireChat(context, userId, chatId);
  await requireActiveUser(context, userId);
  await assertPeerReachable(context, userId, chat);
  const retryAfterMs =
    chat.members[userId].throttledUntil - context.clock.now();
  if (retryAfterMs > 0) {
    throw new DomainError(
      'rate-limited',
      `userId "${userId}" is throttled for ${retryAfterMs} ms`,
      {retryAfterMs},
    );
  }
  return {isStored: false, chat};
};

/** Makes the rules deny the messages of userId in every chat until endMs. */
export const throttleInAllChats = (context, userId, endMs) =>
  forEachSnapshot(
    context.db.collection('chats').where('memberIds', 'array-contains', userId),
    ({id}) => updateThrottle(context, id, userId, () => endMs),
  );

/** Replaces a message of userId with a tombstone, and deletes its uploads. */
export const deleteMessage = async (context, userId, {chatId, messageId}) => {
  const {db} = context;
  const path = getMessagePath(chatId, messageId);
  await updateChat(context, chatId, async chat => {
    assertChatMember(chat, userId);
    const message = await requireDocument(db.doc(path));
    const {id, type, senderId, sentAt} = message;
    if (senderId !== userId || !['encrypted', 'deleted'].includes(type)) {
      throw new DomainError(
        'not-allowed',
        `messageId "${id}" is not a message of userId "${userId}"`,
      );
    }
    if (type === 'encrypted') {
      // processMessage can run later, and the tombstone has no mediaUrls.
      await attachUploads(context, path, message);
    }
    const entry = {id, type: 'deleted', senderId, sentAt};
    // Phones listen only to the latest page, and learn of older deletions here.
    const deletedIds = [...new Set([id, ...chat.deletedMessageIds])];
    return {
      entry,
      fields: {
        deletedMessageIds: deletedIds.slice(0, MAX_DELETED_ID_COUNT),
        ...(sentAt >= chat.lastMessageAt && getLastMessageFields(entry)),
      },
    };
  });
  await deleteMatchingMedia(
    context,
    db.collection('media').where('attachedTo', '==', path),
  );
};
