import {screen} from '@testing-library/react-native';
import PostScreen from '../../../src/screens/feed/PostScreen';
import {MAX_NEW_COMMENT_COUNT} from '../../../src/store/feed/postEndpoints';
import {
  createCommentFixture,
  createListenerMock,
  createPage,
  createPostFixture,
} from '../../support/feedScreens';
import {pressButton} from '../../support/interactions';
import {renderScreen} from '../../support/renderScreen';

const COMMENT = createCommentFixture({text: 'First'});

const createFetchMock = () => jest.fn(async () => createPage([COMMENT]));

const renderThread = async (fetchComments = createFetchMock()) => {
  const posts = {
    fetchComments,
    subscribeToPost: createListenerMock(createPostFixture({commentCount: 1})),
    subscribeToNewComments: createListenerMock([]),
  };
  await renderScreen(PostScreen, {
    params: {postId: 'post'},
    repositories: {posts},
  });
  await screen.findByText(/^(First|Comments didn’t load)$/);
  return {
    ...posts,
    setCommentCount: commentCount =>
      posts.subscribeToPost.emitValue(createPostFixture({commentCount})),
  };
};

test('appends a new comment without fetching the others again', async () => {
  const thread = await renderThread();

  await thread.subscribeToNewComments.emitValue([
    createCommentFixture({id: 'second', text: 'Second'}),
  ]);
  await thread.setCommentCount(2);

  expect(screen.getAllByText(/^(First|Second)$/)[1]).toHaveTextContent(
    'Second',
  );
  expect(thread.fetchComments).toHaveBeenCalledTimes(1);
});

test('removes a comment that was deleted', async () => {
  const {fetchComments, setCommentCount} = await renderThread();
  fetchComments.mockResolvedValue(createPage([]));

  await setCommentCount(0);

  expect(await screen.findByText(/^No comments yet/)).toBeOnTheScreen();
});

test('fetches the comments again when the listener reaches its limit', async () => {
  const {fetchComments, subscribeToNewComments} = await renderThread();

  await subscribeToNewComments.emitValue(
    Array.from({length: MAX_NEW_COMMENT_COUNT}, (_, index) =>
      createCommentFixture({id: `comment${index}`}),
    ),
  );

  expect(fetchComments).toHaveBeenCalledTimes(2);
});

test('loads the comments on a retry after a failure', async () => {
  await renderThread(
    createFetchMock().mockRejectedValueOnce({code: 'timeout'}),
  );

  await pressButton('Try again');

  expect(await screen.findByText('First')).toBeOnTheScreen();
});
