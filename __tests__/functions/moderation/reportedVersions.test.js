import {FieldValue} from 'firebase-admin/firestore';
import {createCommunity} from '../../../dev/seed/communities.js';
import {publishComment, publishPost} from '../../../dev/seed/posts.js';
import {MAX_REPORTED_VERSION_COUNT} from '../../../functions/src/domain/moderation/reportedVersions.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {createModerator, reportTarget} from '../../support/people.js';

const backend = createIsolatedBackend();

let moderator;
let author;

const sendReport = async target =>
  reportTarget(await backend.createUser(), target);

const createReportedPost = async () => {
  const targetId = await publishPost(author, {text: 'Buy now'});
  const target = {targetType: 'post', targetId};
  await sendReport(target);
  return target;
};

const editPost = ({targetId}, text) =>
  author.call('updatePost', {postId: targetId, text});

const readCase = async () =>
  (await moderator.call('listModerationCases')).items[0];

const readEarlierTexts = async () =>
  (await readCase()).earlierVersions.map(({text}) => text);

beforeAll(async () => {
  moderator = await createModerator(backend);
  author = await backend.createUser();
});

beforeEach(() =>
  backend.db.recursiveDelete(backend.db.collection('moderationCases')),
);

test('lists no earlier version of unchanged content', async () => {
  await createReportedPost();

  expect(await readEarlierTexts()).toEqual([]);
});

test('lists the reported and the current text of an edited post', async () => {
  const target = await createReportedPost();

  await editPost(target, 'Hello');

  expect(await readCase()).toMatchObject({
    content: {text: 'Hello'},
    earlierVersions: [{text: 'Buy now'}],
  });
});

test('lists the reported text of a resubmitted comment', async () => {
  const postId = await publishPost(author, {text: 'Hello'});
  const commentId = await publishComment(author, postId, 'Buy now');
  await sendReport({
    targetType: 'comment',
    targetId: commentId,
    parentId: postId,
  });

  await author.call('createComment', {postId, commentId, text: 'Hello'});

  expect(await readEarlierTexts()).toEqual(['Buy now']);
});

test('lists the reported name of a renamed community', async () => {
  const communityId = await createCommunity(author, {name: 'Cheap loans'});
  await sendReport({targetType: 'community', targetId: communityId});

  await author.call('updateCommunity', {
    communityId,
    name: 'Crew',
    description: '',
  });

  expect((await readCase()).earlierVersions).toMatchObject([
    {title: 'Cheap loans'},
  ]);
});

test('stores a version once for simultaneous reports', async () => {
  const target = await createReportedPost();
  await editPost(target, 'Pay me');

  await Promise.all([target, target, target].map(sendReport));

  await editPost(target, 'Hello');
  expect(await readCase()).toMatchObject({
    reportCount: 4,
    earlierVersions: [{text: 'Buy now'}, {text: 'Pay me'}],
  });
});

test('keeps the first and the latest versions at the limit', async () => {
  const target = await createReportedPost();
  const texts = Array.from(
    {length: MAX_REPORTED_VERSION_COUNT},
    (_, index) => `Edit ${index}`,
  );

  for (const text of texts) {
    await editPost(target, text);
    await sendReport(target);
  }

  await editPost(target, 'Hello');
  expect(await readEarlierTexts()).toEqual(['Buy now', ...texts.slice(1)]);
});

test('deletes the versions with a dismissed case', async () => {
  const target = await createReportedPost();
  await editPost(target, 'Hello');

  await moderator.call('dismissModerationCase', target);

  await sendReport(target);
  expect(await readEarlierTexts()).toEqual([]);
});

describe('a case that was stored without reportedVersions', () => {
  let target;

  beforeEach(async () => {
    target = await createReportedPost();
    await backend.db
      .doc(`moderationCases/post:${target.targetId}`)
      .update({reportedVersions: FieldValue.delete()});
  });

  test('is listed with its current content', async () => {
    expect(await readCase()).toMatchObject({
      content: {text: 'Buy now'},
      earlierVersions: [],
    });
  });

  test('stores the version of its next report', async () => {
    await sendReport(target);

    await editPost(target, 'Hello');

    expect(await readEarlierTexts()).toEqual(['Buy now']);
  });
});
