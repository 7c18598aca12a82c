import {useCommunity} from '../../hooks/communities/useCommunities';
import RadioListItem from '../common/RadioListItem';

const CommunityOption = ({communityId, ...props}) => {
  const {data: community} = useCommunity(communityId);
  return community ? <RadioListItem title={community.name} {...props} /> : null;
};

export default CommunityOption;
