match /users/{userId} {
  allow get: if isSignedIn();
  allow list: if isSignedIn() && isBoundedQuery(50);
}

match /users/{userId}/blocks/{blockedId} {
  allow read: if isUser(userId);
}
