match /proProfiles/{userId} {
  allow get: if isUser(userId)
    || (isSignedIn() && resource.data.visible == true && !hasBlocked(userId, request.auth.uid));
  allow list: if isSignedIn() && resource.data.visible == true && isBoundedQuery(50);
}
