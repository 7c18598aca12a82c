import {and, collection, doc, limit, query, where} from 'firebase/firestore';
import {getCoveringCells} from '../../functions/shared/geo';
import {
  getProProfileTexts,
  getRegion,
} from '../../functions/shared/proProfiles';
import {getSearchKeyGroups} from '../../functions/shared/search';
import {MAX_DISJUNCTION_COUNT} from '../../functions/shared/documents';
import {removeDuplicateIds} from '../utils/collections';
import {sortByDistance} from '../utils/distance';
import {rankCandidates} from '../utils/searchRanking';
import {subscribeToDocument} from './common/listeners';
import {
  createSearchFilter,
  fetchPage,
  fetchQuery,
  fetchSearchCandidates,
} from './common/reads';

const NEARBY_RADIUS_KM = 10;
const MAX_NEARBY_COUNT = 40;

/**
 * Fetches profiles in the regions around center, which the unordered global
 * queries would miss among many distant ones.
 */
const fetchNearby = async (baseQuery, {center, searchText}) => {
  if (!center) {
    return [];
  }
  const cells = getCoveringCells(center, NEARBY_RADIUS_KM);
  const regions = [...new Set(cells.map(getRegion))].slice(
    0,
    MAX_DISJUNCTION_COUNT,
  );
  const filters = [where('region', 'in', regions)];
  if (searchText) {
    // Firestore multiplies the value counts of the two filters.
    const maxKeyCount = Math.floor(MAX_DISJUNCTION_COUNT / regions.length);
    const prefixes = getSearchKeyGroups(searchText)
      .at(-1)
      .slice(0, maxKeyCount);
    filters.push(createSearchFilter(prefixes));
  }
  return fetchQuery(query(baseQuery, and(...filters), limit(MAX_NEARBY_COUNT)));
};

const searchProfiles = async (baseQuery, criteria) => {
  const {searchText, center} = criteria;
  const candidateGroups = await Promise.all([
    fetchNearby(baseQuery, criteria),
    fetchSearchCandidates(baseQuery, searchText),
  ]);
  const candidates = sortByDistance(
    removeDuplicateIds(candidateGroups.flat()),
    center,
  );
  return {
    items: rankCandidates(candidates, searchText, getProProfileTexts),
    nextCursor: null,
  };
};

const browseProfiles = async (baseQuery, criteria, cursor) => {
  const [nearbyProfiles, {items, nextCursor}] = await Promise.all([
    cursor ? [] : fetchNearby(baseQuery, criteria),
    fetchPage(baseQuery, {cursor, timeField: 'updatedAt'}),
  ]);
  return {
    items: sortByDistance([...nearbyProfiles, ...items], criteria.center),
    nextCursor,
  };
};

export const createProProfileRepository = ({db}) => ({
  subscribeToProProfile: (userId, observer) =>
    subscribeToDocument(doc(db, 'proProfiles', userId), observer),

  /** criteria is `{searchText, category, center}`, and each can be empty. */
  fetchProProfiles: (criteria, cursor) => {
    const baseQuery = query(
      collection(db, 'proProfiles'),
      where('visible', '==', true),
      ...(criteria.category
        ? [where('category', '==', criteria.category)]
        : []),
    );
    return criteria.searchText
      ? searchProfiles(baseQuery, criteria)
      : browseProfiles(baseQuery, criteria, cursor);
  },
});
