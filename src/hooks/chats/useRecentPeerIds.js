import {getOtherMemberIds} from '../../../functions/shared/chats';
import {useBlockedUserIds} from '../auth/useBlockedUserIds';
import {useUserId} from '../auth/useUser';
import {useChatList} from './useChatList';

/** Returns the other members of the latest direct chats that the user accepted. */
export const useRecentPeerIds = () => {
  const userId = useUserId();
  const blockedUserIds = useBlockedUserIds();
  const {data: items = []} = useChatList();
  return items
    .filter(
      ({chat, isRequest}) =>
        chat.kind === 'direct' && !isRequest && !chat.deletedMemberId,
    )
    .flatMap(({chat}) => getOtherMemberIds(chat, userId))
    .filter(peerId => !blockedUserIds.has(peerId));
};
