import {useState} from 'react';
import ChipBar from '../../components/common/ChipBar';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import CommunityBanList from '../../components/communities/CommunityBanList';
import CommunityMemberList from '../../components/communities/CommunityMemberList';
import {useUserId} from '../../hooks/auth/useUser';
import {useCommunity} from '../../hooks/communities/useCommunities';

const LIST_OPTIONS = [
  {value: 'members', label: 'Current'},
  {value: 'bans', label: 'Removed'},
];

const CommunityMembersScreen = ({route}) => {
  const {communityId} = route.params;
  const {data: community} = useCommunity(communityId);
  const isOwner = useUserId() === community?.ownerId;
  const [listName, setListName] = useState('members');

  return (
    <Screen
      header={
        <>
          <ScreenHeader title="Members" subtitle={community?.name} />
          {isOwner && (
            <ChipBar
              label="List"
              options={LIST_OPTIONS}
              value={listName}
              onChange={setListName}
            />
          )}
        </>
      }>
      {listName === 'members' ? (
        <CommunityMemberList communityId={communityId} isOwner={isOwner} />
      ) : (
        <CommunityBanList communityId={communityId} />
      )}
    </Screen>
  );
};

export default CommunityMembersScreen;
