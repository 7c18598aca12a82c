import {jest} from '@jest/globals';
import {createDemoVideo} from '../../../dev/seed/pictures.js';
import {
  publishPost,
  publishStory,
  uploadPicture,
  uploadVideo,
} from '../../../dev/seed/posts.js';
import {DAY_MS} from '../../../functions/shared/time.js';
import {
  MAX_CLASSIFICATION_ATTEMPT_COUNT,
  MAX_IMAGE_SIZE_BYTES,
  retryClassifications,
  runClassificationJob,
  setFlaggedByReports,
} from '../../../functions/src/domain/feed/sensitiveMedia.js';
import {createIsolatedBackend} from '../../support/backend.js';

const backend = createIsolatedBackend();
const {context, clock} = backend;
const realClassifier = context.imageClassifier;
const HARMLESS_SCORES = {porn: 0, hentai: 0, sexy: 0};
let author;

beforeAll(async () => {
  author = await backend.createUser();
});

afterEach(() =>
  backend.db.recursiveDelete(backend.db.collection('classificationJobs')),
);

const runDueJobs = classifyImage => {
  context.imageClassifier = {...realClassifier, classifyImage};
  clock.advance(DAY_MS);
  return retryClassifications(context);
};

const classifyWithScores = scores =>
  runDueJobs(async () => ({...HARMLESS_SCORES, ...scores}));

const failClassification = () =>
  expect(
    runDueJobs(() => Promise.reject(new Error('Out of memory'))),
  ).rejects.toThrow('1 of 1 classification jobs failed');

const publishPhoto = async (fields, publishDocument = publishPost) =>
  publishDocument(author, {
    media: [await uploadPicture(author, {width: 300, height: 200})],
    ...fields,
  });

const readMediaItem = async postId =>
  (await backend.readDocument(`posts/${postId}`)).media[0];

test('stores a blurred copy before classification', async () => {
  const postId = await publishPhoto();

  expect(await readMediaItem(postId)).toMatchObject({
    isClassified: false,
    blurredUri: expect.stringMatching(/^data:image\/jpeg;base64,/),
  });
});

test.each([
  ['cannot be decoded', 100, /unsupported image format/],
  ['is too large', MAX_IMAGE_SIZE_BYTES + 1, /exceeds/],
])('refuses an image that %s', async (_, sizeBytes, messagePattern) => {
  const url = await author.upload(Buffer.alloc(sizeBytes), 'image/jpeg');
  const media = [{type: 'image', url, width: 1, height: 1}];

  await expect(publishPost(author, {media})).rejects.toMatchObject({
    code: 'image-unsupported',
    message: expect.stringMatching(messagePattern),
  });
});

test('passes a harmless picture with the real classifier', async () => {
  // nsfwjs logs the name of the model that it loads.
  jest.spyOn(console, 'info').mockImplementation(() => {});
  const postId = await publishPhoto();

  await runDueJobs(realClassifier.classifyImage);

  expect(await readMediaItem(postId)).toMatchObject({
    isClassified: true,
    sensitive: false,
  });
});

test.each([
  [{porn: 0.5}, true],
  [{porn: 0.3, hentai: 0.3}, true],
  [{sexy: 0.7}, true],
  [{porn: 0.1, sexy: 0.5}, false],
])('maps the scores %j to sensitive %s', async (scores, sensitive) => {
  const postId = await publishPhoto();

  await classifyWithScores(scores);

  expect(await readMediaItem(postId)).toMatchObject({
    isClassified: true,
    sensitive,
  });
});

test('ignores a classification that the client claims', async () => {
  const picture = await uploadPicture(author, {width: 32, height: 32});

  const postId = await publishPost(author, {
    media: [{...picture, isClassified: true}],
  });

  expect((await readMediaItem(postId)).isClassified).toBe(false);
});

test('flags a story', async () => {
  const storyId = await publishPhoto({}, publishStory);

  await classifyWithScores({porn: 0.9});

  expect((await backend.readDocument(`stories/${storyId}`)).sensitive).toBe(
    true,
  );
});

test('classifies a video by its poster frame', async () => {
  const {poster} = await createDemoVideo();
  const postId = await publishPost(author, {
    media: [await uploadVideo(author)],
  });

  await runDueJobs(async image => ({
    ...HARMLESS_SCORES,
    porn: Number(image.equals(poster.body)),
  }));

  expect((await readMediaItem(postId)).sensitive).toBe(true);
});

test('keeps the author’s mark on a harmless picture', async () => {
  const postId = await publishPhoto({isSensitive: true});

  await classifyWithScores({});

  expect((await readMediaItem(postId)).sensitive).toBe(true);
});

test('keeps the classifier’s flag through an edit and a dismissal of reports', async () => {
  const postId = await publishPhoto();
  await classifyWithScores({porn: 0.9});

  await author.call('updatePost', {postId, text: 'Edited', isSensitive: false});
  await setFlaggedByReports(context, `posts/${postId}`, false);

  expect((await readMediaItem(postId)).sensitive).toBe(true);
});

test('leaves media unclassified after a failure, until a retry succeeds', async () => {
  const postId = await publishPhoto();
  await failClassification();
  expect((await readMediaItem(postId)).isClassified).toBe(false);

  await classifyWithScores({});

  expect((await readMediaItem(postId)).isClassified).toBe(true);
});

test('flags media whose every attempt failed', async () => {
  const postId = await publishPhoto();
  for (let count = 0; count < MAX_CLASSIFICATION_ATTEMPT_COUNT; count += 1) {
    await failClassification();
  }

  await classifyWithScores({});

  expect((await readMediaItem(postId)).sensitive).toBe(true);
});

test('classifies media when its trigger is delivered twice', async () => {
  const postId = await publishPhoto();
  const [job] = await backend.readCollection('classificationJobs');
  context.imageClassifier = {
    ...realClassifier,
    classifyImage: async () => HARMLESS_SCORES,
  };

  await Promise.all([1, 2].map(() => runClassificationJob(context, job.id)));

  expect(await readMediaItem(postId)).toMatchObject({
    isClassified: true,
    sensitive: false,
  });
  expect(await backend.readCollection('classificationJobs')).toEqual([]);
});

test('drops the job of a deleted post', async () => {
  await author.call('deletePost', {postId: await publishPhoto()});

  await classifyWithScores({});

  expect(await backend.readCollection('classificationJobs')).toEqual([]);
});
