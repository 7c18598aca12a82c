import {
  publishPost,
  publishStory,
  uploadPicture,
} from '../../../dev/seed/posts.js';
import {STORY_LIFETIME_MS} from '../../../functions/shared/feed.js';
import {deleteExpiredStories} from '../../../functions/src/domain/feed/stories.js';
import {
  backfillTimeline,
  FOLLOWER_PAGE_SIZE,
  removeAuthorFromTimeline,
  runFanOutJob,
} from '../../../functions/src/domain/feed/timelines.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {createAuthorWithReader} from '../../support/feed.js';

const backend = createIsolatedBackend();
const {context, db, clock} = backend;
let author;
let reader;

beforeEach(async () => {
  clock.setTime(Date.now());
  ({author, reader} = await createAuthorWithReader(backend));
});

const readEntryIds = async ({userId}, name = 'timeline') =>
  (await backend.readCollection(`users/${userId}/${name}`)).map(({id}) => id);

const readTimelineAuthors = () =>
  backend.readCollection(`users/${reader.userId}/timelineAuthors`);

const publishPhotoStory = async () => {
  const picture = await uploadPicture(author, {width: 32, height: 32});
  return {
    url: picture.url,
    storyId: await publishStory(author, {media: [picture]}),
  };
};

test('puts a status post on the timelines of its author and followers', async () => {
  const postId = await publishPost(author, {text: 'Hello'});

  expect(await readEntryIds(author)).toEqual([postId]);
  expect(await readEntryIds(reader)).toEqual([postId]);
});

test('keeps a neighborhood post off timelines', async () => {
  await publishPost(author, {
    scope: 'neighborhood',
    location: {lat: 1, lng: 1},
    text: 'Hello',
  });

  expect(await readEntryIds(reader)).toEqual([]);
});

describe('a large account', () => {
  beforeEach(() => {
    const batch = db.batch();
    for (let index = 0; index < FOLLOWER_PAGE_SIZE; index += 1) {
      batch.create(db.collection('follows').doc(), {
        followerId: `follower-${index}`,
        followeeId: author.userId,
      });
    }
    return batch.commit();
  });

  const publishWithJob = async () => {
    const postId = await publishPost(author, {text: 'Hello'});
    const job = (await backend.readCollection('fanOutJobs')).find(
      ({documentPath}) => documentPath === `posts/${postId}`,
    );
    return {postId, runJob: () => runFanOutJob(context, job.id)};
  };

  test('reaches every follower through a repeatable job', async () => {
    const {postId, runJob} = await publishWithJob();

    await runJob();
    await runJob();

    const entries = await db
      .collectionGroup('timeline')
      .where('publicationId', '==', postId)
      .get();
    expect(entries.size).toBe(FOLLOWER_PAGE_SIZE + [author, reader].length);
  });

  test('records the time of delivery, which follows the time of the post', async () => {
    clock.advance(-60000);
    const {postId, runJob} = await publishWithJob();

    await runJob();

    const entry = await backend.readDocument(
      `users/${reader.userId}/timeline/${postId}`,
    );
    expect(entry.deliveredAt).toBeGreaterThan(entry.createdAt);
  });

  test('keeps the latest lastPostAt when jobs run out of order', async () => {
    const olderPost = await publishWithJob();
    clock.advance(1000);
    const newerPost = await publishWithJob();

    await newerPost.runJob();
    await olderPost.runJob();

    expect(await readTimelineAuthors()).toMatchObject([
      {lastPostAt: clock.now()},
    ]);
  });
});

