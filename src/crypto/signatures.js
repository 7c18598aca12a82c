// Ed25519 runs in subtle, which is native on a phone. In JavaScript on Hermes,
// one verification takes longer than two frames.
import {concatBytes, hexToBytes} from '@noble/hashes/utils.js';
import {base64, base64urlnopad} from '@scure/base';

const ALGORITHM = {name: 'Ed25519'};
// The DER bytes that precede the seed in a PKCS #8 key (RFC 8410).
const PKCS8_PREFIX = hexToBytes('302e020100300506032b657004220420');

/** Returns `{signingKey, publicKeyBytes}` for a seed of 32 bytes. */
export const importSigningKey = async (subtle, seed) => {
  const signingKey = await subtle.importKey(
    'pkcs8',
    concatBytes(PKCS8_PREFIX, seed),
    ALGORITHM,
    true,
    ['sign'],
  );
  const {x: publicKey} = await subtle.exportKey('jwk', signingKey);
  return {signingKey, publicKeyBytes: base64urlnopad.decode(publicKey)};
};

export const signBytes = async (subtle, signingKey, bytes) =>
  base64.encode(
    new Uint8Array(await subtle.sign(ALGORITHM, signingKey, bytes)),
  );

export const importVerificationKey = (subtle, publicKeyBytes) =>
  subtle.importKey('raw', publicKeyBytes, ALGORITHM, false, ['verify']);

/** Resolves with true if signature, in base64, matches key and bytes. */
export const verifySignature = (subtle, key, {bytes, signature}) =>
  subtle.verify(ALGORITHM, key, base64.decode(signature), bytes);
