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
