import {randomBytes} from '@noble/hashes/utils.js';
import {base32crockford} from '@scure/base';
import {DomainError} from '../../functions/shared/errors.js';

export const RECOVERY_CODE_BYTES = 20;

export const encodeRecoveryCode = base32crockford.encode;

export const decodeRecoveryCode = base32crockford.decode;

export const createRecoveryCode = () =>
  encodeRecoveryCode(randomBytes(RECOVERY_CODE_BYTES));

export const splitRecoveryCode = recoveryCode => recoveryCode.match(/.{4}/g);

export const isRecoveryCode = text => /^[0-9a-tv-z]{32}$/i.test(text);

/** Ignores letter case and separators, and reads O as 0, and I and L as 1. */
export const parseRecoveryCode = text => {
  const characters = text.normalize('NFKC').replace(/[^\p{L}\p{N}]/gu, '');
  if (!isRecoveryCode(characters)) {
    throw new DomainError(
      'recovery-code-malformed',
      'text does not have 32 Crockford base32 characters',
    );
  }
  return encodeRecoveryCode(decodeRecoveryCode(characters));
};

export const getRecoveryCodeSecretName = userId => `recovery-code.${userId}`;
