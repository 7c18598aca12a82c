import {splitIntoChunks} from '../../functions/shared/arrays.js';

const BATCH_SIZE = 500;

/** Writes documentCount documents. getEntry(index) returns `[path, fields]`. */
export const writeDocuments = async (db, documentCount, getEntry) => {
  const entries = Array.from({length: documentCount}, (_, index) =>
    getEntry(index),
  );
  for (const chunk of splitIntoChunks(entries, BATCH_SIZE)) {
    const batch = db.batch();
    chunk.forEach(([path, fields]) => batch.set(db.doc(path), fields));
    await batch.commit();
  }
};

/** Returns `{path, fields}` of every document below parent, a database or document. */
export const readAllDocuments = async parent => {
  const collections = await parent.listCollections();
  const references = await Promise.all(
    collections.map(collection => collection.listDocuments()),
  );
  const subtrees = await Promise.all(
    references
      .flat()
      .map(async reference => [
        {path: reference.path, fields: (await reference.get()).data()},
        ...(await readAllDocuments(reference)),
      ]),
  );
  return subtrees.flat().filter(({fields}) => fields);
};
