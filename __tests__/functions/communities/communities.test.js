import {createCommunity} from '../../../dev/seed/communities.js';
import {publishPost} from '../../../dev/seed/posts.js';
import {getSearchKeys} from '../../../functions/shared/search.js';
import {resumeCommunityDeletions} from '../../../functions/src/domain/communities/deletion.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {createCommunityWithMember} from '../../support/communities.js';

const backend = createIsolatedBackend();

const DETAILS = {name: 'Beekeepers', description: 'Hives and honey'};

const readCommunity = communityId =>
  backend.readDocument(`communities/${communityId}`);

test('requires the community rules before creating a community', async () => {
  const user = await backend.createUser();

  const request = user.call('createCommunity', {communityId: 'a', ...DETAILS});

  await expect(request).rejects.toMatchObject({code: 'rules-not-accepted'});
});

test('keeps the member count when creation is repeated', async () => {
  const {communityId, owner} = await createCommunityWithMember(backend);

  await owner.call('createCommunity', {communityId, ...DETAILS});

  expect((await readCommunity(communityId)).memberCount).toBe(2);
});

test('applies the edited details of a repeated creation', async () => {
  const {communityId, owner} = await createCommunityWithMember(backend);

  await owner.call('createCommunity', {communityId, ...DETAILS});

  expect(await readCommunity(communityId)).toMatchObject(DETAILS);
});

test('ignores a creation request that arrives after its edit', async () => {
  const {communityId, owner} = await createCommunityWithMember(backend);
  const input = {communityId, ...DETAILS};
  await owner.call('createCommunity', {...input, submittedAtMs: 2});

  await owner.call('createCommunity', {
    ...input,
    name: 'Earlier',
    submittedAtMs: 1,
  });

  expect(await readCommunity(communityId)).toMatchObject(DETAILS);
});

test.each(['', '\u200b\u3164', 'a'.repeat(41)])(
  'refuses the name %j',
  async name => {
    const request = createCommunity(await backend.createUser(), {name});

    await expect(request).rejects.toMatchObject({code: 'invalid-input'});
  },
);

test('indexes an edited community under its new name', async () => {
  const {communityId, owner} = await createCommunityWithMember(backend);

  await owner.call('updateCommunity', {communityId, ...DETAILS});

  expect(await readCommunity(communityId)).toMatchObject({
    ...DETAILS,
    searchKeys: getSearchKeys([DETAILS.name]),
  });
});

test.each([
  'createCommunity',
  'updateCommunity',
  'deleteCommunity',
  'removeCommunityMember',
  'unbanCommunityMember',
])('refuses %s from a member who is not the owner', async operationName => {
  const {communityId, owner, member} = await createCommunityWithMember(backend);
  await member.call('acceptCommunityRules');

  const request = member.call(operationName, {
    ...DETAILS,
    communityId,
    userId: owner.userId,
  });

  await expect(request).rejects.toMatchObject({code: 'not-allowed'});
});

test('deletes the posts and memberships with the community', async () => {
  const {communityId, owner, member} = await createCommunityWithMember(backend);
  const postId = await publishPost(member, {
    scope: 'community',
    communityId,
    text: 'Hello',
  });

  await owner.call('deleteCommunity', {communityId});

  const documents = await Promise.all(
    [
      `posts/${postId}`,
      `communities/${communityId}`,
      `communities/${communityId}/members/${member.userId}`,
      `users/${member.userId}/communityMemberships/${communityId}`,
    ].map(backend.readDocument),
  );
  expect(documents).toEqual([null, null, null, null]);
});

test('completes an interrupted deletion in two simultaneous runs', async () => {
  const {communityId, member} = await createCommunityWithMember(backend);
  await backend.db.doc(`communities/${communityId}`).delete();
  await backend.db.doc(`communityDeletions/${communityId}`).set({});

  await Promise.all(
    [1, 2].map(() => resumeCommunityDeletions(backend.context)),
  );

  expect(
    await backend.readCollection(`users/${member.userId}/communityMemberships`),
  ).toEqual([]);
});
