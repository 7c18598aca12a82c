import {useUser, useUserId} from '../../hooks/auth/useUser';
import AppText from '../common/AppText';

const SenderName = ({userId, color = 'accent', style}) => {
  const {displayName} = useUser(userId);
  const isCurrentUser = useUserId() === userId;
  return (
    <AppText variant="caption" color={color} numberOfLines={1} style={style}>
      {isCurrentUser ? 'You' : displayName}
    </AppText>
  );
};

export default SenderName;
