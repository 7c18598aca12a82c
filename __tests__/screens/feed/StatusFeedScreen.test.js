import {act, screen} from '@testing-library/react-native';
import {HOUR_MS} from '../../../functions/shared/time';
import StatusFeedScreen from '../../../src/screens/feed/StatusFeedScreen';
import {enqueuePost} from '../../../src/store/feed/publishing';
import {
  createListenerMock,
  createPage,
  createPostFixture,
} from '../../support/feedScreens';
import {pressButton} from '../../support/interactions';
import {renderScreen} from '../../support/renderScreen';

const POST = createPostFixture();
const SUMMARY_TEXT = '3 new posts from 2 people';
const FUTURE_TIME_MS = Date.now() + HOUR_MS;

const renderFeed = async ({latePostIds = [], callOperation} = {}) => {
  const timeline = {
    fetchTimelinePage: jest.fn(async () => createPage([POST])),
    fetchFeedSummary: jest.fn().mockResolvedValueOnce({
      postCount: 3,
      authorCount: 2,
      feedSeenAt: 2000,
      latePostIds,
    }),
    subscribeToNewestEntry: createListenerMock(null),
    markFeedSeen: jest.fn(async () => {}),
  };
  const {store} = await renderScreen(StatusFeedScreen, {
    repositories: {timeline, callOperation},
  });
  await screen.findByText(POST.text);
  await screen.findByText(SUMMARY_TEXT);

  const deliverPost = (timeField, times) => {
    const post = createPostFixture({id: 'new', text: 'Delivered', ...times});
    timeline.fetchTimelinePage.mockResolvedValue(createPage([post, POST]));
    return timeline.subscribeToNewestEntry.emitValue(
      {id: post.id, isOwn: false, ...times},
      timeField,
    );
  };
  return {...timeline, store, deliverPost};
};

describe.each([
  ['is published', 'createdAt', {createdAt: FUTURE_TIME_MS}],
  [
    'a fan-out job delivers',
    'deliveredAt',
    {createdAt: 1, deliveredAt: FUTURE_TIME_MS},
  ],
])('a post that %s during the visit', (_, timeField, times) => {
  test('does not move the list', async () => {
    const {deliverPost} = await renderFeed();

    await deliverPost(timeField, times);

    expect(screen.getByText('New posts')).toBeOnTheScreen();
    expect(screen.queryByText('Delivered')).toBeNull();
  });

  test('is listed on request, below the same summary', async () => {
    const {deliverPost} = await renderFeed();
    await deliverPost(timeField, times);

    await pressButton('New posts');

    expect(await screen.findByText('Delivered')).toBeOnTheScreen();
    expect(screen.getByText(SUMMARY_TEXT)).toBeOnTheScreen();
  });

  test('advances feedSeenAt only once it is listed', async () => {
    const {deliverPost, markFeedSeen} = await renderFeed();
    await deliverPost(timeField, times);
    expect(markFeedSeen).toHaveBeenCalledTimes(1);

    await pressButton('New posts');

    expect(markFeedSeen).toHaveBeenCalledTimes(2);
  });
});

test('lists an older post that a fan-out job delivered before the visit', async () => {
  const {deliverPost} = await renderFeed();

  await deliverPost('deliveredAt', {createdAt: 1, deliveredAt: 3000});

  expect(await screen.findByText('Delivered')).toBeOnTheScreen();
});

test('marks a post as new that was delivered after the last visit', async () => {
  await renderFeed({latePostIds: [POST.id]});

  expect(screen.getByLabelText('New')).toBeOnTheScreen();
});

test('shows a published post before the list is fetched again', async () => {
  const post = createPostFixture({id: 'own', likeCount: 0, createdAt: 2000});
  const {store, fetchTimelinePage} = await renderFeed({
    callOperation: name =>
      new Promise(resolve => name === 'createPost' && resolve({post})),
  });
  fetchTimelinePage.mockReturnValue(new Promise(() => {}));

  await act(() =>
    store.dispatch(enqueuePost({postId: 'own', scope: 'status', media: []})),
  );

  expect(await screen.findByLabelText('Like, 0 likes')).toBeOnTheScreen();
});
