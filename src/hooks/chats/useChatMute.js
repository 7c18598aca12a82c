import {getMutedChats} from '../../store/chats/chatEndpoints';
import {setChatMuted} from '../../store/chats/chatThunks';
import {useAction} from '../common/useAction';
import {useListener} from '../common/useListener';

export const useChatMute = chatId => {
  const {data: mutedChats = []} = useListener(getMutedChats);
  const [setMuted] = useAction(isMuted => setChatMuted(chatId, isMuted));
  return {isMuted: mutedChats.some(({id}) => id === chatId), setMuted};
};
