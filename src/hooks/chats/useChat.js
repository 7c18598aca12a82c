import {useSelector} from 'react-redux';
import {
  getDirectChatId,
  getOtherMemberIds,
} from '../../../functions/shared/chats';
import {
  getChat,
  openDirectChat,
  selectListedChat,
} from '../../store/chats/chatEndpoints';
import {leaveGroup} from '../../store/chats/chatThunks';
import {formatCount} from '../../utils/format';
import {useUser, useUserId} from '../auth/useUser';
import {useAction} from '../common/useAction';
import {useListener} from '../common/useListener';
import {useRequest} from '../common/useRequest';

/** Returns the listener state of a chat. A listed chat shares the list's. */
export const useChat = chatId => {
  const listedChat = useSelector(state => selectListedChat(state, chatId));
  const listener = useListener(getChat, chatId, {
    skip: !chatId || Boolean(listedChat),
  });
  return listedChat ? {...listener, data: listedChat} : listener;
};

/** Like useChat. Given a userId, it opens or creates the direct chat. */
export const useRouteChat = ({chatId, userId: peerId}) => {
  const userId = useUserId();
  const targetId = chatId ?? getDirectChatId(userId, peerId);
  const isKnown = useSelector(state =>
    Boolean(chatId ?? selectListedChat(state, targetId)),
  );
  const request = useRequest(openDirectChat, peerId, {skip: isKnown});
  const isOpen = isKnown || Boolean(request.data);
  const listener = useChat(isOpen ? targetId : null);
  return isOpen ? listener : request;
};

/** Returns `{title, subtitle, peer}`. Only a direct chat has a peer. */
export const useChatProfile = chat => {
  const userId = useUserId();
  const isDirect = chat.kind === 'direct';
  const peer = useUser(isDirect ? getOtherMemberIds(chat, userId)[0] : null);
  return isDirect
    ? {
        title: peer.displayName,
        subtitle: peer.handle && `@${peer.handle}`,
        peer,
      }
    : {
        title: chat.title,
        subtitle: formatCount(chat.memberIds.length, 'member'),
        peer: null,
      };
};

export const useLeaveGroup = callbacks => useAction(leaveGroup, callbacks);
