import {act, screen} from '@testing-library/react-native';
import FollowListScreen from '../../../src/screens/people/FollowListScreen';
import {setFollowing} from '../../../src/store/people/followThunks';
import {mockOperation} from '../../support/operations';
import {renderScreen} from '../../support/renderScreen';
import {emitValue, TEST_USER} from '../../support/testSession';

const renderFollowees = (followeeIds, blocks = []) =>
  renderScreen(FollowListScreen, {
    params: {userId: TEST_USER.id, kind: 'following'},
    repositories: {
      callOperation: mockOperation('followUser').callOperation,
      users: {
        subscribeToUser: emitValue(id => ({...TEST_USER, id, handle: id})),
      },
      blocks: {subscribeToBlocks: emitValue(blocks)},
      follows: {
        fetchFollowPage: async () => ({
          items: followeeIds.map(id => ({id})),
          nextCursor: null,
        }),
      },
    },
  });

test('lists a person who is followed from another screen', async () => {
  const {store} = await renderFollowees([]);
  await screen.findByText('Not following anyone yet.');

  await act(() =>
    store.dispatch(setFollowing({userId: 'maya', isFollowing: true})),
  );

  expect(await screen.findByText('@maya')).toBeOnTheScreen();
});

test('omits a blocked person', async () => {
  await renderFollowees(['theo', 'maya'], [{id: 'theo'}]);

  await screen.findByText('@maya');
  expect(screen.queryByText('@theo')).toBeNull();
});
