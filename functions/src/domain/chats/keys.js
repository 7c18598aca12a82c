import {DomainError} from '../../../shared/errors.js';
import {
  createIfAbsent,
  forEachSnapshot,
  readDocument,
} from '../common/documents.js';
import {requireUser} from '../common/users.js';
import {
  assertChatMember,
  createEventEntry,
  readIdentityKeys,
  requireChat,
  updateChat,
} from './chatDocuments.js';

/** Reads the identity after the chat, so a delayed call cannot revert a change. */
const copyIdentityToChat = (context, chatId, userId) =>
  updateChat(context, chatId, async chat => {
    const {[userId]: identityKey} = await readIdentityKeys(context, [userId]);
    const previousKey = chat?.identityKeys[userId];
    if (
      !identityKey ||
      !chat?.memberIds.includes(userId) ||
      previousKey === identityKey
    ) {
      return null;
    }
    return {
      fields: {
        [`identityKeys.${userId}`]: identityKey,
        keyVersion: chat.keyVersion + 1,
      },
      entry:
        previousKey &&
        createEventEntry(context, userId, {name: 'identityChanged'}),
    };
  });

/**
 * Replaces previousIdentityKey with identityKey, and rotates the key of every
 * chat of the user. Repeating the call completes an interrupted one.
 */
export const publishIdentity = async (context, userId, input) => {
  const {db} = context;
  const {identityKey, previousIdentityKey} = input;
  await requireUser(context, userId);
  await db.runTransaction(async transaction => {
    const reference = db.doc(`identities/${userId}`);
    const identity = await readDocument(reference, transaction);
    const storedKey = identity?.identityKey ?? null;
    if (storedKey !== identityKey && storedKey !== previousIdentityKey) {
      throw new DomainError(
        'identity-conflict',
        `previousIdentityKey is not the current key of userId "${userId}"`,
      );
    }
    transaction.set(reference, {identityKey});
  });
  await forEachSnapshot(
    db.collection('chats').where('memberIds', 'array-contains', userId),
    ({id}) => copyIdentityToChat(context, id, userId),
  );
};

/** Stores the first key published for keyVersion, and returns that record. */
export const publishChatKey = async (context, userId, input) => {
  const {chatId, keyVersion, wrappedKeys, signature} = input;
  const chat = await requireChat(context, userId, chatId);
  if (keyVersion !== chat.keyVersion) {
    throw new DomainError(
      'stale-key-version',
      `keyVersion ${keyVersion} is not the current version ${chat.keyVersion}`,
    );
  }
  const {identityKeys} = chat;
  const joinKeys = object => Object.keys(object).sort().join();
  if (joinKeys(wrappedKeys) !== joinKeys(identityKeys)) {
    throw new DomainError(
      'invalid-input',
      'wrappedKeys must have one entry per entry of identityKeys',
    );
  }
  const reference = context.db.doc(`chats/${chatId}/keys/${keyVersion}`);
  await createIfAbsent(reference, {
    creatorId: userId,
    identityKeys,
    wrappedKeys,
    signature,
  });
  return readDocument(reference);
};

/** Supersedes a key that userId cannot unwrap. A replay changes nothing. */
export const rotateChatKey = (context, userId, {chatId, keyVersion}) =>
  updateChat(context, chatId, chat => {
    assertChatMember(chat, userId);
    return chat.keyVersion === keyVersion
      ? {fields: {keyVersion: keyVersion + 1}}
      : null;
  });
