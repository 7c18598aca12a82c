// Negotiation starts before answerCall commits. Only participants get media.
function canSignalInCall(callId, recipientId) {
  let call = get(/databases/$(database)/documents/calls/$(callId)).data;
  let userIds = [request.auth.uid, recipientId];
  return call.participantIds.hasAny(userIds)
    && call.participantIds.concat(call.ringingIds).hasAll(userIds);
}

match /calls/{callId} {
  allow get: if isSignedIn() && request.auth.uid in resource.data.memberIds;
  allow list: if isSignedIn() && isBoundedQuery(10)
    && request.auth.uid in resource.data.ringingIds;
}

match /users/{userId}/signals/{signalId} {
  allow create, update: if isValidSignal(signalId, 'call')
    && canSignalInCall(request.resource.data.scopeId, userId);
}
