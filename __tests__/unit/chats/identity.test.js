import {waitFor} from '@testing-library/react-native';
import {getTestRecoveryCode} from '../../../dev/fakes/recoveryCodes';
import {deriveIdentity} from '../../../src/crypto/identity';
import {getRecoveryCodeSecretName} from '../../../src/crypto/recoveryCode';
import {signOut} from '../../../src/store/auth/authThunks';
import {
  selectIdentityKey,
  selectIsCodeUnsaved,
  selectIsLocked,
} from '../../../src/store/chats/identitySlice';
import {restoreIdentity} from '../../../src/store/chats/identityThunks';
import {foregroundChanged} from '../../../src/store/common/shellSlice';
import {
  createChatFixture,
  deriveTestIdentity,
} from '../../support/chatFixtures';
import {createTestSession, emitValue} from '../../support/testSession';

const SECRET_NAME = getRecoveryCodeSecretName('alex');

/** Returns a keychain that holds the recovery code in codes.local and .synced. */
const createSyncingKeychain = codes => {
  const getField = (name, options) =>
    name === SECRET_NAME ? (options?.isSynced ? 'synced' : 'local') : name;
  return {
    getSecret: async (name, options) => codes[getField(name, options)] ?? null,
    setSecret: async (name, value, options) => {
      codes[getField(name, options)] = value;
    },
  };
};

const startSession = async ({publishedIdentity, keychain, chats}) => {
  const publishedKeys = [];
  const subscribeToIdentity = jest.fn(emitValue(publishedIdentity));
  const session = await createTestSession({
    services: {keychain},
    repositories: {
      chats,
      auth: {signOut: async () => {}},
      chatKeys: {subscribeToIdentity},
      callOperation: async (name, input) =>
        name === 'publishIdentity' && publishedKeys.push(input.identityKey),
    },
  });
  return {...session, publishedKeys, subscribeToIdentity};
};

const startNewUser = async keychain => {
  const session = await startSession({publishedIdentity: null, keychain});
  await waitFor(() => expect(session.publishedKeys).toHaveLength(1));
  return session;
};

const startLockedPhone = async keychain => {
  const {identityKey} = await deriveTestIdentity('alex');
  const session = await startSession({
    publishedIdentity: {identityKey},
    keychain,
  });
  await waitFor(() =>
    expect(selectIsLocked(session.store.getState())).toBe(true),
  );
  return session;
};

test('publishes the identity of the code that it stores for a new user', async () => {
  const {services, publishedKeys} = await startNewUser();

  const identity = await deriveIdentity(
    crypto.subtle,
    await services.keychain.getSecret(SECRET_NAME),
  );

  expect(publishedKeys).toEqual([identity.identityKey]);
});

test('reports the code of a new user as unsaved', async () => {
  const {store} = await startNewUser();

  expect(selectIsCodeUnsaved(store.getState())).toBe(true);
});

test('removes the recovery code at sign-out', async () => {
  const {store, services} = await startNewUser();

  await store.dispatch(signOut());

  expect(await services.keychain.getSecret(SECRET_NAME)).toBeNull();
});

test('does not replace a published identity by itself', async () => {
  const {publishedKeys} = await startLockedPhone();

  expect(publishedKeys).toEqual([]);
});

test('unlocks with the recovery code when the keychain holds malformed values', async () => {
  const codes = {local: 'malformed', 'device-key.alex': 'malformed'};
  const {store} = await startLockedPhone(createSyncingKeychain(codes));

  await store.dispatch(restoreIdentity(getTestRecoveryCode('alex')));

  expect(selectIsLocked(store.getState())).toBe(false);
});

test('unlocks with the recovery code', async () => {
  const {store} = await startLockedPhone();

  await store.dispatch(restoreIdentity(getTestRecoveryCode('alex')));

  expect(selectIsLocked(store.getState())).toBe(false);
});

test('refuses the recovery code of another account', async () => {
  const {store} = await startLockedPhone();

  await expect(
    store.dispatch(restoreIdentity(getTestRecoveryCode('maya'))),
  ).rejects.toMatchObject({
    code: 'recovery-code-mismatch',
  });
});

test('takes the identity from iCloud Keychain', async () => {
  const {identityKey} = await deriveTestIdentity('alex');

  const {store} = await startSession({
    publishedIdentity: {identityKey},
    keychain: createSyncingKeychain({synced: getTestRecoveryCode('alex')}),
  });

  await waitFor(() =>
    expect(selectIdentityKey(store.getState())).toBe(identityKey),
  );
});

test('unlocks when iCloud Keychain delivers the code after the start', async () => {
  const codes = {};
  const {store} = await startLockedPhone(createSyncingKeychain(codes));
  store.dispatch(foregroundChanged(false));
  codes.synced = getTestRecoveryCode('alex');

  store.dispatch(foregroundChanged(true));

  await waitFor(() => expect(selectIsLocked(store.getState())).toBe(false));
});

test('does not back up a code that the server has not confirmed', async () => {
  const codes = {};

  await startNewUser(createSyncingKeychain(codes));

  expect(codes.synced).toBeUndefined();
});

test('backs up a code that the server has confirmed', async () => {
  const codes = {};
  const {publishedKeys, subscribeToIdentity} = await startNewUser(
    createSyncingKeychain(codes),
  );

  subscribeToIdentity.mock.lastCall[0].onValue({identityKey: publishedKeys[0]});

  await waitFor(() => expect(codes.synced).toBe(codes.local));
});

test('publishes again when a chat lacks the current identity', async () => {
  const {chat, identities} = await createChatFixture();
  const {identityKey} = identities.alex;

  const {publishedKeys} = await startSession({
    publishedIdentity: {identityKey},
    keychain: createSyncingKeychain({local: getTestRecoveryCode('alex')}),
    chats: {subscribeToChats: emitValue([{...chat, identityKeys: {}}])},
  });

  await waitFor(() => expect(publishedKeys).toEqual([identityKey]));
});
