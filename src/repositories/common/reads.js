import {
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
} from 'firebase/firestore';
import {convertTimestamps} from '../../../functions/shared/documents';
import {awaitRequest} from './firebaseErrors';

export const PAGE_SIZE = 20;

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
