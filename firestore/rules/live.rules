function getStream(streamId) {
  return get(/databases/$(database)/documents/liveStreams/$(streamId)).data;
}

function isInStreamAudience(stream) {
  return stream.audience == 'public'
    || (stream.audience == 'followers' && isFollowing(request.auth.uid, stream.hostId))
    || (stream.audience == 'community' && isCommunityMember(stream.communityId, request.auth.uid));
}

function isHostAndViewer(stream, hostId, viewerId) {
  return stream.hostId == hostId && viewerId in stream.viewerIds;
}

function isStreamConnection(stream, firstUserId, secondUserId) {
  return isHostAndViewer(stream, firstUserId, secondUserId)
    || isHostAndViewer(stream, secondUserId, firstUserId);
}

match /liveStreams/{streamId} {
  allow get: if isSignedIn() && (
    resource == null
    || isUser(resource.data.hostId)
    || (isInStreamAudience(resource.data) && !hasBlocked(resource.data.hostId, request.auth.uid))
  );
  allow list: if isSignedIn() && isBoundedQuery(30)
    && (resource.data.audience == 'public' || isUser(resource.data.hostId));
}

match /liveStreams/{streamId}/streamMessages/{messageId} {
  allow list: if isSignedIn() && isBoundedQuery(50)
    && (isUser(getStream(streamId).hostId) || request.auth.uid in getStream(streamId).viewerIds);
}

match /users/{userId}/signals/{signalId} {
  allow create, update: if isValidSignal(signalId, 'stream')
    && isStreamConnection(getStream(request.resource.data.scopeId), request.auth.uid, userId);
}
