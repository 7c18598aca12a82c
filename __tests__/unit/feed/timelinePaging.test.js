import {act, renderHookAsync, waitFor} from '@testing-library/react-native';
import fc from 'fast-check';
import {Provider} from 'react-redux';
import {usePostList} from '../../../src/hooks/feed/usePostLists';
import {createTimelineRepository} from '../../../src/repositories/timeline';
import {api} from '../../../src/store/common/api';
import {refetchPostLists} from '../../../src/store/feed/postEndpoints';
import {getTimeline} from '../../../src/store/feed/timelineEndpoints';
import {createTestSession} from '../../support/testSession';

jest.mock('firebase/firestore', () => ({
  ...require('../../support/memoryQueries'),
  doc: (db, name, id) => db[name].find(item => item.id === id),
  getDocFromServer: async item => ({
    id: item?.id,
    exists: () => Boolean(item),
    data: () => item,
  }),
}));

// Few distinct times, so that posts with equal times span page boundaries.
const timesArbitrary = fc.array(fc.nat(8), {maxLength: 70, size: 'max'});
const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(
      'publish',
      'delete',
      'loadMore',
      'refresh',
      'refetch',
    ),
    index: fc.nat(70),
  }),
  {minLength: 4, maxLength: 12},
);

const renderTimeline = async times => {
  const db = {timeline: [], posts: []};
  const insertPost = createdAt => {
    const post = {id: `post${db.timeline.length}`, createdAt};
    db.timeline.push(post);
    db.posts.push(post);
  };
  times.forEach(insertPost);
  const {store} = await createTestSession({
    repositories: {timeline: createTimelineRepository({db, userId: 'alex'})},
  });
  const {result, rerenderAsync} = await renderHookAsync(
    () => usePostList(getTimeline),
    {wrapper: ({children}) => <Provider store={store}>{children}</Provider>},
  );
  await waitFor(() => expect(result.current.data).toBeDefined());

  const runRequest = async startRequest => {
    await act(async () => {
      await startRequest(result.current, store);
      await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
    });
    // The store notifies its subscribers only at the next frame.
    await rerenderAsync();
  };
  return {db, insertPost, result, runRequest};
};

const checkMergedPages = async (times, steps) => {
  const {db, insertPost, result, runRequest} = await renderTimeline(times);
  let postsAtLastReload = [...db.posts];
  const reloadList = startRequest => {
    postsAtLastReload = [...db.posts];
    return runRequest(startRequest);
  };
  const actionsByName = {
    publish: () => insertPost(100 + db.timeline.length),
    delete: index => db.posts.splice(index, 1),
    loadMore: () => runRequest(list => list.loadMore()),
    refresh: () => reloadList(list => list.refresh()),
    refetch: () => reloadList((_, store) => store.dispatch(refetchPostLists())),
  };

  for (const {name, index} of steps) {
    await actionsByName[name](index);
  }
  while (result.current.hasMore) {
    await actionsByName.loadMore();
  }

  const isStored = ({id}) => db.posts.some(post => post.id === id);
  expect(result.current.data.filter(isStored)).toEqual(
    postsAtLastReload
      .filter(isStored)
      .sort((a, b) => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1)),
  );
};

test('merges pages in order, without a duplicate or gap, while posts change', () =>
  fc.assert(
    fc.asyncProperty(timesArbitrary, stepsArbitrary, checkMergedPages),
    {seed: 1, numRuns: 25},
  ));
