import {hasRole} from '../../../functions/shared/channels';
import {
  getChannelBans,
  getChannelInvitations,
  getJoinRequests,
  getSentJoinRequests,
} from '../../store/channels/memberEndpoints';
import {useListener} from '../common/useListener';
import {useIsHidden} from '../moderation/useIsHidden';
import {useGrowingListener} from './useGrowingListener';

/** Returns the user's invitations, except from blocked users or reported channels. */
export const useChannelInvitations = () => {
  const isHidden = useIsHidden();
  const listener = useListener(getChannelInvitations);
  return {
    ...listener,
    data: listener.data?.filter(
      ({channelId, inviterId}) =>
        !isHidden({
          targetType: 'channel',
          targetId: channelId,
          authorId: inviterId,
        }),
    ),
  };
};

export const useSentJoinRequests = () => useListener(getSentJoinRequests);

/** Listens only if role may read the requests. */
export const useJoinRequests = (channelId, role) =>
  useListener(getJoinRequests, channelId, {skip: !hasRole(role, 'admin')});

export const useChannelBans = (channelId, role) =>
  useGrowingListener(getChannelBans, {
    channelId,
    maxListedCount: 1000,
    skip: !hasRole(role, 'admin'),
  });
