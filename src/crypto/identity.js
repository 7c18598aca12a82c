import {hkdf} from '@noble/hashes/hkdf.js';
import {sha256} from '@noble/hashes/sha2.js';
import {
  createCiphertextError,
  decodeVersioned,
  encodeContext,
  encodeVersioned,
} from './encoding.js';
import {hpkeSuite} from './hpkeSuite.js';
import {decodeRecoveryCode} from './recoveryCode.js';
import {
  importSigningKey,
  importVerificationKey,
  verifySignature,
} from './signatures.js';

export const KEY_BYTES = 32;

const verificationKeysByIdentityKey = new Map();

/**
 * Returns the private keys of recoveryCode, and identityKey, the string that
 * holds both public keys.
 */
export const deriveIdentity = async (subtle, recoveryCode) => {
  const deriveSeed = purpose =>
    hkdf(
      sha256,
      decodeRecoveryCode(recoveryCode),
      undefined,
      encodeContext(purpose),
      KEY_BYTES,
    );
  const {signingKey, publicKeyBytes} = await importSigningKey(
    subtle,
    deriveSeed('signing-key'),
  );
  const encryptionKeyPair = await hpkeSuite.DeriveKeyPair(
    deriveSeed('encryption-key'),
  );
  const identityKey = encodeVersioned(
    await hpkeSuite.SerializePublicKey(encryptionKeyPair.publicKey),
    publicKeyBytes,
  );
  return {recoveryCode, identityKey, signingKey, encryptionKeyPair};
};

export const importEncryptionKey = identityKey =>
  hpkeSuite.DeserializePublicKey(
    decodeVersioned(identityKey).slice(0, KEY_BYTES),
  );

/** Rejects unless the holder of identityKey made signature over bytes. */
export const assertSignature = async (subtle, {identityKey, ...signed}) => {
  if (!verificationKeysByIdentityKey.has(identityKey)) {
    const publicKeyBytes = decodeVersioned(identityKey).slice(KEY_BYTES);
    verificationKeysByIdentityKey.set(
      identityKey,
      await importVerificationKey(subtle, publicKeyBytes),
    );
  }
  const key = verificationKeysByIdentityKey.get(identityKey);
  if (!(await verifySignature(subtle, key, signed))) {
    throw createCiphertextError('signature does not match identityKey');
  }
};
