import {createCommunity} from '../../../dev/seed/communities.js';
import {publishPost} from '../../../dev/seed/posts.js';
import {MAX_JOINED_COMMUNITY_COUNT} from '../../../functions/shared/communities.js';
import {MINUTE_MS} from '../../../functions/shared/time.js';
import controller from '../../../functions/src/controllers/communities.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {createCommunityWithMember} from '../../support/communities.js';
import {createUsers} from '../../support/people.js';

const backend = createIsolatedBackend();

const readCommunity = communityId =>
  backend.readDocument(`communities/${communityId}`);

const callTwiceEach = (users, operationName, input) =>
  Promise.all([...users, ...users].map(({call}) => call(operationName, input)));

const createCommunityWithBan = async () => {
  const {communityId, owner, member} = await createCommunityWithMember(backend);
  const input = {communityId, userId: member.userId};
  await owner.call('removeCommunityMember', input);
  return {communityId, owner, bannedUser: member, input};
};

const fillMemberships = ({userId}) => {
  const batch = backend.db.batch();
  for (let index = 0; index < MAX_JOINED_COMMUNITY_COUNT; index += 1) {
    batch.set(
      backend.db.doc(`users/${userId}/communityMemberships/${index}`),
      {},
    );
  }
  return batch.commit();
};

test('counts each of simultaneous, repeated joins once', async () => {
  const [owner, ...users] = await createUsers(backend, 6);
  const communityId = await createCommunity(owner);

  await callTwiceEach(users, 'joinCommunity', {communityId});

  expect((await readCommunity(communityId)).memberCount).toBe(6);
});

test('counts each of simultaneous, repeated leaves once', async () => {
  const [owner, ...members] = await createUsers(backend, 6);
  const communityId = await createCommunity(owner, {members});

  await callTwiceEach(members, 'leaveCommunity', {communityId});

  expect((await readCommunity(communityId)).memberCount).toBe(1);
});

test('refuses to join a community that does not exist', async () => {
  const user = await backend.createUser();

  const request = user.call('joinCommunity', {communityId: 'unknown'});

  await expect(request).rejects.toMatchObject({code: 'not-found'});
});

test('refuses a join above the limit and keeps the count', async () => {
  const [owner, user] = await createUsers(backend, 2);
  const communityId = await createCommunity(owner);
  await fillMemberships(user);

  await expect(user.call('joinCommunity', {communityId})).rejects.toMatchObject(
    {
      code: 'community-limit-reached',
    },
  );
  expect((await readCommunity(communityId)).memberCount).toBe(1);
});

test('refuses a join by a removed member', async () => {
  const {communityId, bannedUser} = await createCommunityWithBan();

  const request = bannedUser.call('joinCommunity', {communityId});

  await expect(request).rejects.toMatchObject({code: 'community-banned'});
});

test('refuses a post by a removed member', async () => {
  const {communityId, bannedUser} = await createCommunityWithBan();

  const request = publishPost(bannedUser, {
    scope: 'community',
    communityId,
    text: 'Hello',
  });

  await expect(request).rejects.toMatchObject({code: 'not-community-member'});
});

test('lets a removed member join after the owner lifts the ban', async () => {
  const {communityId, owner, bannedUser, input} =
    await createCommunityWithBan();
  await owner.call('unbanCommunityMember', input);

  await bannedUser.call('joinCommunity', {communityId});

  expect((await readCommunity(communityId)).memberCount).toBe(2);
});

test('deletes the community when its last two members leave at once', async () => {
  const {communityId, owner, member} = await createCommunityWithMember(backend);

  await Promise.all(
    [owner, member].map(({call}) => call('leaveCommunity', {communityId})),
  );

  expect(await readCommunity(communityId)).toBeNull();
});

test('passes the community of a deleted account to its longest-standing member', async () => {
  const {communityId, owner, member} = await createCommunityWithMember(backend);
  backend.clock.advance(MINUTE_MS);
  await (await backend.createUser()).call('joinCommunity', {communityId});

  await controller.deleteUserData(backend.context, owner.userId);

  expect(await readCommunity(communityId)).toMatchObject({
    ownerId: member.userId,
    memberCount: 2,
  });
});

test('gives the successor the rights of the owner', async () => {
  const {communityId, owner, member} = await createCommunityWithMember(backend);
  await owner.call('leaveCommunity', {communityId});

  await member.call('deleteCommunity', {communityId});

  expect(await readCommunity(communityId)).toBeNull();
});

test('deletes the bans of a deleted account', async () => {
  const {communityId, bannedUser} = await createCommunityWithBan();

  await controller.deleteUserData(backend.context, bannedUser.userId);

  expect(
    await backend.readCollection(`communities/${communityId}/communityBans`),
  ).toEqual([]);
});
