import {useUser} from '../../hooks/auth/useUser';
import Avatar from './Avatar';

const UserAvatar = ({userId, size}) => {
  const {displayName, avatarUrl, isDeleted} = useUser(userId);
  return (
    <Avatar
      colorKey={userId}
      name={isDeleted ? '' : displayName}
      imageUrl={avatarUrl}
      size={size}
    />
  );
};

export default UserAvatar;
