import {bytesToHex, randomBytes} from '@noble/hashes/utils.js';

/** Returns a random 96-bit id in hexadecimal. */
export const createId = () => bytesToHex(randomBytes(12));
