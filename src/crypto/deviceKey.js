import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {
  bytesToUtf8,
  managedNonce,
  randomBytes,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';
import {base64} from '@scure/base';

const ENCODED_KEY_PATTERN = /^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/;

const getSecretName = userId => `device-key.${userId}`;

/**
 * Returns a storage codec that encrypts under a key held in the keychain. It
 * replaces a value that is not 32 bytes in base64, which can decrypt nothing.
 */
export const createDeviceCodec = async (keychain, userId) => {
  let encodedKey = await keychain.getSecret(getSecretName(userId));
  if (!ENCODED_KEY_PATTERN.test(encodedKey)) {
    encodedKey = base64.encode(randomBytes(32));
    await keychain.setSecret(getSecretName(userId), encodedKey);
  }
  const cipher = managedNonce(xchacha20poly1305)(base64.decode(encodedKey));
  return {
    encode: text => base64.encode(cipher.encrypt(utf8ToBytes(text))),
    decode: text => bytesToUtf8(cipher.decrypt(base64.decode(text))),
  };
};

export const removeDeviceKey = (keychain, userId) =>
  keychain.removeSecret(getSecretName(userId));
