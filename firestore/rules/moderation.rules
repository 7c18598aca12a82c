match /reports/{reportId} {
  allow read: if isUser(resource.data.reporterId);
}
