import {
  documentId,
  FieldPath,
  getDocFromServer,
  getDocsFromServer,
  limit,
  or,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import {convertTimestamps} from '../../../functions/shared/documents';
import {getSearchKeyGroups} from '../../../functions/shared/search';
import {removeDuplicateIds} from '../../utils/collections';
import {rankCandidates} from '../../utils/searchRanking';
import {awaitRequest} from './firebaseErrors';

export const PAGE_SIZE = 20;
const CANDIDATES_PER_QUERY = 20;

/** Returns `{id, ...fields}` with millisecond timestamps, or null. */
export const convertSnapshot = snapshot => {
  if (!snapshot.exists()) {
    return null;
  }
  const {searchKeys, ...fields} = snapshot.data({serverTimestamps: 'estimate'});
  return {...convertTimestamps(fields), id: snapshot.id};
};

export const fetchDocument = async reference =>
  convertSnapshot(await awaitRequest(getDocFromServer(reference)));

export const fetchQuery = async boundedQuery =>
  (await awaitRequest(getDocsFromServer(boundedQuery))).docs.map(
    convertSnapshot,
  );

/** Returns `{items, nextCursor}`, newest first by the timestamp timeField. */
export const fetchPage = async (
  baseQuery,
  {cursor, timeField = 'createdAt', pageSize = PAGE_SIZE},
) => {
  const items = await fetchQuery(
    query(
      baseQuery,
      orderBy(timeField, 'desc'),
      orderBy(documentId(), 'desc'),
      ...(cursor ? [startAfter(new Date(cursor.timeMs), cursor.id)] : []),
      limit(pageSize),
    ),
  );
  const lastItem = items[pageSize - 1];
  return {
    items,
    nextCursor: lastItem
      ? {timeMs: lastItem[timeField], id: lastItem.id}
      : null,
  };
};

export const createSearchFilter = keys =>
  or(...keys.map(key => where(new FieldPath('searchKeys', key), '==', true)));

/** Fetches a bounded set of documents whose `searchKeys` match searchText. */
export const fetchSearchCandidates = async (baseQuery, searchText) => {
  const candidateGroups = await Promise.all(
    getSearchKeyGroups(searchText).map(keys =>
      fetchQuery(
        query(baseQuery, createSearchFilter(keys), limit(CANDIDATES_PER_QUERY)),
      ),
    ),
  );
  return removeDuplicateIds(candidateGroups.flat());
};

/** Returns the best matches. Among equal matches, the shortest text is first. */
export const searchDocuments = async (baseQuery, searchText, getTexts) => {
  const candidates = await fetchSearchCandidates(baseQuery, searchText);
  const getLength = candidate => getTexts(candidate).join('').length;
  candidates.sort((a, b) => getLength(a) - getLength(b));
  return rankCandidates(candidates, searchText, getTexts);
};
