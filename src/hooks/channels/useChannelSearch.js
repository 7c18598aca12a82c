import {searchChannels} from '../../store/channels/channelEndpoints';
import {useRequest} from '../common/useRequest';
import {useIsHidden} from '../moderation/useIsHidden';

/** Searches public channels, except reported ones and those of blocked owners. */
export const useChannelSearch = searchText => {
  const isHidden = useIsHidden();
  const request = useRequest(searchChannels, searchText);
  return {
    ...request,
    data: request.data?.filter(
      ({id, ownerId}) =>
        !isHidden({targetType: 'channel', targetId: id, authorId: ownerId}),
    ),
  };
};
