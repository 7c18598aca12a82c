import {memo} from 'react';
import OperationButton from '../common/OperationButton';
import UserListItem from '../common/UserListItem';

const ChannelBanItem = ({ban: {channelId, userId}}) => (
  <UserListItem
    userId={userId}
    action={
      <OperationButton
        label="Unban"
        operationName="unbanChannelMember"
        input={{channelId, memberId: userId}}
      />
    }
  />
);

export default memo(ChannelBanItem);
