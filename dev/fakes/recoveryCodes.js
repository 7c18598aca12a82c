import {sha256} from '@noble/hashes/sha2.js';
import {utf8ToBytes} from '@noble/hashes/utils.js';
import {
  encodeRecoveryCode,
  getRecoveryCodeSecretName,
  RECOVERY_CODE_BYTES,
} from '../../src/crypto/recoveryCode.js';
import {DEMO_USERS} from '../seed/demoUsers.js';

const DEMO_LOGINS = Object.values(DEMO_USERS).map(({handle}) => handle);

/** Returns the recovery code with which the seeder and the tests set up login. */
export const getTestRecoveryCode = login =>
  encodeRecoveryCode(sha256(utf8ToBytes(login)).slice(0, RECOVERY_CODE_BYTES));

/**
 * Returns keychain with the recovery codes of the demo users and of extraLogins,
 * as if iCloud Keychain had synchronized them.
 */
export const addSyncedRecoveryCodes = (keychain, extraLogins = []) => ({
  ...keychain,
  getSecret: async (name, options) => {
    const login = [...DEMO_LOGINS, ...extraLogins].find(
      candidate => name === getRecoveryCodeSecretName(`uid-${candidate}`),
    );
    return login && options?.isSynced
      ? getTestRecoveryCode(login)
      : keychain.getSecret(name, options);
  },
});
