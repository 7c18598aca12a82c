import {convertTimestamps} from '../../../shared/documents.js';
import {DomainError} from '../../../shared/errors.js';

const PAGE_SIZE = 200;

export const GRPC_STATUS = {
  NOT_FOUND: 5,
  ALREADY_EXISTS: 6,
  FAILED_PRECONDITION: 9,
};

/** Returns `{id, ...fields}` with millisecond timestamps, or null. */
export const convertSnapshot = snapshot =>
  snapshot.exists
    ? {...convertTimestamps(snapshot.data()), id: snapshot.id}
    : null;

export const readDocument = async (reference, transaction) =>
  convertSnapshot(
    await (transaction ? transaction.get(reference) : reference.get()),
  );

/** Like readDocument, but throws `not-found` for a missing document. */
export const requireDocument = async (reference, transaction) => {
  const document = await readDocument(reference, transaction);
  if (!document) {
    throw new DomainError(
      'not-found',
      `Document "${reference.path}" does not exist`,
    );
  }
  return document;
};

export const readQuery = async (query, transaction) => {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(convertSnapshot);
};

/** Returns false, and writes nothing, if the document already exists. */
export const createIfAbsent = async (reference, fields) => {
  try {
    await reference.create(fields);
    return true;
  } catch (error) {
    if (error.code === GRPC_STATUS.ALREADY_EXISTS) {
      return false;
    }
    throw error;
  }
};

/** Calls handleSnapshot for every match of query, one page at a time. */
export const forEachSnapshot = async (query, handleSnapshot) => {
  const pageQuery = query.limit(PAGE_SIZE);
  let page = null;
  do {
    page = await (
      page ? pageQuery.startAfter(page.docs.at(-1)) : pageQuery
    ).get();
    await Promise.all(page.docs.map(snapshot => handleSnapshot(snapshot)));
  } while (page.size === PAGE_SIZE);
};

export const deleteMatches = query =>
  forEachSnapshot(query, snapshot => snapshot.ref.delete());
