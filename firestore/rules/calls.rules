function areCallParticipants(callId, userIds) {
  return get(/databases/$(database)/documents/calls/$(callId)).data.participantIds.hasAll(userIds);
}

match /calls/{callId} {
  allow get: if isSignedIn() && request.auth.uid in resource.data.memberIds;
  allow list: if isSignedIn() && isBoundedQuery(10)
    && request.auth.uid in resource.data.ringingIds;
}

match /users/{userId}/signals/{signalId} {
  allow create, update: if isValidSignal(signalId, 'call')
    && areCallParticipants(request.resource.data.scopeId, [request.auth.uid, userId]);
}
