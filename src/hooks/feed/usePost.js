import {getPost} from '../../store/feed/postEndpoints';
import {useUserId} from '../auth/useUser';
import {useListener} from '../common/useListener';
import {useCommunity} from '../communities/useCommunities';

/**
 * Returns the listener state of a post. data is cachedPost until the server
 * answers, and null once the post is deleted.
 */
export const usePost = (postId, cachedPost) => {
  const {data = cachedPost, ...state} = useListener(getPost, postId);
  return {...state, data};
};

/** Returns true for the author of post and for the owner of its community. */
export const useCanManagePost = ({authorId, communityId}) => {
  const {data: community} = useCommunity(communityId);
  return [authorId, community?.ownerId].includes(useUserId());
};
