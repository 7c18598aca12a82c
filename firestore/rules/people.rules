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
