import {createChannelMemberRepository} from '../../repositories/channelMembers';
import {createChannelRepository} from '../../repositories/channels';
import {createEmitter} from '../../utils/emitter';
import {observeListener} from '../common/observers';
import {getJoinedChannels} from './channelEndpoints';

const observeJoinedChannels = (store, {channelListChanges}) =>
  observeListener(store, getJoinedChannels, undefined, channelListChanges.emit);

export default {
  repositories: {
    channels: createChannelRepository,
    channelMembers: createChannelMemberRepository,
  },
  dependencies: {channelListChanges: createEmitter},
  tasks: [observeJoinedChannels],
};
