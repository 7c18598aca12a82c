/**
 * Returns why a media item is blurred: `sensitive`, `unclassified`, `loading` or
 * null. freshness is `current` if a listener delivered item. It is `loading` or
 * `unavailable` for a cached item, which reports can have flagged since.
 */
export const getConcealmentReason = (item, {isOwn, freshness = 'current'}) => {
  if (item.sensitive || item.isFlaggedByReports) {
    return 'sensitive';
  }
  if (isOwn || item.type === 'audio') {
    return null;
  }
  if (!item.isClassified || freshness === 'unavailable') {
    return 'unclassified';
  }
  return freshness === 'loading' ? 'loading' : null;
};
