import {memo} from 'react';
import {useOperation} from '../../hooks/common/useAction';
import Button from '../common/Button';
import UserListItem from '../common/UserListItem';

const ChannelBanItem = ({ban: {channelId, userId}}) => {
  const [unbanMember, isPending] = useOperation('unbanChannelMember');
  return (
    <UserListItem
      userId={userId}
      action={
        <Button
          label="Unban"
          variant="secondary"
          isCompact
          isLoading={isPending}
          onPress={() => unbanMember({channelId, memberId: userId})}
        />
      }
    />
  );
};

export default memo(ChannelBanItem);
