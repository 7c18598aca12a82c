// A callee offers while answerCall runs, and is answered only as a participant.
function canSignalInCall(callId, recipientId) {
  let call = get(/databases/$(database)/documents/calls/$(callId)).data;
  return recipientId in call.participantIds
    && request.auth.uid in call.participantIds.concat(call.ringingIds);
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
