import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {DomainError} from '../../../functions/shared/errors';
import PostScreen from '../../../src/screens/feed/PostScreen';
import {
  createPostFixture,
  isOriginalMediaRendered,
  PHOTO,
} from '../../support/feedScreens';
import {pressButton} from '../../support/interactions';
import {renderScreen} from '../../support/renderScreen';
import {emitValue} from '../../support/testSession';

const rejectWithTimeout = () =>
  Promise.reject(new DomainError('timeout', 'No response'));

const renderPost = (post, callOperation) =>
  renderScreen(PostScreen, {
    params: {postId: 'post'},
    repositories: {
      callOperation,
      posts: {
        subscribeToPost: emitValue(post),
        subscribeToLike: emitValue(null),
      },
    },
  });

test.each([
  ['marked photo', {sensitive: true}, 'Sensitive content'],
  ['reported photo', {isFlaggedByReports: true}, 'Sensitive content'],
  [
    'marked video',
    {type: 'video', posterUrl: PHOTO.url, sensitive: true},
    'Sensitive content',
  ],
  ['photo that is not classified', {isClassified: false}, 'Not checked yet'],
])('does not load a %s', async (_, fields, notice) => {
  await renderPost(createPostFixture({media: [{...PHOTO, ...fields}]}));

  expect(await screen.findByText(notice)).toBeOnTheScreen();
  expect(isOriginalMediaRendered()).toBe(false);
});

describe('a cached post', () => {
  const cachedPost = createPostFixture({media: [PHOTO]});

  /** Returns a function that delivers the server's version of the photo. */
  const renderCachedPost = async deviceState => {
    const subscribeToPost = jest.fn(() => () => {});
    await renderScreen(PostScreen, {
      params: {postId: 'post', cachedPost},
      deviceState,
      repositories: {posts: {subscribeToPost}},
    });
    await screen.findByText(cachedPost.text);
    return photo =>
      act(async () =>
        subscribeToPost.mock.lastCall[1].onValue({
          ...cachedPost,
          media: [photo],
        }),
      );
  };

  test('does not load a photo before the server confirms its flags', async () => {
    await renderCachedPost();

    expect(isOriginalMediaRendered()).toBe(false);
  });

  test('loads a photo that the server confirms', async () => {
    const emitPhoto = await renderCachedPost();

    await emitPhoto(PHOTO);

    expect(await screen.findByLabelText('Open photo 1')).toBeOnTheScreen();
  });

  test('loads a photo after a tap when offline', async () => {
    await renderCachedPost({isOnline: false});

    await pressButton('Not checked yet. Tap to view');

    expect(isOriginalMediaRendered()).toBe(true);
  });
});

test('loads a sensitive photo after a tap', async () => {
  await renderPost(createPostFixture({media: [{...PHOTO, sensitive: true}]}));

  await pressButton('Sensitive content. Tap to view');

  expect(isOriginalMediaRendered()).toBe(true);
});

test('shows authors their own photo before it is classified', async () => {
  const media = [{...PHOTO, isClassified: false}];

  await renderPost(createPostFixture({authorId: 'alex', media}));

  expect(await screen.findByLabelText('Open photo 1')).toBeOnTheScreen();
});

test('counts a like before the server answers', async () => {
  await renderPost(createPostFixture());

  await pressButton('Like, 2 likes');

  expect(screen.getByLabelText('Unlike, 3 likes')).toBeOnTheScreen();
});

test('reverts a like that fails', async () => {
  await renderPost(createPostFixture(), rejectWithTimeout);

  await pressButton('Like, 2 likes');

  await screen.findByRole('button', {name: 'Retry'});
  expect(screen.getByLabelText('Like, 2 likes')).toBeOnTheScreen();
});

test('resends a comment that timed out with the same id and text', async () => {
  const callOperation = jest.fn(
    name => name === 'createComment' && rejectWithTimeout(),
  );
  await renderPost(createPostFixture(), callOperation);
  await fireEventAsync.changeText(
    await screen.findByLabelText('Comment'),
    'Thanks',
  );

  for (let count = 0; count < 2; count += 1) {
    await pressButton('Send comment');
    await pressButton('Agree and continue');
  }

  const [firstCall, secondCall] = callOperation.mock.calls.filter(
    ([name]) => name === 'createComment',
  );
  expect(firstCall[1].text).toBe('Thanks');
  expect(secondCall).toEqual(firstCall);
});

test('shares the text with a link to the post', async () => {
  const {device} = await renderPost(createPostFixture());

  await pressButton('Share post');

  expect(device.getEvents('textShared')).toMatchObject([
    {text: 'Doors open at six\nearshot://posts/post'},
  ]);
});

test('offers no edit or delete on another user’s post', async () => {
  await renderPost(createPostFixture());

  await pressButton('Options for this post');

  expect(screen.getByText('Report')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Edit|Delete)$/)).toBeNull();
});

test('says that a missing post was deleted', async () => {
  await renderPost(null);

  expect(await screen.findByText('This post was deleted.')).toBeOnTheScreen();
});
