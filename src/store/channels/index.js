import {createChannelMemberRepository} from '../../repositories/channelMembers';
import {createChannelRepository} from '../../repositories/channels';
import {observeListener} from '../common/observers';
import {getJoinedChannels} from './channelEndpoints';

const observeJoinedChannels = store =>
  observeListener(store, getJoinedChannels);

export default {
  repositories: {
    channels: createChannelRepository,
    channelMembers: createChannelMemberRepository,
  },
  tasks: [observeJoinedChannels],
};
