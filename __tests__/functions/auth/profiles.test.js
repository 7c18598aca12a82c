import {createClient} from '../../../dev/seed/accounts.js';
import {createIsolatedBackend, createUniqueId} from '../../support/backend.js';

const backend = createIsolatedBackend();

const claimHandle = (handle, userId = createUniqueId()) =>
  createClient(backend.context, userId).call('createProfile', {
    displayName: 'Sam',
    handle,
  });

const setAvatar = async user => {
  const avatarUrl = await user.upload(Buffer.from('photo'), 'image/jpeg');
  await user.call('updateProfile', {displayName: 'Sam', avatarUrl});
  return avatarUrl;
};

test('gives a handle to exactly one of simultaneous claims', async () => {
  const results = await Promise.allSettled(
    ['crew_lead', 'Crew_Lead', '@CREW_LEAD'].map(handle => claimHandle(handle)),
  );

  expect(results.map(({reason}) => reason?.code).sort()).toEqual([
    'handle-taken',
    'handle-taken',
    undefined,
  ]);
});

test('accepts a replay of the same claim', async () => {
  await claimHandle('replayed', 'replaying-user');

  await expect(claimHandle('replayed', 'replaying-user')).resolves.toBeNull();
});

test('accepts a handle in the form of a reserved document id', async () => {
  await expect(claimHandle('__sam__')).resolves.toBeNull();
});

test('ignores a plan in a profile update', async () => {
  const user = await backend.createUser();

  await user.call('updateProfile', {displayName: 'Sam', plan: 'plus'});

  expect(await backend.readDocument(`users/${user.userId}`)).toMatchObject({
    displayName: 'Sam',
    plan: 'free',
  });
});

test('deletes the avatar that a new one replaces', async () => {
  const user = await backend.createUser();
  const previousUrl = await setAvatar(user);

  await setAvatar(user);

  expect((await fetch(previousUrl)).status).toBe(404);
});

test('refuses another user’s upload as an avatar', async () => {
  const avatarUrl = await setAvatar(await backend.createUser());
  const user = await backend.createUser();

  const update = user.call('updateProfile', {displayName: 'Sam', avatarUrl});

  await expect(update).rejects.toMatchObject({code: 'media-unavailable'});
});
