import {createLiveStreamRepository} from '../../repositories/liveStreams';

export default {repositories: {liveStreams: createLiveStreamRepository}};
