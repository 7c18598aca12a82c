import {useUser} from '../../hooks/auth/useUser';
import ListItem from './ListItem';
import UserAvatar from './UserAvatar';

/** A ListItem with the avatar, name and handle of userId. */
const UserListItem = ({userId, ...props}) => {
  const {displayName, handle} = useUser(userId);
  return (
    <ListItem
      leading={<UserAvatar userId={userId} />}
      title={displayName}
      titleLineCount={1}
      subtitle={handle && `@${handle}`}
      subtitleLineCount={props.subtitle ? undefined : 1}
      {...props}
    />
  );
};

export default UserListItem;
