import {randomBytes} from '@noble/hashes/utils.js';
import {
  AUTHENTICATION_TAG_BYTES,
  ENCRYPTED_CHUNK_BYTES,
} from '../../functions/shared/media.js';
import {
  convertCipherError,
  decodeVersioned,
  encodeVersioned,
} from './encoding.js';
import {KEY_BYTES} from './identity.js';

const NONCE_BYTES = 12;

/** The nonce authenticates the order of the chunks and the end of the file. */
const getChunkParameters = (chunkIndex, isFinal) => {
  const iv = new Uint8Array(NONCE_BYTES);
  new DataView(iv.buffer).setUint32(NONCE_BYTES - 5, chunkIndex);
  iv[NONCE_BYTES - 1] = isFinal ? 1 : 0;
  return {name: 'AES-GCM', iv, tagLength: AUTHENTICATION_TAG_BYTES * 8};
};

const importFileKey = (subtle, key, usage) =>
  subtle.importKey('raw', decodeVersioned(key), {name: 'AES-GCM'}, false, [
    usage,
  ]);

/** Holds one chunk in memory at a time. Returns the size of the target. */
const transformFile = async (files, options) => {
  const {sourceUri, targetUri, chunkBytes, transformChunk, signal} = options;
  const sourceBytes = await files.getSize(sourceUri);
  const chunkCount = Math.max(1, Math.ceil(sourceBytes / chunkBytes));
  let targetOffset = 0;
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
    if (signal?.aborted) {
      throw new Error('signal is aborted');
    }
    const offset = chunkIndex * chunkBytes;
    const length = Math.min(chunkBytes, sourceBytes - offset);
    const output = await transformChunk(
      getChunkParameters(chunkIndex, chunkIndex === chunkCount - 1),
      await files.readChunk(sourceUri, offset, length),
    );
    await files.writeChunk(targetUri, targetOffset, new Uint8Array(output));
    targetOffset += output.byteLength;
  }
  return targetOffset;
};

/** Encrypts `{sourceUri, targetUri, signal}`, and returns `{key, sizeBytes}`. */
export const encryptFile = async ({subtle, files}, options) => {
  // The nonces are counters, so every call needs a new key.
  const key = encodeVersioned(randomBytes(KEY_BYTES));
  const cryptoKey = await importFileKey(subtle, key, 'encrypt');
  const sizeBytes = await transformFile(files, {
    ...options,
    chunkBytes: ENCRYPTED_CHUNK_BYTES,
    transformChunk: (parameters, chunk) =>
      subtle.encrypt(parameters, cryptoKey, chunk),
  });
  return {key, sizeBytes};
};

/** Rejects with `ciphertext-invalid` for an altered or truncated file. */
export const decryptFile = async ({subtle, files}, {key, ...options}) => {
  const cryptoKey = await importFileKey(subtle, key, 'decrypt');
  await transformFile(files, {
    ...options,
    chunkBytes: ENCRYPTED_CHUNK_BYTES + AUTHENTICATION_TAG_BYTES,
    transformChunk: (parameters, chunk) =>
      subtle.decrypt(parameters, cryptoKey, chunk).catch(error => {
        throw convertCipherError(error);
      }),
  });
};
