import {searchChannels} from '../../store/channels/channelEndpoints';
import {useRequest} from '../common/useRequest';
import {useIsHidden} from '../moderation/useIsHidden';

/** Searches public channels, without those that the user has reported. */
export const useChannelSearch = searchText => {
  const isHidden = useIsHidden();
  const request = useRequest(searchChannels, searchText);
  return {
    ...request,
    data: request.data?.filter(
      ({id}) => !isHidden({targetType: 'channel', targetId: id}),
    ),
  };
};
