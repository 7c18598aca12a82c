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
