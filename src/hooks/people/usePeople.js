import {
  getIsFollowing,
  getUserCounts,
} from '../../store/people/peopleEndpoints';
import {useListener} from '../common/useListener';

/** data is `{followerCount, followingCount, postCount}`. */
export const useUserCounts = userId => useListener(getUserCounts, userId);

/** Returns undefined until the answer is known. */
export const useIsFollowing = (followerId, followeeId) =>
  useListener(getIsFollowing, {followerId, followeeId}).data;
