import {
  publishPost,
  publishStory,
  uploadPicture,
} from '../../../dev/seed/posts.js';
import controller from '../../../functions/src/controllers/moderation.js';
import {readTargetContent} from '../../../functions/src/domain/moderation/targets.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {createChannelWithMember} from '../../support/channels.js';
import {createCommunityWithMember} from '../../support/communities.js';
import {
  createModerator,
  createUsers,
  reportTarget,
} from '../../support/people.js';

const backend = createIsolatedBackend();

const PUBLISH_FUNCTIONS = {post: publishPost, story: publishStory};

const createTarget = async (targetType = 'post') => {
  const [author, ...reporters] = await createUsers(backend, 4);
  const media = [await uploadPicture(author, {scene: 'harbor'})];
  const targetId = await PUBLISH_FUNCTIONS[targetType](author, {media});
  return {author, reporters, target: {targetType, targetId}};
};

const reportAsEach = (reporters, target) =>
  Promise.all(reporters.map(reporter => reportTarget(reporter, target)));

const readCase = ({targetType, targetId}) =>
  backend.readDocument(`moderationCases/${targetType}:${targetId}`);

const isFlagged = async target => {
  const {media} = await readTargetContent(backend.context, target);
  return media[0].isFlaggedByReports === true;
};

test('counts each of simultaneous, repeated reports once', async () => {
  const {reporters, target} = await createTarget();

  await reportAsEach([...reporters, ...reporters], target);

  expect(await readCase(target)).toMatchObject({
    reportCount: 3,
    reasonCounts: {spam: 3},
  });
});

test.each(['post', 'story'])(
  'flags the media of a %s after 3 distinct reports',
  async targetType => {
    const {reporters, target} = await createTarget(targetType);

    await reportAsEach(reporters.slice(1), target);
    await reportTarget(reporters[0], target);

    expect(await isFlagged(target)).toBe(true);
  },
);

test('does not flag after 3 reports from 2 users', async () => {
  const {reporters, target} = await createTarget();

  await reportAsEach(reporters.slice(1), target);
  await reportTarget(reporters[1], {...target, parentId: 'other'});

  expect(await isFlagged(target)).toBe(false);
});

test('keeps the flag cleared when dismissed reports are repeated', async () => {
  const {reporters, target} = await createTarget();
  await reportAsEach(reporters.slice(1), target);
  await reportTarget(reporters[0], target);
  await (await createModerator(backend)).call('dismissModerationCase', target);

  await reportAsEach(reporters, target);

  expect(await isFlagged(target)).toBe(false);
});

test('refuses a report of the reporter’s own post', async () => {
  const {author, target} = await createTarget();

  await expect(reportTarget(author, target)).rejects.toMatchObject({
    code: 'invalid-input',
  });
});

test('opens no case for a target that does not exist', async () => {
  const target = {targetType: 'post', targetId: 'deleted'};

  await reportTarget(await backend.createUser(), target);

  expect(await readCase(target)).toBeNull();
});

test('blocks the author on request', async () => {
  const {author, reporters, target} = await createTarget();

  await reportTarget(reporters[0], target, {shouldBlockAuthor: true});

  expect(
    await backend.readCollection(`users/${reporters[0].userId}/blocks`),
  ).toMatchObject([{id: author.userId}]);
});

test('removes a member from the community that they report', async () => {
  const {communityId, member} = await createCommunityWithMember(backend);

  await reportTarget(member, {targetType: 'community', targetId: communityId});

  expect(
    await backend.readDocument(`communities/${communityId}`),
  ).toMatchObject({
    memberCount: 1,
  });
});

test('blocks a reported account', async () => {
  const [reporter, {userId}] = await createUsers(backend, 2);

  await reportTarget(reporter, {targetType: 'user', targetId: userId});

  expect(
    await backend.readCollection(`users/${reporter.userId}/blocks`),
  ).toMatchObject([{id: userId}]);
});

test.each([
  [true, 1],
  [false, 2],
])(
  'with shouldLeaveChannel %s, a reported channel has memberCount %i',
  async (shouldLeaveChannel, memberCount) => {
    const {channelId, member} = await createChannelWithMember(backend);

    await reportTarget(
      member,
      {targetType: 'channel', targetId: channelId},
      {shouldLeaveChannel},
    );

    expect(await backend.readDocument(`channels/${channelId}`)).toMatchObject({
      memberCount,
    });
  },
);

test('deletes the reports of a deleted account', async () => {
  const {reporters, target} = await createTarget();
  const [reporter] = reporters;
  await reportTarget(reporter, target);

  await controller.deleteUserData(backend.context, reporter.userId);

  expect(await backend.readCollection('reports')).not.toContainEqual(
    expect.objectContaining({reporterId: reporter.userId}),
  );
});

test('deletes the cases about a deleted account', async () => {
  const {author, reporters, target} = await createTarget();
  await reportTarget(reporters[0], target);

  await controller.deleteUserData(backend.context, author.userId);

  expect(await readCase(target)).toBeNull();
});
