import {useUser, useUserId} from '../../hooks/auth/useUser';
import AppText from '../common/AppText';

// Empty text has no height, so a row would grow after the list has scrolled.
const NO_BREAK_SPACE = '\u00a0';

const SenderName = ({userId, color = 'accent', style}) => {
  const {displayName} = useUser(userId);
  const isCurrentUser = useUserId() === userId;
  return (
    <AppText variant="caption" color={color} numberOfLines={1} style={style}>
      {isCurrentUser ? 'You' : displayName || NO_BREAK_SPACE}
    </AppText>
  );
};

export default SenderName;
