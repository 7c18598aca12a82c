import {getJoinedChannels} from '../../store/channels/channelEndpoints';
import {useListener} from '../common/useListener';

export const useJoinedChannels = () => useListener(getJoinedChannels);

/** Returns the listener state of a channel. data is null for a non-member. */
export const useChannel = channelId => {
  const {data: channels, ...state} = useJoinedChannels();
  return {
    ...state,
    data: channels && (channels.find(({id}) => id === channelId) ?? null),
  };
};
