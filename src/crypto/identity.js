import {ed25519} from '@noble/curves/ed25519.js';
import {hkdf} from '@noble/hashes/hkdf.js';
import {sha256} from '@noble/hashes/sha2.js';
import {base64} from '@scure/base';
import {
  createCiphertextError,
  decodeVersioned,
  encodeContext,
  encodeVersioned,
} from './encoding.js';
import {hpkeSuite} from './hpkeSuite.js';
import {decodeRecoveryCode} from './recoveryCode.js';

export const KEY_BYTES = 32;

/**
 * Returns the private keys of recoveryCode, and identityKey, the string that
 * holds both public keys.
 */
export const deriveIdentity = async recoveryCode => {
  const deriveSeed = purpose =>
    hkdf(
      sha256,
      decodeRecoveryCode(recoveryCode),
      undefined,
      encodeContext(purpose),
      KEY_BYTES,
    );
  const signingKey = deriveSeed('signing-key');
  const encryptionKeyPair = await hpkeSuite.DeriveKeyPair(
    deriveSeed('encryption-key'),
  );
  const identityKey = encodeVersioned(
    await hpkeSuite.SerializePublicKey(encryptionKeyPair.publicKey),
    ed25519.getPublicKey(signingKey),
  );
  return {recoveryCode, identityKey, signingKey, encryptionKeyPair};
};

export const importEncryptionKey = identityKey =>
  hpkeSuite.DeserializePublicKey(
    decodeVersioned(identityKey).slice(0, KEY_BYTES),
  );

export const signBytes = ({signingKey}, bytes) =>
  base64.encode(ed25519.sign(bytes, signingKey));

export const assertSignature = (identityKey, bytes, signature) => {
  const publicKey = decodeVersioned(identityKey).slice(KEY_BYTES);
  if (!ed25519.verify(base64.decode(signature), bytes, publicKey)) {
    throw createCiphertextError('signature does not match identityKey');
  }
};
