import {useCommunityBans} from '../../hooks/communities/useCommunityMembers';
import DataList from '../common/DataList';
import EmptyState from '../common/EmptyState';
import CommunityBanItem from './CommunityBanItem';

const CommunityBanList = ({communityId}) => {
  const bans = useCommunityBans(communityId);
  return (
    <DataList
      source={bans}
      renderItem={({item}) => (
        <CommunityBanItem
          communityId={communityId}
          userId={item.id}
          onUnbanned={bans.removeItem}
        />
      )}
      emptyState={
        <EmptyState
          icon="account-check-outline"
          message="You haven’t removed anyone from this community."
        />
      }
    />
  );
};

export default CommunityBanList;
