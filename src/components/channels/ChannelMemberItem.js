import {memo} from 'react';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import UserListItem from '../common/UserListItem';

const BADGES_BY_ROLE = {
  owner: <Badge text="Owner" />,
  admin: <Badge text="Admin" fill="primaryContainer" color="accent" />,
};

const ChannelMemberItem = ({member, isCurrentUser, onSelect}) => (
  <UserListItem
    userId={member.userId}
    trailing={
      <>
        {isCurrentUser && (
          <AppText variant="metadata" color="secondaryText">
            You
          </AppText>
        )}
        {BADGES_BY_ROLE[member.role]}
      </>
    }
    onPress={isCurrentUser ? undefined : () => onSelect(member)}
  />
);

export default memo(ChannelMemberItem);
