import {hasRole} from '../../../functions/shared/channels';
import {
  getChannelBans,
  getChannelInvitations,
  getJoinRequests,
  getSentJoinRequests,
} from '../../store/channels/memberEndpoints';
import {useBlockedUserIds} from '../auth/useBlockedUserIds';
import {useListener} from '../common/useListener';

/** Returns the user's invitations, without those from blocked users. */
export const useChannelInvitations = () => {
  const blockedUserIds = useBlockedUserIds();
  const listener = useListener(getChannelInvitations);
  return {
    ...listener,
    data: listener.data?.filter(
      ({inviterId}) => !blockedUserIds.has(inviterId),
    ),
  };
};

export const useSentJoinRequests = () => useListener(getSentJoinRequests);

/** Listens only if role may read the requests. */
export const useJoinRequests = (channelId, role) =>
  useListener(getJoinRequests, channelId, {skip: !hasRole(role, 'admin')});

export const useChannelBans = (channelId, role) =>
  useListener(getChannelBans, channelId, {skip: !hasRole(role, 'admin')});
