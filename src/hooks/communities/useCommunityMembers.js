import {
  getCommunityBans,
  getCommunityMembers,
} from '../../store/communities/communityEndpoints';
import {useFilteredPagedList} from '../common/useFilteredPagedList';
import {useUserList} from '../people/useUserList';

/** An owner also sees the members they have blocked, in order to remove them. */
export const useCommunityMembers = (communityId, isOwner) =>
  useUserList(getCommunityMembers, communityId, {includesBlocked: isOwner});

export const useCommunityBans = communityId =>
  useFilteredPagedList(getCommunityBans, communityId);
