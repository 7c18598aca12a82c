import {concatBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import {base64} from '@scure/base';
import {DomainError} from '../../functions/shared/errors.js';

// Stored values of this version must open in every later release.
const FORMAT_VERSION = 1;

/** Returns base64 of the format version followed by byteArrays. */
export const encodeVersioned = (...byteArrays) =>
  base64.encode(concatBytes(Uint8Array.of(FORMAT_VERSION), ...byteArrays));

export const decodeVersioned = text => {
  const bytes = base64.decode(text);
  if (bytes[0] !== FORMAT_VERSION) {
    throw new DomainError(
      'format-unsupported',
      `Format version ${bytes[0]} is not ${FORMAT_VERSION}`,
    );
  }
  return bytes.slice(1);
};

/** Returns unambiguous bytes that bind a key or a signature to one purpose. */
export const encodeContext = (purpose, ...values) =>
  utf8ToBytes(JSON.stringify(['earshot', FORMAT_VERSION, purpose, ...values]));

export const createCiphertextError = message =>
  new DomainError('ciphertext-invalid', message);

/** The libraries throw plain errors for a malformed value or a wrong tag. */
export const convertCipherError = error =>
  error instanceof DomainError ? error : createCiphertextError(error.message);
