import {screen} from '@testing-library/react-native';
import AppText from '../../../src/components/common/AppText';
import PostScreen from '../../../src/screens/feed/PostScreen';
import StatusFeedScreen from '../../../src/screens/feed/StatusFeedScreen';
import {
  createCommentFixture,
  createListenerMock,
  createPage,
  createPostFixture,
} from '../../support/feedScreens';
import {pressButton} from '../../support/interactions';
import {renderScreen} from '../../support/renderScreen';
import {emitValue, TEST_USER} from '../../support/testSession';

jest.mock('../../../src/components/common/AppText', () =>
  jest.fn(jest.requireActual('../../../src/components/common/AppText').default),
);

const POST = createPostFixture();
const OTHER_ROW = {id: 'other', authorId: 'theo', text: 'Other', likeCount: 77};
const OTHER_ROW_TEXTS = ['theo', 'Other', '77'];

const listOtherRowRenders = () =>
  AppText.mock.calls
    .map(([{children}]) => String(children))
    .filter(text => OTHER_ROW_TEXTS.includes(text));

/** Renders POST beside OTHER_ROW, which is both a post and a comment. */
const renderRows = async Screen => {
  const otherPost = createPostFixture(OTHER_ROW);
  const posts = {
    subscribeToPost: createListenerMock(id =>
      id === 'post' ? POST : otherPost,
    ),
    subscribeToLike: createListenerMock(null),
    subscribeToNewComments: createListenerMock([]),
    fetchComments: async () => createPage([createCommentFixture(OTHER_ROW)]),
  };
  await renderScreen(Screen, {
    params: {postId: 'post'},
    repositories: {
      posts,
      timeline: {fetchTimelinePage: async () => createPage([POST, otherPost])},
      users: {
        subscribeToUser: emitValue(id => ({...TEST_USER, id, displayName: id})),
      },
    },
  });
  await screen.findByText('theo');
  expect(listOtherRowRenders()).toContain('Other');
  AppText.mockClear();
  return posts;
};

test.each([
  ['post', StatusFeedScreen],
  ['comment', PostScreen],
])('a like renders no other %s', async (_, Screen) => {
  const {subscribeToPost, subscribeToLike} = await renderRows(Screen);

  await pressButton('Like, 2 likes');
  await subscribeToLike.emitValue({id: 'alex'}, 'post');
  await subscribeToPost.emitValue({...POST, likeCount: 3}, 'post');

  expect(screen.getByLabelText('Unlike, 3 likes')).toBeOnTheScreen();
  expect(listOtherRowRenders()).toEqual([]);
});

test('a new comment renders no other post', async () => {
  const {subscribeToPost} = await renderRows(StatusFeedScreen);

  await subscribeToPost.emitValue({...POST, commentCount: 1}, 'post');

  expect(screen.getByLabelText('Comment, 1 comment')).toBeOnTheScreen();
  expect(listOtherRowRenders()).toEqual([]);
});

test('a new comment renders no other comment', async () => {
  const {subscribeToPost, subscribeToNewComments} =
    await renderRows(PostScreen);

  await subscribeToNewComments.emitValue([createCommentFixture({text: 'New'})]);
  await subscribeToPost.emitValue({...POST, commentCount: 2});

  expect(await screen.findByText('New')).toBeOnTheScreen();
  expect(listOtherRowRenders()).toEqual([]);
});
