import {waitFor} from '@testing-library/react-native';
import {getRecoveryCodeSecretName} from '../../../src/crypto/recoveryCode';
import {createTestSession, TEST_USER} from '../../support/testSession';

const SECRET_NAME = getRecoveryCodeSecretName(TEST_USER.id);

const getStoredKeys = async ({keyValueStorage}) =>
  (await keyValueStorage.getAllKeys()).filter(key =>
    key.startsWith(`earshot/v1/${TEST_USER.id}/`),
  );

/** Returns a session of TEST_USER, and deleteProfile(), once it has stored data. */
const startSession = async () => {
  const signOut = jest.fn();
  let profileObserver;
  const subscribeToUser = (_, observer) => {
    profileObserver = observer;
    observer.onValue(TEST_USER);
    return () => {};
  };
  const session = await createTestSession({
    repositories: {users: {subscribeToUser}, auth: {signOut}},
  });
  await session.services.keychain.setSecret(SECRET_NAME, 'code');
  await waitFor(async () =>
    expect(await getStoredKeys(session.services)).not.toEqual([]),
  );
  const deleteProfile = () => {
    profileObserver.onValue(null);
    return waitFor(() => expect(signOut).toHaveBeenCalled());
  };
  return {...session, deleteProfile};
};

test('removes the stored data when another phone deletes the account', async () => {
  const {services, deleteProfile} = await startSession();

  await deleteProfile();

  expect(await getStoredKeys(services)).toEqual([]);
});

test('removes the synced recovery code of a deleted account', async () => {
  const {services, deleteProfile} = await startSession();
  const removeSecret = jest.spyOn(services.keychain, 'removeSecret');

  await deleteProfile();

  expect(removeSecret).toHaveBeenCalledWith(SECRET_NAME, {isSynced: true});
});
