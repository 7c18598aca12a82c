// One document holds the latest signal of a sender on one connection. The rules
// of each area allow the write if both users are in the scope that it names.
function isValidSignal(signalId, scope) {
  let signal = request.resource.data;
  return signal.scope == scope
    && isUser(signal.senderId)
    && hasExactKeys(['senderId', 'scope', 'scopeId', 'payload', 'updatedAt'])
    && isBoundedString(signal.scopeId, 200)
    && signalId == signal.senderId + ':' + (scope == 'channel' ? scope : signal.scopeId)
    && isBoundedString(signal.payload, 60000)
    && signal.updatedAt == request.time;
}

match /users/{userId}/signals/{signalId} {
  allow read: if isUser(userId);
  allow delete: if isUser(signalId.split(':')[0]);
}
