/** Returns why a media item is blurred: `sensitive`, `unclassified` or null. */
export const getConcealmentReason = (item, isOwn) => {
  if (item.sensitive || item.isFlaggedByReports) {
    return 'sensitive';
  }
  return item.isClassified || isOwn ? null : 'unclassified';
};
