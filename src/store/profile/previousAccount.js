import {removeDeviceKey} from '../../crypto/deviceKey';
import {getRecoveryCodeSecretName} from '../../crypto/recoveryCode';
import {createJsonStorage} from '../../storage/jsonStorage';
import {errorReported} from '../common/shellSlice';
import {removePhoneNumbers} from '../sos/phoneNumbers';

const OWNER_ID_KEY = 'storedAccountId';

const replaceStoredAccount = async (store, extra) => {
  const {deviceStorage, services, userId} = extra;
  const ownerId = await deviceStorage.readValue(OWNER_ID_KEY);
  // This precedes the removal, whose repetition would delete the new files.
  await deviceStorage.writeValue(OWNER_ID_KEY, userId);
  if (ownerId && ownerId !== userId) {
    await Promise.all([
      createJsonStorage(services.keyValueStorage, ownerId).destroyStorage(),
      removeDeviceKey(services.keychain, ownerId),
      services.keychain.removeSecret(getRecoveryCodeSecretName(ownerId)),
      removePhoneNumbers(store, {services, userId: ownerId}),
      services.files.removeAllFiles(),
    ]);
  }
};

/**
 * Firebase ends the session of a deleted, suspended or revoked account without
 * a sign-out. Its data stays, in case it returns, until another account starts.
 */
export const removePreviousAccount = (store, extra) => {
  replaceStoredAccount(store, extra).catch(error =>
    store.dispatch(errorReported(error)),
  );
  return () => {};
};

export const removeStoredAccountId = async (store, {deviceStorage, userId}) => {
  // An account without a profile has not replaced the previous one.
  if ((await deviceStorage.readValue(OWNER_ID_KEY)) === userId) {
    await deviceStorage.removeValue(OWNER_ID_KEY);
  }
};
