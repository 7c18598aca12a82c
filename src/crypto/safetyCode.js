import {sha512} from '@noble/hashes/sha2.js';
import {splitIntoChunks} from '../../functions/shared/arrays.js';
import {encodeContext} from './encoding.js';

const GROUPS_PER_USER = 6;
const BYTES_PER_GROUP = 5;
const DIGITS_PER_GROUP = 5;

const getFingerprint = (userId, identityKey) => {
  const digest = sha512(encodeContext('safety-code', userId, identityKey));
  return splitIntoChunks(digest, BYTES_PER_GROUP)
    .slice(0, GROUPS_PER_USER)
    .map(bytes => bytes.reduce((value, byte) => value * 256 + byte, 0))
    .map(value =>
      String(value % 10 ** DIGITS_PER_GROUP).padStart(DIGITS_PER_GROUP, '0'),
    );
};

/** Returns the groups of digits that both of userIds see for identityKeys. */
export const getSafetyCode = (userIds, identityKeys) =>
  [...userIds].sort().flatMap(id => getFingerprint(id, identityKeys[id]));
