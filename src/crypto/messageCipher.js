import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {bytesToUtf8, managedNonce, utf8ToBytes} from '@noble/ciphers/utils.js';
import {base64} from '@scure/base';
import {
  convertCipherError,
  decodeVersioned,
  encodeContext,
  encodeVersioned,
} from './encoding.js';
import {assertSignature} from './identity.js';
import {parseMessageContent} from './messageContent.js';
import {signBytes} from './signatures.js';

const getAddress = ({chatId, keyVersion}, {senderId, id}) => [
  chatId,
  keyVersion,
  senderId,
  id,
];

const createCipher = ({secret}, address) =>
  managedNonce(xchacha20poly1305)(
    base64.decode(secret),
    encodeContext('message', ...address),
  );

const getSignedBytes = (address, ciphertext) =>
  encodeContext('message-signature', ...address, ciphertext);

/** Returns the encrypted fields of message, `{id, senderId, content}`. */
export const encryptMessage = async (subtle, message, chatKey, identity) => {
  const address = getAddress(chatKey, message);
  const plaintext = utf8ToBytes(JSON.stringify(message.content));
  const ciphertext = encodeVersioned(
    createCipher(chatKey, address).encrypt(plaintext),
  );
  return {
    type: 'encrypted',
    senderId: message.senderId,
    keyVersion: chatKey.keyVersion,
    ciphertext,
    signature: await signBytes(
      subtle,
      identity.signingKey,
      getSignedBytes(address, ciphertext),
    ),
  };
};

/** Returns the content, or rejects with `ciphertext-invalid` or `format-unsupported`. */
export const decryptMessage = async (subtle, message, chatKey) => {
  const address = getAddress(chatKey, message);
  try {
    const bytes = decodeVersioned(message.ciphertext);
    await assertSignature(subtle, {
      identityKey: chatKey.identityKeys[message.senderId],
      bytes: getSignedBytes(address, message.ciphertext),
      signature: message.signature,
    });
    const plaintext = createCipher(chatKey, address).decrypt(bytes);
    return parseMessageContent(JSON.parse(bytesToUtf8(plaintext)));
  } catch (error) {
    throw convertCipherError(error);
  }
};