describe('concurrent requests', () => {
  // More round trips than a request makes that no lock blocks.
  const ROUND_TRIP_COUNT = 30;

  /** Calls startRequest between the reads and the commit of the next transaction. */
  const interleaveRequest = startRequest =>
    new Promise(resolve => {
      let request;
      db.runTransaction = updateFunction => {
        delete db.runTransaction;
        return db.runTransaction(async transaction => {
          await updateFunction(transaction);
          request ??= startRequest();
          resolve(request);
          for (let count = 0; count < ROUND_TRIP_COUNT; count += 1) {
            await backend.readDocument(`users/${author.userId}`);
          }
        });
      };
    });

  const followAuthor = user => user.call('followUser', {userId: author.userId});

  test('delivers a post that is published during a follow', async () => {
    const follower = await backend.createUser();
    const followRequest = interleaveRequest(() => followAuthor(follower));

    const postId = await publishPost(author, {text: 'Hello'});
    await followRequest;

    expect(await readEntryIds(follower)).toEqual([postId]);
  });

  test('keeps no post that is published during an unfollow', async () => {
    const unfollowRequest = interleaveRequest(() =>
      reader.call('unfollowUser', {userId: author.userId}),
    );

    await publishPost(author, {text: 'Hello'});
    await unfollowRequest;

    expect(await readEntryIds(reader)).toEqual([]);
  });

  test('keeps no post that is deleted during a follow', async () => {
    const follower = await backend.createUser();
    const postId = await publishPost(author, {text: 'Hello'});
    const deleteRequest = interleaveRequest(() =>
      author.call('deletePost', {postId}),
    );

    await followAuthor(follower);
    await deleteRequest;

    expect(await readEntryIds(follower)).toEqual([]);
  });
});

test('keeps a story seen when a follow is repeated', async () => {
  const {storyId} = await publishPhotoStory();
  const entryPath = `users/${reader.userId}/storyTimeline/${storyId}`;
  await db.doc(entryPath).update({isSeen: true});

  await reader.call('followUser', {userId: author.userId});

  expect((await backend.readDocument(entryPath)).isSeen).toBe(true);
});

test('backfills the posts and current stories of a new followee', async () => {
  await publishPhotoStory();
  clock.advance(STORY_LIFETIME_MS);
  const {storyId} = await publishPhotoStory();
  const postId = await publishPost(author, {text: 'Hello'});
  const follower = await backend.createUser();

  await backfillTimeline(context, follower.userId, author.userId);

  expect(await readEntryIds(follower)).toEqual([postId]);
  expect(await readEntryIds(follower, 'storyTimeline')).toEqual([storyId]);
});

test('removes only the entries of an unfollowed author', async () => {
  await publishPost(author, {text: 'Theirs'});
  await publishPhotoStory();
  const ownPostId = await publishPost(reader, {text: 'Mine'});

  await removeAuthorFromTimeline(context, reader.userId, author.userId);

  expect(await readEntryIds(reader)).toEqual([ownPostId]);
  expect(await readEntryIds(reader, 'storyTimeline')).toEqual([]);
  expect(await readEntryIds(reader, 'timelineAuthors')).toEqual([]);
});

test('resets lastPostAt to the previous post when the latest is deleted', async () => {
  const firstPostTimeMs = clock.now();
  await publishPost(author, {text: 'First'});
  clock.advance(1000);
  const postId = await publishPost(author, {text: 'Second'});

  await author.call('deletePost', {postId});

  expect(await readTimelineAuthors()).toMatchObject([
    {lastPostAt: firstPostTimeMs},
  ]);
});

describe('stories', () => {
  test('keeps a story until 24 hours have passed', async () => {
    const {storyId} = await publishPhotoStory();
    clock.advance(STORY_LIFETIME_MS - 1);

    await deleteExpiredStories(context);

    expect(await backend.readDocument(`stories/${storyId}`)).not.toBeNull();
  });

  test('deletes a story with its media and entries after 24 hours, also in overlapping runs', async () => {
    const {storyId, url} = await publishPhotoStory();
    clock.advance(STORY_LIFETIME_MS);

    await Promise.all([1, 2].map(() => deleteExpiredStories(context)));

    expect(await backend.readDocument(`stories/${storyId}`)).toBeNull();
    expect(await readEntryIds(reader, 'storyTimeline')).toEqual([]);
    expect((await fetch(url)).status).toBe(404);
  });

  test('refuses deletion by another user', async () => {
    const {storyId} = await publishPhotoStory();

    await expect(reader.call('deleteStory', {storyId})).rejects.toMatchObject({
      code: 'not-allowed',
    });
  });
});
