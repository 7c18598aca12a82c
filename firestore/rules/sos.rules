// sosPhones and sosLinks have no rule, so no client can read them.

match /sosContacts/{contactId} {
  allow read: if isUser(resource.data.ownerId) || isUser(resource.data.contactUserId);
}

match /sosEvents/{eventId} {
  allow read: if isUser(resource.data.ownerId)
    || (isSignedIn() && request.auth.uid in resource.data.recipientIds);
}

match /sosDeliveries/{deliveryId} {
  allow read: if isUser(resource.data.ownerId);
}
