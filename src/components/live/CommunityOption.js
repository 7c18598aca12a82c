import {useCommunity} from '../../hooks/communities/useCommunities';
import RadioListItem from '../common/RadioListItem';
import CommunityAvatar from '../communities/CommunityAvatar';

const CommunityOption = ({communityId, ...props}) => {
  const {data: community} = useCommunity(communityId);
  return community ? (
    <RadioListItem
      leading={<CommunityAvatar community={community} size={40} />}
      title={community.name}
      {...props}
    />
  ) : null;
};

export default CommunityOption;
