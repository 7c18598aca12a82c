// Generated from firestore/rules by `npm run build:firestore`.
rules_version = '2';
service cloud.firestore {
  match /databases/{database}/documents {
    // A path that no rule matches is denied. Cloud Functions bypass the rules.

    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function hasExactKeys(keys) {
      return request.resource.data.keys().hasOnly(keys)
        && request.resource.data.keys().hasAll(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isBoundedString(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function isBoundedQuery(maxCount) {
      return request.query.limit <= maxCount;
    }

    function hasBlocked(ownerId, blockedId) {
      return exists(/databases/$(database)/documents/users/$(ownerId)/blocks/$(blockedId));
    }

    function isChannelMember(channelId, userId) {
      return exists(/databases/$(database)/documents/channels/$(channelId)/members/$(userId));
    }

    match /users/{userId} {
      allow get: if isSignedIn();
      allow list: if isSignedIn() && isBoundedQuery(50);
    }

    match /users/{userId}/blocks/{blockedId} {
      allow read: if isUser(userId);
    }

    // Rules cannot filter a query by its reader, so the blocked user's app omits the
    // blocker's streams, neighborhood posts and professional profile from its lists.
    match /{path=**}/blocks/{blockedId} {
      allow list: if isUser(resource.data.blockedId) && isBoundedQuery(1000);
    }

    // A callee offers while answerCall runs, and is answered only as a participant.
    function canSignalInCall(callId, recipientId) {
      let call = get(/databases/$(database)/documents/calls/$(callId)).data;
      return recipientId in call.participantIds
        && request.auth.uid in call.participantIds.concat(call.ringingIds);
    }

    match /calls/{callId} {
      allow get: if isSignedIn() && request.auth.uid in resource.data.memberIds;
      allow list: if isSignedIn() && isBoundedQuery(10)
        && request.auth.uid in resource.data.ringingIds;
    }

    match /users/{userId}/signals/{signalId} {
      allow create, update: if isValidSignal(signalId, 'call')
        && canSignalInCall(request.resource.data.scopeId, userId);
    }

    // Only the server writes the documents of this file.

    function isOwnChannel(channelId) {
      return isSignedIn() && isChannelMember(channelId, request.auth.uid);
    }

    function isAdminOfChannel(channelId) {
      return isOwnChannel(channelId)
        && get(/databases/$(database)/documents/channels/$(channelId)/members/$(request.auth.uid))
          .data.role in ['owner', 'admin'];
    }

    match /channels/{channelId} {
      allow get: if isOwnChannel(channelId)
        || (isSignedIn() && resource.data.type == 'public');
      allow list: if isSignedIn()
        && resource.data.type == 'public'
        && isBoundedQuery(50);
    }

    match /channels/{channelId}/members/{userId} {
      allow get: if isUser(userId) || isOwnChannel(channelId);
      allow list: if isOwnChannel(channelId) && isBoundedQuery(3000);
    }

    match /channelLists/{userId} {
      allow get: if isUser(userId);
    }

    match /channelInvitations/{invitationId} {
      allow list: if isUser(resource.data.userId) && isBoundedQuery(100);
    }

    match /channelRequests/{requestId} {
      allow list: if isBoundedQuery(100)
        && (isUser(resource.data.userId) || isAdminOfChannel(resource.data.channelId));
    }

    match /channelBans/{banId} {
      allow list: if isAdminOfChannel(resource.data.channelId) && isBoundedQuery(1000);
    }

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

    function isCommunityMember(communityId, userId) {
      return exists(/databases/$(database)/documents/communities/$(communityId)/members/$(userId));
    }

    match /communities/{communityId} {
      allow get: if isSignedIn();
      allow list: if isSignedIn() && isBoundedQuery(50);
    }

    match /communities/{communityId}/members/{userId} {
      allow list: if isSignedIn() && isBoundedQuery(50)
        && isCommunityMember(communityId, request.auth.uid);
    }

    match /communities/{communityId}/communityBans/{userId} {
      allow list: if isBoundedQuery(50)
        && isUser(get(/databases/$(database)/documents/communities/$(communityId)).data.ownerId);
    }

    match /users/{userId}/communityMemberships/{communityId} {
      allow read: if isUser(userId);
    }

    match /posts/{postId} {
      allow get: if isSignedIn();
      allow list: if isSignedIn() && isBoundedQuery(200);
    }

    match /posts/{postId}/comments/{commentId} {
      allow get: if isSignedIn();
      allow list: if isSignedIn() && isBoundedQuery(50);
    }

    match /posts/{postId}/likes/{userId} {
      allow get: if isUser(userId);
    }

    // A story is unreadable from the moment it expires, before it is deleted.
    match /stories/{storyId} {
      allow get: if isSignedIn()
        && (resource == null || resource.data.expiresAt > request.time);
    }

    // These two collections are counted, and an aggregation has no limit.
    match /users/{userId}/timeline/{postId} {
      allow read: if isUser(userId);
    }

    match /users/{userId}/timelineAuthors/{authorId} {
      allow read: if isUser(userId);
    }

    match /users/{userId}/storyTimeline/{storyId} {
      allow get: if isUser(userId);
      allow list: if isUser(userId) && isBoundedQuery(300);
      allow update: if isUser(userId)
        && changesOnly(['isSeen'])
        && request.resource.data.isSeen == true;
    }

    match /lastSeen/{userId} {
      allow get: if isUser(userId);
      allow create, update: if isUser(userId)
        && hasExactKeys(['feedSeenAt'])
        && request.resource.data.feedSeenAt == request.time;
    }

    function getStream(streamId) {
      return get(/databases/$(database)/documents/liveStreams/$(streamId)).data;
    }

    function isInStreamAudience(stream) {
      return stream.audience == 'public'
        || (stream.audience == 'followers' && isFollowing(request.auth.uid, stream.hostId))
        || (stream.audience == 'community' && isCommunityMember(stream.communityId, request.auth.uid));
    }

    function canWatchStream(stream) {
      return isInStreamAudience(stream) && !hasBlocked(stream.hostId, request.auth.uid);
    }

    // A viewer offers while joinStream runs. The host answers only after admission.
    function canSignalInStream(streamId, recipientId) {
      let stream = getStream(streamId);
      return isUser(stream.hostId)
        ? recipientId in stream.viewerIds
        : recipientId == stream.hostId && stream.state == 'live' && canWatchStream(stream)
          && !exists(/databases/$(database)/documents/liveStreams/$(streamId)/streamBans/$(request.auth.uid));
    }

    match /liveStreams/{streamId} {
      allow get: if isSignedIn()
        && (resource == null || isUser(resource.data.hostId) || canWatchStream(resource.data));
      allow list: if isSignedIn() && isBoundedQuery(30)
        && (resource.data.audience == 'public' || isUser(resource.data.hostId));
    }

    match /liveStreams/{streamId}/streamMessages/{messageId} {
      allow list: if isSignedIn() && isBoundedQuery(50)
        && (isUser(getStream(streamId).hostId) || request.auth.uid in getStream(streamId).viewerIds);
    }

    match /users/{userId}/signals/{signalId} {
      allow create, update: if isValidSignal(signalId, 'stream')
        && canSignalInStream(request.resource.data.scopeId, userId);
    }

    match /reports/{reportId} {
      allow read: if isUser(resource.data.reporterId);
    }

    match /proProfiles/{userId} {
      allow get: if isUser(userId)
        || (isSignedIn() && resource.data.visible == true && !hasBlocked(userId, request.auth.uid));
      allow list: if isSignedIn() && resource.data.visible == true && isBoundedQuery(50);
    }

    // The server creates a notification. Its recipient can only acknowledge it.
    match /users/{userId}/notifications/{notificationId} {
      allow list: if isUser(userId) && isBoundedQuery(50);
      allow update: if isUser(userId)
        && changesOnly(['isDelivered'])
        && request.resource.data.isDelivered == true;
    }

    function isFollowing(followerId, followeeId) {
      return exists(/databases/$(database)/documents/follows/$(followerId + '_' + followeeId));
    }

    match /follows/{followId} {
      allow get: if isSignedIn();
      allow list: if isSignedIn() && isBoundedQuery(50);
    }

    match /users/{userId}/stats/counts {
      allow get: if isSignedIn();
    }

    function canUseRadio(channelId) {
      return isSignedIn() && isChannelMember(channelId, request.auth.uid);
    }

    // The documents `floor` and `presence`.
    match /channels/{channelId}/state/{documentId} {
      allow read: if canUseRadio(channelId);
    }

    match /channels/{channelId}/voiceClips/{clipId} {
      allow list: if isBoundedQuery(50) && canUseRadio(channelId);
    }

    match /channels/{channelId}/cursors/{userId} {
      allow get: if isUser(userId);
      allow create, update: if isUser(userId)
        && hasExactKeys(['heardThroughAt'])
        && request.resource.data.heardThroughAt is timestamp
        && canUseRadio(channelId);
    }

    match /presence/{userId} {
      allow update: if isUser(userId)
        && changesOnly(['heartbeatAt'])
        && request.resource.data.heartbeatAt == request.time;
    }

    match /users/{userId}/signals/{signalId} {
      allow create, update: if isValidSignal(signalId, 'channel')
        && canUseRadio(request.resource.data.scopeId)
        && isChannelMember(request.resource.data.scopeId, userId);
    }

    // One document holds the latest signal of a sender on one connection. The rules
    // of each area allow the write if both users are in the scope that it names.
    function isValidSignal(signalId, scope) {
      let signal = request.resource.data;
      return signal.scope == scope
        && isUser(signal.senderId)
        && hasExactKeys(['senderId', 'scope', 'scopeId', 'payload', 'updatedAt'])
        && isBoundedString(signal.scopeId, 200)
        && signalId == signal.senderId + ':' + (scope == 'channel' ? scope : signal.scopeId)
        && isBoundedString(signal.payload, 60000)
        && signal.updatedAt == request.time;
    }

    match /users/{userId}/signals/{signalId} {
      allow read: if isUser(userId);
      allow delete: if isUser(signalId.split(':')[0]);
    }

    // sosPhones and sosLinks have no rule, so no client can read them.

    match /sosContacts/{contactId} {
      allow read: if isUser(resource.data.ownerId) || isUser(resource.data.contactUserId);
    }

    match /sosEvents/{eventId} {
      allow read: if isUser(resource.data.ownerId)
        || (isSignedIn() && request.auth.uid in resource.data.recipientIds);
    }

    match /sosDeliveries/{deliveryId} {
      allow read: if isUser(resource.data.ownerId);
    }
  }
}
