import * as v from 'valibot';
import {createDeviceCodec, removeDeviceKey} from '../crypto/deviceKey';
import {getRecoveryCodeSecretName} from '../crypto/recoveryCode';
import {applyTimeout, ignoreError} from '../utils/promises';
import {createCache} from './cache';
import {createJsonStorage} from './jsonStorage';
import {removePhoneNumbers} from './phoneNumbers';

const ACCOUNT_KEY = 'account';
export const KEYCHAIN_TIMEOUT_MS = 10000;

const accountSchema = v.fallback(
  v.object({userId: v.string(), isSignedIn: v.boolean()}),
  {userId: null, isSignedIn: false},
);

const createDeviceStorage = ({keyValueStorage}) =>
  createJsonStorage(keyValueStorage, 'device');

/** After a keychainError the codec throws, so no stored value is overwritten. */
const loadDeviceCodec = async (keychain, ownerId) => {
  try {
    const codecPromise = createDeviceCodec(keychain, ownerId);
    return {codec: await applyTimeout(codecPromise, KEYCHAIN_TIMEOUT_MS)};
  } catch (keychainError) {
    const throwError = () => {
      throw keychainError;
    };
    return {codec: {encode: throwError, decode: throwError}, keychainError};
  }
};

export const createStorages = async (services, ownerId) => {
  const {keyValueStorage, keychain} = services;
  const storage = createJsonStorage(keyValueStorage, `${ownerId}/plain`);
  const [cache, {codec, keychainError}] = await Promise.all([
    createCache(storage),
    loadDeviceCodec(keychain, ownerId),
  ]);
  return {
    storage,
    cache,
    keychainError,
    encryptedStorage: createJsonStorage(
      keyValueStorage,
      `${ownerId}/encrypted`,
      codec,
    ),
    deviceStorage: createDeviceStorage(services),
  };
};

/** Removes the values in storages, the local secrets and the files of userId. */
export const removeAccountData = async (services, userId, storages) => {
  await Promise.all([
    storages.storage.destroyStorage(),
    storages.encryptedStorage.destroyStorage(),
    removeDeviceKey(services.keychain, userId),
    // The copy in iCloud Keychain stays: it is the backup of every phone.
    services.keychain.removeSecret(getRecoveryCodeSecretName(userId)),
    removePhoneNumbers({services, userId}),
    services.files.removeAllFiles(),
  ]);
  await storages.deviceStorage.removeValue(ACCOUNT_KEY);
};

/** Returns `{userId, isSignedIn}` of the account whose data is on the phone. */
export const readStoredAccount = async services =>
  v.parse(
    accountSchema,
    await createDeviceStorage(services).readValue(ACCOUNT_KEY),
  );

/**
 * Records that userId, or nobody if it is null, is signed in. The data of a
 * revoked account stays for its next sign-in, until another account signs in.
 */
export const updateStoredAccount = async (services, userId) => {
  const previous = await readStoredAccount(services);
  if (userId && previous.userId && userId !== previous.userId) {
    const storages = await createStorages(services, previous.userId);
    await removeAccountData(services, previous.userId, storages);
  }
  const isRevoked = !userId && previous.isSignedIn;
  if (userId || isRevoked) {
    // Full storage must not prevent the session, which SOS needs.
    await createDeviceStorage(services)
      .writeValue(ACCOUNT_KEY, {
        userId: userId ?? previous.userId,
        isSignedIn: !isRevoked,
      })
      .catch(ignoreError);
  }
  return {isRevoked};
};
