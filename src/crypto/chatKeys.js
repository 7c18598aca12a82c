import {sha256} from '@noble/hashes/sha2.js';
import {randomBytes} from '@noble/hashes/utils.js';
import {base64} from '@scure/base';
import {DomainError} from '../../functions/shared/errors.js';
import {
  convertCipherError,
  decodeVersioned,
  encodeContext,
  encodeVersioned,
} from './encoding.js';
import {hpkeSuite} from './hpkeSuite.js';
import {assertSignature, importEncryptionKey, KEY_BYTES} from './identity.js';
import {signBytes} from './signatures.js';

const WRAPPED_KEY_BYTES = 80;

const getWrappingOptions = ({chatId, keyVersion}, memberId) => ({
  info: encodeContext('wrapped-key', chatId, keyVersion, memberId),
});

/** The hash of secret proves that every member received the same key. */
const getSignedBytes = (
  {chatId, keyVersion, creatorId, identityKeys},
  secret,
) =>
  encodeContext(
    'chat-key',
    chatId,
    keyVersion,
    creatorId,
    Object.keys(identityKeys)
      .sort()
      .map(memberId => [memberId, identityKeys[memberId]]),
    base64.encode(sha256(secret)),
  );

/** An invalid identityKey gets zero bytes, so that it excludes only its owner. */
const wrapSecret = async (secret, identityKey, options) => {
  try {
    const {encapsulatedSecret, ciphertext} = await hpkeSuite.Seal(
      await importEncryptionKey(identityKey),
      secret,
      options,
    );
    return encodeVersioned(encapsulatedSecret, ciphertext);
  } catch {
    return encodeVersioned(new Uint8Array(WRAPPED_KEY_BYTES));
  }
};

/**
 * Returns `{wrappedKeys, signature}` for a new random key. header is
 * `{chatId, keyVersion, creatorId, identityKeys}`, and identity is the creator's.
 */
export const createChatKey = async (subtle, header, identity) => {
  const secret = randomBytes(KEY_BYTES);
  const wrappedKeys = {};
  for (const [memberId, identityKey] of Object.entries(header.identityKeys)) {
    wrappedKeys[memberId] = await wrapSecret(
      secret,
      identityKey,
      getWrappingOptions(header, memberId),
    );
  }
  const signature = await signBytes(
    subtle,
    identity.signingKey,
    getSignedBytes(header, secret),
  );
  return {wrappedKeys, signature};
};

/**
 * Returns the chat key, `{chatId, keyVersion, identityKeys, secret}`. record is
 * a header together with the result of createChatKey.
 */
export const unwrapChatKey = async (subtle, record, userId, identity) => {
  const {chatId, keyVersion, creatorId, identityKeys} = record;
  if (identityKeys[userId] !== identity.identityKey) {
    throw new DomainError(
      'key-unavailable',
      `keyVersion ${keyVersion} is not wrapped for this identity of userId "${userId}"`,
    );
  }
  try {
    const wrappedKey = decodeVersioned(record.wrappedKeys[userId]);
    const secret = await hpkeSuite.Open(
      identity.encryptionKeyPair,
      wrappedKey.slice(0, KEY_BYTES),
      wrappedKey.slice(KEY_BYTES),
      getWrappingOptions(record, userId),
    );
    await assertSignature(subtle, {
      identityKey: identityKeys[creatorId],
      bytes: getSignedBytes(record, secret),
      signature: record.signature,
    });
    return {chatId, keyVersion, identityKeys, secret: base64.encode(secret)};
  } catch (error) {
    throw convertCipherError(error);
  }
};
