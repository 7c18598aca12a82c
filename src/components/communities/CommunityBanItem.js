import {memo} from 'react';
import OperationButton from '../common/OperationButton';
import UserListItem from '../common/UserListItem';

const CommunityBanItem = ({communityId, userId, onUnbanned}) => (
  <UserListItem
    userId={userId}
    action={
      <OperationButton
        label="Allow back"
        operationName="unbanCommunityMember"
        input={{communityId, userId}}
        onSuccess={() => onUnbanned(userId)}
      />
    }
  />
);

export default memo(CommunityBanItem);
