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
