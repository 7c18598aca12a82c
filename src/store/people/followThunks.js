import {callOperation} from '../common/requestEndpoints';
import {refetchPostLists} from '../feed/postEndpoints';

/** Follows or unfollows userId, then reloads the timeline that this changes. */
export const setFollowing =
  ({userId, isFollowing}) =>
  async dispatch => {
    const operationName = isFollowing ? 'followUser' : 'unfollowUser';
    await dispatch(callOperation(operationName, {userId}));
    dispatch(refetchPostLists());
  };
