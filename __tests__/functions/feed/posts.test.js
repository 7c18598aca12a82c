import {
  publishComment,
  publishPost,
  uploadAudio,
  uploadPicture,
  uploadVideo,
} from '../../../dev/seed/posts.js';
import {removeCommunityPosts} from '../../../functions/src/domain/feed/posts.js';
import {createIsolatedBackend, createUniqueId} from '../../support/backend.js';
import {createAuthorWithReader} from '../../support/feed.js';

const backend = createIsolatedBackend();
const SMALL_SIZE = {width: 32, height: 32};
const LOCATION = {lat: 47.606209, lng: -122.332071};
let author;
let reader;

beforeAll(async () => {
  ({author, reader} = await createAuthorWithReader(backend));
});

const readPost = postId => backend.readDocument(`posts/${postId}`);

const readPostCount = async ({userId}) =>
  (await backend.readDocument(`users/${userId}/stats/counts`)).postCount;

/** Returns the post fields for a community that reader owns. */
const createCommunity = async members => {
  const communityId = createUniqueId();
  await reader.call('createCommunity', {
    communityId,
    name: 'Stage crew',
    description: 'Lights and sound',
  });
  for (const member of members) {
    await member.call('joinCommunity', {communityId});
  }
  return {scope: 'community', communityId, text: 'Hello'};
};

describe('createPost', () => {
  test('stores normalized text and ignores counters in the input', async () => {
    const postId = await publishPost(author, {
      text: ' Cafe\u0301\r\nopen ',
      likeCount: 99,
    });

    expect(await readPost(postId)).toMatchObject({
      authorId: author.userId,
      text: 'Café\nopen',
      likeCount: 0,
    });
  });

  test('creates and counts one post for simultaneous replays', async () => {
    const user = await backend.createUser();
    const fields = {postId: createUniqueId(), text: 'Once'};

    await Promise.all([publishPost(user, fields), publishPost(user, fields)]);

    expect(await readPostCount(user)).toBe(1);
  });

  test('returns the stored post, also for a replay', async () => {
    const input = {postId: createUniqueId(), scope: 'status', text: 'Hello'};

    const response = await author.call('createPost', input);
    const replayResponse = await author.call('createPost', input);

    expect(response).toEqual({post: await readPost(input.postId)});
    expect(replayResponse).toEqual(response);
  });

  test('refuses the id of another user’s post', async () => {
    const postId = await publishPost(author, {text: 'Original'});

    await expect(
      publishPost(reader, {postId, text: 'Copy'}),
    ).rejects.toMatchObject({code: 'not-allowed'});
  });

  test('stores only rounded coordinates for a neighborhood post', async () => {
    const postId = await publishPost(author, {
      scope: 'neighborhood',
      text: 'Lost cat',
      location: LOCATION,
    });

    const post = await readPost(postId);
    expect(post).toMatchObject({lat: 47.606, lng: -122.332, geohash5: 'c23nb'});
    expect(JSON.stringify(post)).not.toContain(String(LOCATION.lat));
  });

  const photo = {type: 'image', url: 'https://media.test/a', ...SMALL_SIZE};
  const video = {...photo, type: 'video', posterUrl: photo.url, durationMs: 1};

  test.each([
    ['no content', {}],
    ['only invisible text', {text: '\u200b\u3164'}],
    ['2001 characters', {text: 'a'.repeat(2001)}],
    ['five photos', {media: Array(5).fill(photo)}],
    ['a video with a photo', {media: [video, photo]}],
    [
      'a neighborhood video',
      {scope: 'neighborhood', location: LOCATION, media: [video]},
    ],
    [
      'a neighborhood post without a location',
      {scope: 'neighborhood', text: 'a'},
    ],
  ])('refuses %s', async (_, fields) => {
    await expect(publishPost(author, fields)).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });

  test('refuses a URL outside the media store', async () => {
    await expect(publishPost(author, {media: [photo]})).rejects.toMatchObject({
      code: 'media-unavailable',
    });
  });

  test('refuses another user’s upload', async () => {
    const media = [await uploadPicture(reader, SMALL_SIZE)];

    await expect(publishPost(author, {media})).rejects.toMatchObject({
      code: 'media-unavailable',
    });
  });

  test('refuses a recording above the limit of the plan', async () => {
    const audio = await uploadAudio(author, {durationMs: 320});
    const media = [{...audio, durationMs: 60001}];

    await expect(publishPost(author, {media})).rejects.toMatchObject({
      code: 'audio-too-long',
    });
  });

  test('refuses a user who has not accepted the rules', async () => {
    const user = await backend.createUser();

    const request = user.call('createPost', {
      postId: 'a',
      scope: 'status',
      text: 'Hi',
    });

    await expect(request).rejects.toMatchObject({code: 'rules-not-accepted'});
  });

  test('refuses a community post from a non-member', async () => {
    const fields = await createCommunity([]);

    await expect(publishPost(author, fields)).rejects.toMatchObject({
      code: 'not-community-member',
    });
  });
});

describe('updatePost', () => {
  test('replaces the text and records the time of the edit', async () => {
    const postId = await publishPost(author, {text: 'Gate A'});

    await author.call('updatePost', {postId, text: 'Gate B'});

    expect(await readPost(postId)).toMatchObject({
      text: 'Gate B',
      editedAt: expect.any(Number),
    });
  });

  test('refuses to empty a post without media', async () => {
    const postId = await publishPost(author, {text: 'Gate A'});

    await expect(
      author.call('updatePost', {postId, text: ' '}),
    ).rejects.toMatchObject({code: 'invalid-input'});
  });
});

test.each(['updatePost', 'deletePost'])(
  'refuses %s from another user',
  async name => {
    const postId = await publishPost(author, {text: 'Mine'});

    await expect(
      reader.call(name, {postId, text: 'Theirs'}),
    ).rejects.toMatchObject({code: 'not-allowed'});
  },
);

describe('deletePost', () => {
  test('deletes a video and its poster from the media store', async () => {
    const video = await uploadVideo(author);
    const postId = await publishPost(author, {media: [video]});

    await author.call('deletePost', {postId});

    expect((await fetch(video.url)).status).toBe(404);
    expect((await fetch(video.posterUrl)).status).toBe(404);
  });

  test('deletes the comments and likes', async () => {
    const postId = await publishPost(author, {text: 'Hello'});
    await publishComment(reader, postId, 'Hi');
    await reader.call('setPostLike', {postId, isLiked: true});

    await author.call('deletePost', {postId});

    expect(await backend.db.doc(`posts/${postId}`).listCollections()).toEqual(
      [],
    );
  });

  test('decrements postCount once for simultaneous requests', async () => {
    const user = await backend.createUser();
    const postId = await publishPost(user, {text: 'Hello'});

    await Promise.all([1, 2].map(() => user.call('deletePost', {postId})));

    expect(await readPostCount(user)).toBe(0);
  });

  test('lets the owner of a community delete a member’s post', async () => {
    const postId = await publishPost(author, await createCommunity([author]));

    await reader.call('deletePost', {postId});

    expect(await readPost(postId)).toBeNull();
  });
});

test('removes the posts of one community only', async () => {
  const fields = await createCommunity([author]);
  const communityPostId = await publishPost(author, fields);
  const statusPostId = await publishPost(author, {text: 'Status'});

  await removeCommunityPosts(backend.context, fields.communityId);

  expect(await readPost(communityPostId)).toBeNull();
  expect(await readPost(statusPostId)).not.toBeNull();
});
