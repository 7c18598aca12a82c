import {getStreamLink} from '../../../functions/shared/live';
import {useServices} from '../../context/ServicesContext';
import {getStream} from '../../store/live/liveEndpoints';
import {createLinkUrl} from '../../utils/links';
import {useListener} from '../common/useListener';
import {useToast} from '../common/useToast';

/** Returns the listener state of a stream. data is null if there is none. */
export const useStream = streamId =>
  useListener(getStream, streamId, {skip: !streamId});

export const useShareStream = ({id, title}) => {
  const {sharing} = useServices();
  const {showError} = useToast();
  return () =>
    sharing
      .shareText(`${title}\n${createLinkUrl(getStreamLink(id))}`)
      .catch(showError);
};
