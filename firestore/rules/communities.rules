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
