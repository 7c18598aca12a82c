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
