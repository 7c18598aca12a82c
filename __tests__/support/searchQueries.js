import {createHash} from 'node:crypto';
import {getSearchKeys} from '../../functions/shared/search';

// A mock of the `firebase/firestore` queries that a search uses. Like Firestore,
// it answers with the first matches in id order.

const snapshotsByTerm = new Map();

const compareIds = (a, b) => (a.id < b.id ? -1 : 1);

const runQuery = async ({terms, maxCount}) => {
  const matches = new Set(
    terms.flatMap(term => snapshotsByTerm.get(term)?.slice(0, maxCount) ?? []),
  );
  return {docs: [...matches].sort(compareIds).slice(0, maxCount)};
};

export const firestoreMock = {
  collection: () => ({}),
  query: (...constraints) => Object.assign({}, ...constraints),
  FieldPath: jest.fn((_, key) => ({key})),
  where: (field, _, value) => ({terms: [field.key ?? `${field}/${value}`]}),
  or: (...filters) => ({terms: filters.flatMap(({terms}) => terms)}),
  limit: maxCount => ({maxCount}),
  getDocsFromServer: jest.fn(runQuery),
};

/** Replaces the collection with documents, whose texts getTexts returns. */
export const indexDocuments = (documents, getTexts) => {
  snapshotsByTerm.clear();
  const snapshots = documents.map(fields => ({
    id:
      fields.id ??
      createHash('sha256').update(getTexts(fields).join()).digest('hex'),
    exists: () => true,
    data: () => fields,
  }));
  for (const snapshot of snapshots.sort(compareIds)) {
    const fields = snapshot.data();
    const keys = Object.keys(getSearchKeys(getTexts(fields)));
    for (const term of [...keys, `handle/${fields.handle}`]) {
      snapshotsByTerm.set(term, snapshotsByTerm.get(term) ?? []);
      snapshotsByTerm.get(term).push(snapshot);
    }
  }
};

/** Returns the number of documents that runSearch reads. */
export const countReads = async runSearch => {
  const {mock} = firestoreMock.getDocsFromServer.mockClear();
  await runSearch();
  const results = await Promise.all(mock.results.map(({value}) => value));
  return results.flatMap(({docs}) => docs).length;
};
