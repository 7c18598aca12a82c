import {getChannelMembers} from '../../store/channels/memberEndpoints';
import {useGrowingListener} from './useGrowingListener';

export const useChannelMembers = channelId =>
  useGrowingListener(getChannelMembers, {channelId, maxListedCount: 3000});
