function getChat(chatId) {
  return get(/databases/$(database)/documents/chats/$(chatId)).data;
}

function isChatMember(chatId) {
  return isSignedIn() && request.auth.uid in getChat(chatId).memberIds;
}

// A block or a deleted account makes a direct chat read-only.
function canWriteToChat(chat) {
  return request.auth.uid in chat.memberIds
    && (chat.kind == 'group'
      || (chat.deletedMemberId == null
        && !hasBlocked(chat.memberIds[0], chat.memberIds[1])
        && !hasBlocked(chat.memberIds[1], chat.memberIds[0])));
}

function isChatMediaUrl(url, chat) {
  return url.replace('[0-9a-f]{32}$', '') == chat.mediaUrlPrefix;
}

function isValidChatMessage(message, chat) {
  return hasExactKeys(['type', 'senderId', 'keyVersion', 'ciphertext', 'signature', 'mediaUrls', 'sentAt'])
    && canWriteToChat(chat)
    && chat.members[request.auth.uid].throttledUntil <= request.time
    && message.type == 'encrypted'
    && message.keyVersion == chat.keyVersion
    && isBoundedString(message.ciphertext, 36000)
    && isBoundedString(message.signature, 88)
    && message.mediaUrls is list
    && message.mediaUrls.size() <= 2
    && (message.mediaUrls.size() < 1 || isChatMediaUrl(message.mediaUrls[0], chat))
    && (message.mediaUrls.size() < 2 || isChatMediaUrl(message.mediaUrls[1], chat))
    && message.sentAt == request.time;
}

function isValidChatReceipt(receipt, chatId) {
  return receipt.keys().hasOnly(['chatId', 'userId', 'deliveredAt', 'readAt'])
    && receipt.chatId == chatId
    && isUser(receipt.userId)
    && receipt.deliveredAt is timestamp
    && receipt.get('readAt', request.time) is timestamp;
}

match /identities/{userId} {
  allow get: if isUser(userId);
}

match /chats/{chatId} {
  allow get: if isSignedIn() && request.auth.uid in resource.data.memberIds;
  allow list: if isSignedIn()
    && request.auth.uid in resource.data.memberIds
    && isBoundedQuery(1000);
}

match /chats/{chatId}/keys/{keyVersion} {
  allow get: if isChatMember(chatId);
}

match /chats/{chatId}/messages/{messageId} {
  allow get: if isChatMember(chatId);
  allow list: if isChatMember(chatId) && isBoundedQuery(100);
  allow create: if isUser(request.resource.data.senderId)
    && messageId.matches('[0-9a-f]{24}')
    && isValidChatMessage(request.resource.data, getChat(chatId));
}

match /chats/{chatId}/chatReceipts/{userId} {
  allow list: if isChatMember(chatId) && isBoundedQuery(50);
  allow create, update: if isUser(userId)
    && isChatMember(chatId)
    && isValidChatReceipt(request.resource.data, chatId);
}

match /{path=**}/chatReceipts/{userId} {
  allow list: if isUser(resource.data.userId) && isBoundedQuery(1000);
}

match /chats/{chatId}/typing/{userId} {
  allow list: if isChatMember(chatId) && isBoundedQuery(50);
  allow create, update: if isUser(userId)
    && canWriteToChat(getChat(chatId))
    && hasExactKeys(['updatedAt'])
    && request.resource.data.updatedAt == request.time;
  allow delete: if isUser(userId);
}

match /users/{userId}/mutedChats/{chatId} {
  allow list: if isUser(userId) && isBoundedQuery(1000);
  allow create, update: if isUser(userId) && isChatMember(chatId) && hasExactKeys([]);
  allow delete: if isUser(userId);
}
