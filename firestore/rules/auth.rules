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
