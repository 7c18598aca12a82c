import {randomUUID} from 'node:crypto';
import {countsAsUnread, getOtherMemberIds} from '../../../shared/chats.js';
import {DomainError} from '../../../shared/errors.js';
import {retryOnConflict} from '../common/compareAndSet.js';
import {convertSnapshot, readDocument} from '../common/documents.js';

export const getMessagePath = (chatId, messageId) =>
  `chats/${chatId}/messages/${messageId}`;

/** A missing chat gets the same refusal, which hides who has a chat with whom. */
export const assertChatMember = (chat, userId) => {
  if (!chat?.memberIds.includes(userId)) {
    throw new DomainError(
      'not-allowed',
      `userId "${userId}" is not a member of the chat`,
    );
  }
};

/** Returns the chat, or throws `not-allowed` unless userId is a member. */
export const requireChat = async ({db}, userId, chatId) => {
  const chat = await readDocument(db.doc(`chats/${chatId}`));
  assertChatMember(chat, userId);
  return chat;
};

/** Returns `{userId: identityKey}` for those of userIds who have published one. */
export const readIdentityKeys = async ({db}, userIds) => {
  const snapshots = await db.getAll(
    ...userIds.map(userId => db.doc(`identities/${userId}`)),
  );
  return Object.fromEntries(
    snapshots
      .filter(snapshot => snapshot.exists)
      .map(snapshot => [snapshot.id, snapshot.get('identityKey')]),
  );
};

export const createMemberFields = ({clock}, inviterId) => ({
  inviterId,
  joinedAt: new Date(clock.now()),
  lastIncomingAt: new Date(0),
  throttledUntil: new Date(0),
});

/** The first of memberIds is the creator. */
export const createChatFields = async (context, {memberIds, ...fields}) => ({
  title: null,
  adminId: null,
  memberIds,
  members: Object.fromEntries(
    memberIds.map(memberId => [
      memberId,
      createMemberFields(context, memberIds[0]),
    ]),
  ),
  identityKeys: await readIdentityKeys(context, memberIds),
  keyVersion: 1,
  // The rules allow no other URL, which would reveal a reader's IP address.
  mediaUrlPrefix: context.objectStorage.getDownloadUrl(''),
  lastMessage: null,
  lastMessageAt: null,
  deletedMemberId: null,
  deletedMessageIds: [],
  ...fields,
});

/** Returns a thread entry that reports event, `{name, …}`, by senderId. */
export const createEventEntry = ({clock}, senderId, event) => ({
  id: randomUUID(),
  type: 'event',
  senderId,
  event,
  sentAt: clock.now(),
});

export const getLastMessageFields = message => ({
  lastMessage: {...message, sentAt: new Date(message.sentAt)},
  lastMessageAt: new Date(message.sentAt),
});

/** Returns what message changes in the chat list. A replay changes nothing. */
export const getSummaryFields = (chat, message) => {
  const recipientIds = countsAsUnread(message)
    ? getOtherMemberIds(chat, message.senderId)
    : [];
  return {
    ...(message.sentAt > chat.lastMessageAt && getLastMessageFields(message)),
    ...Object.fromEntries(
      recipientIds
        .filter(id => message.sentAt > chat.members[id].lastIncomingAt)
        .map(id => [`members.${id}.lastIncomingAt`, new Date(message.sentAt)]),
    ),
  };
};

export const addEntryToBatch = (batch, chatReference, {id, ...entry}) =>
  batch.set(chatReference.collection('messages').doc(id), {
    ...entry,
    sentAt: new Date(entry.sentAt),
  });

/**
 * Changes a chat by compare-and-set. getChange(chat) returns `{fields, entry}`,
 * or null for no change, and runs again after a conflict. chat is null if it
 * does not exist, and entry is written to the thread in the same batch.
 */
export const updateChat = ({db}, chatId, getChange) =>
  retryOnConflict(async () => {
    const reference = db.doc(`chats/${chatId}`);
    const snapshot = await reference.get();
    const {fields = {}, entry} =
      (await getChange(convertSnapshot(snapshot))) ?? {};
    const batch = db.batch();
    if (Object.keys(fields).length > 0) {
      batch.update(reference, fields, {lastUpdateTime: snapshot.updateTime});
    } else if (!entry) {
      return;
    }
    if (entry) {
      addEntryToBatch(batch, reference, entry);
    }
    await batch.commit();
  });
