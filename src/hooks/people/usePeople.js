import {useMemo} from 'react';
import {setFollowing} from '../../store/people/followThunks';
import {
  getFollowList,
  getIsFollowing,
  getUserCounts,
} from '../../store/people/peopleEndpoints';
import {useAction} from '../common/useAction';
import {useListener} from '../common/useListener';
import {useUserList} from './useUserList';

/** data is `{followerCount, followingCount, postCount}`. */
export const useUserCounts = userId => useListener(getUserCounts, userId);

/** Returns undefined until the answer is known. */
export const useIsFollowing = (followerId, followeeId) =>
  useListener(getIsFollowing, {followerId, followeeId}).data;

export const useSetFollowing = () => useAction(setFollowing);

/** kind is `followers` or `following`. */
export const useFollowList = (userId, kind) =>
  useUserList(
    getFollowList,
    useMemo(() => ({userId, kind}), [userId, kind]),
  );
