// A path that no rule matches is denied. Cloud Functions bypass the rules.

function isSignedIn() {
  return request.auth != null;
}

function isUser(userId) {
  return isSignedIn() && request.auth.uid == userId;
}

function hasExactKeys(keys) {
  return request.resource.data.keys().hasOnly(keys)
    && request.resource.data.keys().hasAll(keys);
}

function changesOnly(keys) {
  return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
}

function isBoundedString(value, maxLength) {
  return value is string && value.size() > 0 && value.size() <= maxLength;
}

function isBoundedQuery(maxCount) {
  return request.query.limit <= maxCount;
}

function hasBlocked(ownerId, blockedId) {
  return exists(/databases/$(database)/documents/users/$(ownerId)/blocks/$(blockedId));
}

function isChannelMember(channelId, userId) {
  return exists(/databases/$(database)/documents/channels/$(channelId)/members/$(userId));
}
