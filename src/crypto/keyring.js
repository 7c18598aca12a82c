import {createChatKey, unwrapChatKey} from './chatKeys.js';
import {createCiphertextError} from './encoding.js';
import {deriveIdentity} from './identity.js';
import {getRecoveryCodeSecretName, isRecoveryCode} from './recoveryCode.js';

const SYNCED = {isSynced: true};

const getKeyPath = (chatId, keyVersion) => `chats/${chatId}/keys/${keyVersion}`;

/**
 * Holds the identity of userId and the chat keys that it has unwrapped.
 * repository has fetchKeyRecord and publishKeyRecord.
 */
export const createKeyring = ({
  userId,
  subtle,
  keychain,
  cache,
  repository,
}) => {
  const secretName = getRecoveryCodeSecretName(userId);
  const chatKeysByPath = new Map();
  let identityPromise = null;

  const readIdentity = async options => {
    const recoveryCode = await keychain.getSecret(secretName, options);
    return isRecoveryCode(recoveryCode)
      ? deriveIdentity(subtle, recoveryCode)
      : null;
  };

  const readStoredIdentity = async () =>
    (await readIdentity()) ?? readIdentity(SYNCED);

  /** Returns the identity that this phone holds, or null. */
  const loadIdentity = () => {
    identityPromise ??= readStoredIdentity().catch(error => {
      identityPromise = null;
      throw error;
    });
    return identityPromise;
  };

  /** Reads the record from the cache or the server, or else from createRecord. */
  const resolveChatKey = async (chatId, keyVersion, createRecord) => {
    const path = getKeyPath(chatId, keyVersion);
    if (!chatKeysByPath.has(path)) {
      const record =
        (await cache.readEntry(path)) ??
        (await repository.fetchKeyRecord(chatId, keyVersion)) ??
        (await createRecord());

      const chatKey = await unwrapChatKey(
        subtle,
        {...record, chatId, keyVersion},
        userId,
        await loadIdentity(),
      ).catch(error => {
        // A corrupt copy must not hide the server's record.
        cache.removeEntry(path);
        throw error;
      });
      cache.writeEntry(path, record);
      chatKeysByPath.set(path, chatKey);
    }
    return chatKeysByPath.get(path);
  };

  const publishChatKey = async ({id: chatId, keyVersion, identityKeys}) => {
    const header = {chatId, keyVersion, creatorId: userId, identityKeys};
    const fields = await createChatKey(subtle, header, await loadIdentity());
    return repository.publishKeyRecord({chatId, keyVersion, ...fields});
  };

  return {
    loadIdentity,

    saveIdentity: async identity => {
      await keychain.setSecret(secretName, identity.recoveryCode);
      identityPromise = Promise.resolve(identity);
    },

    readSyncedIdentity: () => readIdentity(SYNCED),

    /** Replaces the copy in iCloud Keychain, on every phone of the user. */
    backUpIdentity: async () => {
      const {recoveryCode} = await loadIdentity();
      if (recoveryCode !== (await keychain.getSecret(secretName, SYNCED))) {
        await keychain.setSecret(secretName, recoveryCode, SYNCED);
      }
    },

    getLoadedChatKey: (chatId, keyVersion) =>
      chatKeysByPath.get(getKeyPath(chatId, keyVersion)),

    loadChatKey: (chatId, keyVersion) =>
      resolveChatKey(chatId, keyVersion, () => {
        throw createCiphertextError(`keyVersion ${keyVersion} has no record`);
      }),

    /** Returns the key to send with, and publishes it if no member has. */
    ensureChatKey: async chat => {
      const chatKey = await resolveChatKey(chat.id, chat.keyVersion, () =>
        publishChatKey(chat),
      );
      // Safety codes show chat.identityKeys, so no other identity may hold the key.
      const hasUnknownHolder = Object.entries(chatKey.identityKeys).some(
        ([memberId, identityKey]) =>
          chat.identityKeys[memberId] !== identityKey,
      );
      if (hasUnknownHolder) {
        throw createCiphertextError(
          `keyVersion ${chat.keyVersion} names an identity outside the chat`,
        );
      }
      return chatKey;
    },
  };
};
