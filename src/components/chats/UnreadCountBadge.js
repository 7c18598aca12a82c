import {useUnreadMessageCount} from '../../hooks/chats/useChatPreview';
import {formatCount} from '../../utils/format';
import Badge from '../common/Badge';

const UnreadCountBadge = ({chatId, readAt, isMuted}) => {
  const count = useUnreadMessageCount(chatId, readAt);
  return (
    <Badge
      count={count}
      fill={isMuted ? 'privateBadge' : 'primary'}
      label={formatCount(count, 'unread message')}
    />
  );
};

export default UnreadCountBadge;
