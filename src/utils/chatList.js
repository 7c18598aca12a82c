import {getReadAt, isChatRequest} from './chatThread';

/**
 * Returns `{id, chat, readAt, isUnread, isMuted, isRequest}` for the chats to
 * show. receipts and mutedChats are undefined until they are known.
 */
export const createChatListItems = (chats, options) => {
  const {userId, receipts, mutedChats, blockedUserIds, queuedChatIds} = options;
  const receiptsByChatId = new Map(
    receipts?.map(receipt => [receipt.chatId, receipt]),
  );
  const mutedChatIds = new Set(mutedChats?.map(({id}) => id));

  const isBlockedRequest = chat =>
    chat.kind === 'direct' &&
    isChatRequest(chat, userId) &&
    chat.memberIds.some(memberId => blockedUserIds.has(memberId));

  const createItem = chat => {
    const readAt = getReadAt(chat, userId, receiptsByChatId.get(chat.id));
    return {
      id: chat.id,
      chat,
      readAt,
      isUnread:
        receipts !== undefined && chat.members[userId].lastIncomingAt > readAt,
      isMuted: mutedChatIds.has(chat.id),
      isRequest: isChatRequest(chat, userId),
    };
  };

  return [
    ...chats.filter(
      chat => !chat.lastMessage && queuedChatIds.includes(chat.id),
    ),
    ...chats.filter(chat => chat.lastMessage && !isBlockedRequest(chat)),
  ].map(createItem);
};
