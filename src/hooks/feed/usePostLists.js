import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {
  getCommunityPosts,
  getUserPosts,
  refetchPostLists,
} from '../../store/feed/postEndpoints';
import {usePagedList} from '../common/useRequest';

/** Returns the source of a PostList, for a createPostListEndpoint endpoint. */
export const usePostList = (endpoint, argument, options) =>
  usePagedList(endpoint, argument, {
    refetchOnMountOrArgChange: true,
    ...options,
  });

export const useUserPosts = userId => usePostList(getUserPosts, userId);

export const useCommunityPosts = communityId =>
  usePostList(getCommunityPosts, communityId);

/** Returns a function that reloads every post list without a spinner. */
export const useRefetchPostLists = () => {
  const dispatch = useDispatch();
  return useCallback(() => dispatch(refetchPostLists()), [dispatch]);
};
