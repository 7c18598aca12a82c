import {memo} from 'react';
import {useOpenProfile} from '../../hooks/people/useOpenProfile';
import Badge from '../common/Badge';
import UserListItem from '../common/UserListItem';
import RemoveUserButton from '../people/RemoveUserButton';

const CommunityMemberItem = ({communityId, member, canRemove, onRemoved}) => {
  const {userId} = member;
  const isOwner = member.role === 'owner';
  return (
    <UserListItem
      userId={userId}
      trailing={isOwner && <Badge text="Owner" />}
      action={
        canRemove &&
        !isOwner && (
          <RemoveUserButton
            operationName="removeCommunityMember"
            input={{communityId, userId}}
            message="They can’t post or join again until you allow it. Their posts stay."
            onRemoved={onRemoved}
          />
        )
      }
      onPress={useOpenProfile(userId)}
    />
  );
};

export default memo(CommunityMemberItem);
