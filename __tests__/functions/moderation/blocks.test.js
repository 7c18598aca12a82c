import {MAX_BLOCK_COUNT} from '../../../functions/shared/users.js';
import controller from '../../../functions/src/controllers/moderation.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {blockUser, createUsers, followUser} from '../../support/people.js';

const backend = createIsolatedBackend();

const readBlock = (blocker, blocked) =>
  backend.readDocument(`users/${blocker.userId}/blocks/${blocked.userId}`);

const fillBlockList = ({userId}) => {
  const batch = backend.db.batch();
  for (let index = 0; index < MAX_BLOCK_COUNT; index += 1) {
    batch.set(backend.db.doc(`users/${userId}/blocks/${index}`), {});
  }
  return batch.commit();
};

test('removes the follows in both directions', async () => {
  const [blocker, blocked] = await createUsers(backend, 2);
  await followUser(blocker, blocked);
  await followUser(blocked, blocker);

  await blockUser(blocker, blocked);

  expect(
    await backend.readDocument(`users/${blocker.userId}/stats/counts`),
  ).toMatchObject({followerCount: 0, followingCount: 0});
});

test('allows a follow after unblocking', async () => {
  const [blocker, blocked] = await createUsers(backend, 2);
  await blockUser(blocker, blocked);

  await blocker.call('unblockUser', {userId: blocked.userId});

  await expect(followUser(blocked, blocker)).resolves.toBeNull();
});

test('refuses a block above the limit and stores nothing', async () => {
  const [blocker, blocked] = await createUsers(backend, 2);
  await fillBlockList(blocker);

  await expect(blockUser(blocker, blocked)).rejects.toMatchObject({
    code: 'block-limit-reached',
  });
  expect(await readBlock(blocker, blocked)).toBeNull();
});

test('removes a deleted account from block lists', async () => {
  const [blocker, blocked] = await createUsers(backend, 2);
  await blockUser(blocker, blocked);

  await controller.deleteUserData(backend.context, blocked.userId);

  expect(await readBlock(blocker, blocked)).toBeNull();
});

test('removes the blocked user’s notifications from the inbox', async () => {
  const [blocker, blocked] = await createUsers(backend, 2);
  await followUser(blocked, blocker);

  await blockUser(blocker, blocked);

  expect(
    await backend.readCollection(`users/${blocker.userId}/notifications`),
  ).toEqual([]);
});
