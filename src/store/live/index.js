import {declareBackgroundOperation} from '../../outbox/handlers/backgroundOperation';
import {createLiveStreamRepository} from '../../repositories/liveStreams';

export default {
  repositories: {liveStreams: createLiveStreamRepository},
  jobHandlers: {endStream: declareBackgroundOperation('endStream')},
};
