import {useChatProfile} from '../../hooks/chats/useChat';
import Avatar from '../common/Avatar';
import UserAvatar from '../common/UserAvatar';

const ChatAvatar = ({chat, size}) => {
  const {peer} = useChatProfile(chat);
  return peer ? (
    <UserAvatar userId={peer.id} size={size} />
  ) : (
    <Avatar colorKey={chat.id} icon="account-group" size={size} />
  );
};

export default ChatAvatar;
