import {
  publishComment,
  publishPost,
  publishStory,
  uploadPicture,
} from '../../../dev/seed/posts.js';
import feedController from '../../../functions/src/controllers/feed.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {createAuthorWithReader, setFeedSeenTime} from '../../support/feed.js';

const backend = createIsolatedBackend();
let author;
let reader;
let postId;

beforeEach(async () => {
  ({author, reader} = await createAuthorWithReader(backend));
  postId = await publishPost(author, {text: 'Doors open at six'});
});

const readPost = () => backend.readDocument(`posts/${postId}`);
const setLike = (user, isLiked) => user.call('setPostLike', {postId, isLiked});

describe('likes', () => {
  test('counts each user once under simultaneous repeated requests', async () => {
    await Promise.all(
      [author, reader, reader].map(user => setLike(user, true)),
    );

    expect((await readPost()).likeCount).toBe(2);
  });

  test('subtracts a repeated unlike once', async () => {
    await setLike(reader, true);

    await Promise.all([setLike(reader, false), setLike(reader, false)]);

    expect((await readPost()).likeCount).toBe(0);
  });
});

describe('comments', () => {
  test('counts a replayed comment once', async () => {
    const commentId = await publishComment(reader, postId, 'Thanks');

    await reader.call('createComment', {postId, commentId, text: 'Thanks'});

    expect((await readPost()).commentCount).toBe(1);
  });

  test.each([
    ['follows', [1, 2]],
    ['precedes', [2, 1]],
  ])(
    'keeps one comment with the edit that %s the first request',
    async (_, times) => {
      for (const submittedAtMs of times) {
        await reader.call('createComment', {
          postId,
          commentId: 'first',
          text: `Version ${submittedAtMs}`,
          submittedAtMs,
        });
      }

      expect(
        await backend.readCollection(`posts/${postId}/comments`),
      ).toMatchObject([{text: 'Version 2'}]);
      expect((await readPost()).commentCount).toBe(1);
    },
  );

  test('refuses the commentId of another user', async () => {
    const commentId = await publishComment(reader, postId, 'Thanks');

    const request = author.call('createComment', {
      postId,
      commentId,
      text: 'Changed',
      submittedAtMs: 1,
    });

    await expect(request).rejects.toMatchObject({code: 'not-allowed'});
  });

  test('notifies the author of the post', async () => {
    await publishComment(reader, postId, 'Thanks');

    expect(
      await backend.readCollection(`users/${author.userId}/notifications`),
    ).toContainEqual(
      expect.objectContaining({
        senderId: reader.userId,
        link: `posts/${postId}`,
      }),
    );
  });

  test('lets the author of the post delete a comment', async () => {
    const commentId = await publishComment(reader, postId, 'Spam');

    await author.call('deleteComment', {postId, commentId});

    expect((await readPost()).commentCount).toBe(0);
  });

  test('refuses deletion by any other user', async () => {
    const commentId = await publishComment(author, postId, 'Make that seven');

    await expect(
      reader.call('deleteComment', {postId, commentId}),
    ).rejects.toMatchObject({code: 'not-allowed'});
  });
});

test.each([
  ['like', () => setLike(reader, true)],
  ['comment', () => publishComment(reader, postId, 'Hello')],
])(
  'refuses a %s from a user whom the author blocked',
  async (_, sendRequest) => {
    await author.call('blockUser', {userId: reader.userId});

    await expect(sendRequest()).rejects.toMatchObject({
      code: 'user-unreachable',
    });
  },
);

describe('account deletion', () => {
  const deleteData = ({userId}) =>
    feedController.deleteUserData(backend.context, userId);

  test('leaves no post, story, timeline entry or visit time of the user', async () => {
    const picture = await uploadPicture(author, {width: 32, height: 32});
    await publishStory(author, {media: [picture]});
    await setFeedSeenTime(backend, author, 0);

    await deleteData(author);

    for (const name of [
      'posts',
      'stories',
      'timeline',
      'storyTimeline',
      'timelineAuthors',
    ]) {
      const {docs} = await backend.db.collectionGroup(name).get();
      expect(docs.map(snapshot => snapshot.get('authorId'))).not.toContain(
        author.userId,
      );
    }
    expect(await backend.readDocument(`lastSeen/${author.userId}`)).toBeNull();
  });

  test('subtracts the user’s likes and comments once when it runs twice', async () => {
    await setLike(reader, true);
    await publishComment(reader, postId, 'Thanks');

    await deleteData(reader);
    await deleteData(reader);

    expect(await readPost()).toMatchObject({likeCount: 0, commentCount: 0});
  });
});
