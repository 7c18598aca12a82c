import {
  getCommunity,
  getCommunityMemberships,
} from '../../store/communities/communityEndpoints';
import {useListener} from '../common/useListener';

/** Returns the listener state of a community. data is null if there is none. */
export const useCommunity = communityId =>
  useListener(getCommunity, communityId, {skip: !communityId});

/** data holds `{id, joinedAt}` for each joined community, newest first. */
export const useJoinedCommunities = () => useListener(getCommunityMemberships);

/** Returns undefined until the answer is known. */
export const useIsCommunityMember = communityId =>
  useJoinedCommunities().data?.some(({id}) => id === communityId);
