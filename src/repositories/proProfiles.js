import {collection, doc, limit, query, where} from 'firebase/firestore';
import {splitIntoChunks} from '../../functions/shared/arrays';
import {getCoveringCells} from '../../functions/shared/geo';
import {
  getProProfileTexts,
  getRegion,
} from '../../functions/shared/proProfiles';
import {getSearchKeyGroups} from '../../functions/shared/search';
import {removeDuplicateIds} from '../utils/collections';
import {sortByDistance} from '../utils/distance';
import {rankCandidates} from '../utils/searchRanking';
import {subscribeToDocument} from './common/listeners';
import {fetchPage, fetchQuery} from './common/reads';
import {CANDIDATES_PER_QUERY, fetchSearchCandidates} from './common/search';

const NEARBY_RADIUS_KM = 10;
const NEARBY_BROWSE_COUNT = 40;
// Firestore allows 100 filters and sort orders in disjunctive normal form, and
// each disjunction here has up to four filters.
const MAX_NEARBY_DISJUNCTION_COUNT = 24;

const getNearbyRegions = center =>
  [...new Set(getCoveringCells(center, NEARBY_RADIUS_KM).map(getRegion))].slice(
    0,
    MAX_NEARBY_DISJUNCTION_COUNT,
  );

const fetchNearbyProfiles = (baseQuery, center) =>
  fetchQuery(
    query(
      baseQuery,
      where('region', 'in', getNearbyRegions(center)),
      limit(NEARBY_BROWSE_COUNT),
    ),
  );

/**
 * Fetches single-word matches in the regions around center, which the unordered
 * global queries would miss among many distant ones.
 */
const fetchNearbyCandidates = (baseQuery, center, keyGroups) => {
  const regions = getNearbyRegions(center);
  const keysPerQuery = Math.floor(
    MAX_NEARBY_DISJUNCTION_COUNT / regions.length,
  );
  return fetchSearchCandidates(
    query(baseQuery, where('region', 'in', regions)),
    keyGroups.flatMap(keys => splitIntoChunks(keys, keysPerQuery)),
  );
};

/** Skips the distant prefix matches if the nearby matches fill a query. */
const fetchWordCandidates = async (baseQuery, center, keyGroups) => {
  const [typoKeys, prefixes] = keyGroups.slice(-2);
  const nearbyCandidates = center
    ? await fetchNearbyCandidates(baseQuery, center, [typoKeys, prefixes])
    : [];
  return nearbyCandidates.length >= CANDIDATES_PER_QUERY
    ? nearbyCandidates
    : nearbyCandidates.concat(
        await fetchSearchCandidates(baseQuery, [prefixes]),
      );
};

const searchProfiles = async (baseQuery, {searchText, center}) => {
  const keyGroups = getSearchKeyGroups(searchText);
  const candidateGroups = await Promise.all([
    fetchWordCandidates(baseQuery, center, keyGroups),
    fetchSearchCandidates(baseQuery, keyGroups.slice(0, -1)),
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

const browseProfiles = async (baseQuery, {center}, cursor) => {
  const [nearbyProfiles, {items, nextCursor}] = await Promise.all([
    center && !cursor ? fetchNearbyProfiles(baseQuery, center) : [],
    fetchPage(baseQuery, {cursor, timeField: 'updatedAt'}),
  ]);
  return {
    items: sortByDistance([...nearbyProfiles, ...items], center),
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
