import {randomBytes} from 'node:crypto';
import {ENCRYPTED_CONTENT_TYPE} from '../../functions/shared/media.js';
import {getMessagePath} from '../../functions/src/domain/chats/chatDocuments.js';
import {processMessage} from '../../functions/src/domain/chats/messageProcessing.js';
import {readDocument} from '../../functions/src/domain/common/documents.js';
import {encryptFile} from '../../src/crypto/fileCipher.js';
import {createKeyring} from '../../src/crypto/keyring.js';
import {
  decryptMessage,
  encryptMessage,
} from '../../src/crypto/messageCipher.js';
import {createMemoryFiles} from '../fakes/memoryFiles.js';
import {getTestRecoveryCode} from '../fakes/recoveryCodes.js';

const createUserKeyring = ({db}, user) =>
  createKeyring({
    userId: user.userId,
    subtle: crypto.subtle,
    keychain: {getSecret: async () => getTestRecoveryCode(user.handle)},
    cache: {
      readEntry: async () => null,
      writeEntry: () => {},
      removeEntry: () => {},
    },
    repository: {
      fetchKeyRecord: (chatId, keyVersion) =>
        readDocument(db.doc(`chats/${chatId}/keys/${keyVersion}`)),
      publishKeyRecord: record => user.call('publishChatKey', record),
    },
  });

const uploadEncryptedFile = async (user, {body, name, contentType}) => {
  const files = createMemoryFiles();
  const targetUri = await files.createFile();
  const {key} = await encryptFile(
    {files, subtle: crypto.subtle},
    {sourceUri: files.addFile(body), targetUri},
  );
  return {
    url: await user.upload(
      files.buffersByUri.get(targetUri),
      ENCRYPTED_CONTENT_TYPE,
    ),
    file: {key, name, contentType, sizeBytes: body.length},
  };
};

/**
 * Publishes the identity of an account from its test recovery code, and returns
 * the account with methods that send and read as its phone would.
 */
export const createChatClient = async (context, user) => {
  const {db, clock} = context;
  const keyring = createUserKeyring(context, user);
  const identity = await keyring.loadIdentity();
  await user.call('publishIdentity', {
    identityKey: identity.identityKey,
    previousIdentityKey: null,
  });

  /** Each of files is `{body, name, contentType}`. Returns `{id, fields}`. */
  const createMessage = async (chatId, {files = [], ...fields}) => {
    const id = randomBytes(12).toString('hex');
    const chat = await readDocument(db.doc(`chats/${chatId}`));
    const chatKey = await keyring.ensureChatKey(chat);
    const uploads = await Promise.all(
      files.map(file => uploadEncryptedFile(user, file)),
    );
    const content = {...fields, files: uploads.map(({file}) => file)};
    return {
      id,
      fields: {
        ...(await encryptMessage(
          crypto.subtle,
          {id, senderId: user.userId, content},
          chatKey,
          identity,
        )),
        mediaUrls: uploads.map(({url}) => url),
        sentAt: new Date(clock.now()),
      },
    };
  };

  const sendMessage = async (chatId, content) => {
    const {id: messageId, fields} = await createMessage(chatId, content);
    await db.doc(getMessagePath(chatId, messageId)).create(fields);
    await processMessage(context, {chatId, messageId});
    return messageId;
  };

  return {
    ...user,
    keyring,
    createMessage,
    sendMessage,
    sendText: (chatId, text, replyToId) =>
      sendMessage(chatId, {kind: 'text', text, replyToId}),
    openChat: async ({userId}) =>
      (await user.call('openDirectChat', {userId})).chatId,
    createGroup: async (title, members) => {
      const chatId = randomBytes(12).toString('hex');
      const memberIds = members.map(({userId}) => userId);
      await user.call('createGroup', {chatId, title, memberIds});
      return chatId;
    },
    /** Decrypts from the raw documents, whatever the rules allow. */
    readContent: async (chatId, messageId) => {
      const message = await readDocument(
        db.doc(getMessagePath(chatId, messageId)),
      );
      const chatKey = await keyring.loadChatKey(chatId, message.keyVersion);
      return decryptMessage(crypto.subtle, message, chatKey);
    },
  };
};
