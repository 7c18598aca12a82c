import {useChatList} from '../../hooks/chats/useChatList';
import {formatCount} from '../../utils/format';
import Badge from '../common/Badge';

const ChatsTabBadge = () => {
  const {data: items = []} = useChatList();
  const count = items.filter(item => item.isUnread && !item.isMuted).length;
  return count > 0 ? (
    <Badge count={count} label={formatCount(count, 'unread chat')} />
  ) : null;
};

export default ChatsTabBadge;
