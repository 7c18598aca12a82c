import {deriveIdentity} from '../../../src/crypto/identity.js';
import {createRecoveryCode} from '../../../src/crypto/recoveryCode.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {createAcceptedChat, createCrewGroup} from '../../support/chats.js';

const backend = createIsolatedBackend();

const createIdentityChange = async user => ({
  identityKey: (await deriveIdentity(crypto.subtle, createRecoveryCode()))
    .identityKey,
  previousIdentityKey: (await user.keyring.loadIdentity()).identityKey,
});

test('gives one key to members who publish at once', async () => {
  const {alex, maya, chatId} = await createAcceptedChat(backend);
  const chat = await backend.readDocument(`chats/${chatId}`);

  const [firstKey, secondKey] = await Promise.all(
    [alex, maya].map(({keyring}) => keyring.ensureChatKey(chat)),
  );

  expect(firstKey.secret).toBe(secondKey.secret);
});

test.each([
  ['a stale version', 1, 'stale-key-version'],
  ['a future version', 3, 'stale-key-version'],
  ['a former member', 2, 'invalid-input'],
])('refuses a key for %s', async (_, keyVersion, code) => {
  const {alex, theo, chatId} = await createCrewGroup(backend);
  await alex.sendText(chatId, 'Hello');
  const record = await backend.readDocument(`chats/${chatId}/keys/1`);
  await theo.call('leaveGroup', {chatId});

  await expect(
    alex.call('publishChatKey', {...record, chatId, keyVersion}),
  ).rejects.toMatchObject({code});
});

test('rotates the key and announces a new identity once', async () => {
  const {alex, chatId} = await createAcceptedChat(backend);
  const change = await createIdentityChange(alex);

  await alex.call('publishIdentity', change);
  await alex.call('publishIdentity', change);

  expect(await backend.readDocument(`chats/${chatId}`)).toMatchObject({
    keyVersion: 2,
    identityKeys: {[alex.userId]: change.identityKey},
  });
  expect(
    await backend.readCollection(`chats/${chatId}/messages`),
  ).toMatchObject([{event: {name: 'identityChanged'}}]);
});

test('refuses a second first identity', async () => {
  const {alex} = await createAcceptedChat(backend);
  const change = {
    ...(await createIdentityChange(alex)),
    previousIdentityKey: null,
  };

  await expect(alex.call('publishIdentity', change)).rejects.toMatchObject({
    code: 'identity-conflict',
  });
});

test('supersedes an unusable key once', async () => {
  const {alex, maya, chatId} = await createAcceptedChat(backend);

  await alex.call('rotateChatKey', {chatId, keyVersion: 1});
  await maya.call('rotateChatKey', {chatId, keyVersion: 1});

  expect(await backend.readDocument(`chats/${chatId}`)).toMatchObject({
    keyVersion: 2,
  });
});

test('refuses a rotation by a user outside the chat', async () => {
  const {chatId} = await createAcceptedChat(backend);
  const outsider = await backend.createUser();

  await expect(
    outsider.call('rotateChatKey', {chatId, keyVersion: 1}),
  ).rejects.toMatchObject({code: 'not-allowed'});
});
