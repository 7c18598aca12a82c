import {memo} from 'react';
import {useOperation} from '../../hooks/common/useAction';
import Button from '../common/Button';
import UserListItem from '../common/UserListItem';

const CommunityBanItem = ({communityId, userId, onUnbanned}) => {
  const [unbanMember, isPending] = useOperation('unbanCommunityMember', {
    onSuccess: () => onUnbanned(userId),
  });
  return (
    <UserListItem
      userId={userId}
      action={
        <Button
          label="Allow back"
          variant="secondary"
          isCompact
          isLoading={isPending}
          onPress={() => unbanMember({communityId, userId})}
        />
      }
    />
  );
};

export default memo(CommunityBanItem);
