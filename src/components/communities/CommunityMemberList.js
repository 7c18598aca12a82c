import {useCommunityMembers} from '../../hooks/communities/useCommunityMembers';
import DataList from '../common/DataList';
import CommunityMemberItem from './CommunityMemberItem';

const CommunityMemberList = ({communityId, isOwner}) => {
  const members = useCommunityMembers(communityId, isOwner);
  return (
    <DataList
      source={members}
      renderItem={({item}) => (
        <CommunityMemberItem
          communityId={communityId}
          member={item}
          canRemove={isOwner}
          onRemoved={members.removeItem}
        />
      )}
    />
  );
};

export default CommunityMemberList;
