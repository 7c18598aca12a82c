import {getStream} from '../../store/live/liveEndpoints';
import {useListener} from '../common/useListener';

/** Returns the listener state of a stream. data is null if there is none. */
export const useStream = streamId =>
  useListener(getStream, streamId, {skip: !streamId});
