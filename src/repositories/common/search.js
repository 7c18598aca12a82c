import {FieldPath, limit, or, query, where} from 'firebase/firestore';
import {getSearchStages, isCloseMatch} from '../../../functions/shared/search';
import {removeDuplicateIds} from '../../utils/collections';
import {rankCandidates} from '../../utils/searchRanking';
import {fetchQuery} from './reads';

export const CANDIDATES_PER_QUERY = 20;

const createSearchFilter = keys =>
  or(...keys.map(key => where(new FieldPath('searchKeys', key), '==', true)));

/** Fetches up to CANDIDATES_PER_QUERY documents for each group of keyGroups. */
export const fetchSearchCandidates = async (baseQuery, keyGroups) => {
  const candidateGroups = await Promise.all(
    keyGroups.map(keys =>
      fetchQuery(
        query(baseQuery, createSearchFilter(keys), limit(CANDIDATES_PER_QUERY)),
      ),
    ),
  );
  return removeDuplicateIds(candidateGroups.flat());
};

/**
 * Returns the best matches among documents whose texts are names. Among equal
 * matches, the shortest text is first.
 */
export const searchDocuments = async (baseQuery, searchText, getTexts) => {
  const candidates = [];
  for (const keyGroups of getSearchStages(searchText)) {
    candidates.push(...(await fetchSearchCandidates(baseQuery, keyGroups)));
    const texts = candidates.flatMap(getTexts);
    if (texts.some(text => isCloseMatch(text, searchText))) {
      break;
    }
  }
  const getLength = candidate => getTexts(candidate).join('').length;
  candidates.sort((a, b) => getLength(a) - getLength(b));
  return rankCandidates(removeDuplicateIds(candidates), searchText, getTexts);
};
