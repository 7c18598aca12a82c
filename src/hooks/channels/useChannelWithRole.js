import {getChannelMembership} from '../../store/channels/memberEndpoints';
import {useListener} from '../common/useListener';
import {useChannel} from './useChannels';

/**
 * Returns `{channel, role, error, retry}`. channel is null for a non-member, and
 * undefined until both it and the user's role are known.
 */
export const useChannelWithRole = channelId => {
  const {data: channel, error, retry} = useChannel(channelId);
  const membership = useListener(getChannelMembership, channelId);
  const role = membership.data?.role;
  return {
    channel: channel && !role ? undefined : channel,
    role,
    error: error ?? membership.error,
    retry,
  };
};
