import {createCommunity} from '../../../dev/seed/communities.js';
import {
  publishComment,
  publishPost,
  publishStory,
  uploadPicture,
} from '../../../dev/seed/posts.js';
import {CASE_PAGE_SIZE} from '../../../functions/src/domain/moderation/cases.js';
import {readTargetContent} from '../../../functions/src/domain/moderation/targets.js';
import {createIsolatedBackend, createUniqueId} from '../../support/backend.js';
import {createChannel} from '../../support/channels.js';
import {publishProProfile} from '../../support/neighborhood.js';
import {
  createModerator,
  createUsers,
  reportTarget,
} from '../../support/people.js';

const backend = createIsolatedBackend();

const TARGET_FACTORIES = {
  post: async user => ({targetId: await publishPost(user, {text: 'Buy now'})}),
  comment: async user => {
    const parentId = await publishPost(user, {text: 'Hello'});
    return {parentId, targetId: await publishComment(user, parentId, 'Buy')};
  },
  story: async user => {
    const media = [await uploadPicture(user, {scene: 'city'})];
    return {targetId: await publishStory(user, {media})};
  },
  channel: async user => ({targetId: (await createChannel(user)).channelId}),
  community: async user => ({targetId: await createCommunity(user)}),
  stream: async user => {
    const streamId = createUniqueId();
    await user.call('acceptCommunityRules');
    await user.call('startStream', {
      streamId,
      details: {title: 'Buy now', audience: 'public'},
    });
    return {targetId: streamId};
  },
  user: ({userId}) => ({targetId: userId}),
};

let moderator;

const createCase = async (targetType, {author, note} = {}) => {
  const [reporter, newAuthor] = await createUsers(backend, 2);
  const ids = await TARGET_FACTORIES[targetType](author ?? newAuthor);
  const target = {targetType, ...ids};
  await reportTarget(reporter, target, {note});
  return {author: author ?? newAuthor, reporter, target};
};

const listCases = cursor => moderator.call('listModerationCases', {cursor});

beforeEach(async () => {
  moderator = await createModerator(backend);
  await backend.db.recursiveDelete(backend.db.collection('moderationCases'));
});

test.each([
  'listModerationCases',
  'dismissModerationCase',
  'removeReportedContent',
])('refuses %s without the moderator role', async operationName => {
  const {reporter, target} = await createCase('post');

  await expect(reporter.call(operationName, target)).rejects.toMatchObject({
    code: 'not-allowed',
  });
});

test('lists a case with its content and notes', async () => {
  const {author} = await createCase('post', {note: 'A scam'});

  expect((await listCases()).items).toMatchObject([
    {content: {authorId: author.userId, text: 'Buy now'}, notes: ['A scam']},
  ]);
});

test('does not reveal the reporter to the moderator', async () => {
  const {reporter} = await createCase('post', {note: 'A scam'});

  expect(JSON.stringify(await listCases())).not.toContain(reporter.userId);
});

test('pages cases with equal times without a gap or a duplicate', async () => {
  backend.clock.setTime(Date.now());
  const [reporter, ...users] = await createUsers(backend, CASE_PAGE_SIZE + 3);
  const userIds = users.map(({userId}) => userId);
  await Promise.all(
    userIds.map(targetId =>
      reportTarget(reporter, {targetType: 'user', targetId}),
    ),
  );

  const firstPage = await listCases();
  const secondPage = await listCases(firstPage.nextCursor);

  expect(
    [...firstPage.items, ...secondPage.items].map(({targetId}) => targetId),
  ).toEqual(userIds.sort());
});

test('omits a case whose target was deleted', async () => {
  const {author, target} = await createCase('post');

  await author.call('deletePost', {postId: target.targetId});

  expect((await listCases()).items).toEqual([]);
});

test('closes a dismissed case and keeps its target', async () => {
  const {target} = await createCase('post');

  await moderator.call('dismissModerationCase', target);

  expect((await listCases()).items).toEqual([]);
  expect(await readTargetContent(backend.context, target)).not.toBeNull();
});

test('refuses a decision about the moderator’s own content', async () => {
  const {target} = await createCase('post', {author: moderator});

  const request = moderator.call('dismissModerationCase', target);

  await expect(request).rejects.toMatchObject({code: 'not-allowed'});
});

test.each(['post', 'comment', 'story', 'channel', 'community'])(
  'removes a reported %s',
  async targetType => {
    const {target} = await createCase(targetType);
    expect((await listCases()).items).toMatchObject([target]);

    await moderator.call('removeReportedContent', target);

    expect(await readTargetContent(backend.context, target)).toBeNull();
  },
);

test('does not remove content that has no case', async () => {
  const targetId = await publishPost(await backend.createUser(), {text: 'Hi'});

  await moderator.call('removeReportedContent', {targetType: 'post', targetId});

  expect(await backend.readDocument(`posts/${targetId}`)).not.toBeNull();
});

test('ends a reported stream', async () => {
  const {target} = await createCase('stream');

  await moderator.call('removeReportedContent', target);

  expect(
    await backend.readDocument(`liveStreams/${target.targetId}`),
  ).toMatchObject({state: 'ended'});
});

test('disables sign-in for a suspended user', async () => {
  const {author, target} = await createCase('user');

  await moderator.call('removeReportedContent', target);

  expect((await backend.context.auth.getUser(author.userId)).disabled).toBe(
    true,
  );
});

test('refuses a post from a suspended user who is still signed in', async () => {
  const {author, target} = await createCase('user');

  await moderator.call('removeReportedContent', target);

  await expect(publishPost(author, {text: 'Hi'})).rejects.toMatchObject({
    code: 'account-disabled',
  });
});

test('refuses a new name from a suspended user', async () => {
  const {author, target} = await createCase('user');
  await moderator.call('removeReportedContent', target);

  const request = author.call('updateProfile', {displayName: 'Sam'});

  await expect(request).rejects.toMatchObject({code: 'account-disabled'});
});

test('shows the professional profile of a reported account', async () => {
  const {author} = await createCase('user');

  await publishProProfile(author, {headline: 'Cheap loans'});

  expect((await listCases()).items[0].content.title).toBe('Cheap loans');
});

test('deletes the professional profile of a suspended user', async () => {
  const {author, target} = await createCase('user');
  await publishProProfile(author);

  await moderator.call('removeReportedContent', target);

  expect(await backend.readDocument(`proProfiles/${author.userId}`)).toBeNull();
});

test.each(['post', 'comment', 'story', 'community', 'stream'])(
  'deletes a %s of a suspended user',
  async targetType => {
    const {author, target} = await createCase('user');
    const content = {
      targetType,
      ...(await TARGET_FACTORIES[targetType](author)),
    };

    await moderator.call('removeReportedContent', target);

    expect(await readTargetContent(backend.context, content)).toBeNull();
  },
);

test('refuses to suspend another moderator', async () => {
  const author = await createModerator(backend);
  const {target} = await createCase('user', {author});

  const request = moderator.call('removeReportedContent', target);

  await expect(request).rejects.toMatchObject({code: 'moderator-protected'});
});
