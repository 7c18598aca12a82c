import {api} from '../common/api';
import {callOperation} from '../common/requestEndpoints';
import {selectUserId} from '../common/shellSlice';
import {refetchPostLists} from '../feed/postEndpoints';
import {getFollowList} from './peopleEndpoints';

/** An unfollow has no counterpart: its row stays, so that it can be undone. */
const addToFollowingList = (followerId, followeeId) =>
  api.util.updateQueryData(
    getFollowList.name,
    {userId: followerId, kind: 'following'},
    ({pages}) => {
      const items = pages.flatMap(page => page.items);
      if (!items.some(({id}) => id === followeeId)) {
        pages[0].items.unshift({id: followeeId});
      }
    },
  );

/** Follows or unfollows userId, then updates the lists that this changes. */
export const setFollowing =
  ({userId, isFollowing}) =>
  async (dispatch, getState) => {
    const operationName = isFollowing ? 'followUser' : 'unfollowUser';
    await dispatch(callOperation(operationName, {userId}));
    if (isFollowing) {
      dispatch(addToFollowingList(selectUserId(getState()), userId));
    }
    dispatch(refetchPostLists());
  };
