import {chacha20poly1305} from '@noble/ciphers/chacha.js';
import {CipherSuite, KDF_HKDF_SHA256, KEM_DHKEM_X25519_HKDF_SHA256} from 'hpke';

// Web Crypto has no standard ChaCha20-Poly1305. The values are from RFC 9180.
const createChaCha20Poly1305 = () => ({
  id: 3,
  type: 'AEAD',
  name: 'ChaCha20Poly1305',
  Nk: 32,
  Nn: 12,
  Nt: 16,
  Seal: async (key, nonce, associatedData, plaintext) =>
    chacha20poly1305(key, nonce, associatedData).encrypt(plaintext),
  Open: async (key, nonce, associatedData, ciphertext) =>
    chacha20poly1305(key, nonce, associatedData).decrypt(ciphertext),
});

/** X25519 and HKDF run in the native Web Crypto that the entry point installs. */
export const hpkeSuite = new CipherSuite(
  KEM_DHKEM_X25519_HKDF_SHA256,
  KDF_HKDF_SHA256,
  createChaCha20Poly1305,
);
