import {waitFor} from '@testing-library/react-native';
import {
  deletePost,
  discardPublication,
  selectPublicationJobs,
} from '../../../src/store/feed/publicationJobs';
import {enqueuePost, enqueueStory} from '../../../src/store/feed/publishing';
import {createTestSession} from '../../support/testSession';

const POST_THUNK = enqueuePost({postId: 'draft', media: []});

/** requests collects `{name, input, resolve}` of each feed operation. */
const enqueueDraft = async (thunk, deviceState) => {
  const requests = [];
  const callOperation = (name, input) =>
    new Promise(
      resolve =>
        /Post|Story/.test(name) && requests.push({name, input, resolve}),
    );
  const {store} = await createTestSession({
    deviceState,
    repositories: {callOperation},
  });
  await store.dispatch(thunk);
  const waitForRequests = count =>
    waitFor(() => expect(requests).toHaveLength(count));
  return {store, requests, waitForRequests};
};

test.each([
  ['deletePost', POST_THUNK, {postId: 'draft'}],
  [
    'deleteStory',
    enqueueStory({storyId: 'draft', media: []}),
    {storyId: 'draft'},
  ],
])(
  'calls %s for a draft that is discarded during its request',
  async (name, thunk, input) => {
    const {store, requests, waitForRequests} = await enqueueDraft(thunk);
    await waitForRequests(1);

    await store.dispatch(discardPublication('draft'));
    requests[0].resolve(null);

    await waitForRequests(2);
    expect(requests[1]).toMatchObject({name, input});
  },
);

test('queues no deletion for a draft that was never sent', async () => {
  const {store} = await enqueueDraft(POST_THUNK, {isOnline: false});

  await store.dispatch(discardPublication('draft'));

  expect(selectPublicationJobs(store.getState())).toEqual([]);
});

test('does not replay the creation of a deleted post', async () => {
  const {store, waitForRequests} = await enqueueDraft(POST_THUNK);
  await waitForRequests(1);

  store.dispatch(deletePost('draft'));

  await waitForRequests(2);
  expect(selectPublicationJobs(store.getState())).toEqual([]);
});
