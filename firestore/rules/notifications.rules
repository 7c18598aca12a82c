// The server creates a notification. Its recipient can only acknowledge it.
match /users/{userId}/notifications/{notificationId} {
  allow list: if isUser(userId) && isBoundedQuery(50);
  allow update: if isUser(userId)
    && changesOnly(['isDelivered'])
    && request.resource.data.isDelivered == true;
}
