import fs from 'node:fs';
import * as firestore from 'firebase/firestore';
import {setUpRules} from './rules.js';
import {findMissingCases} from './rulesCoverage.js';

/**
 * Sets up the tests of one file in `firestore/rules`. Each method of
 * getClient(userId) resolves with `allowed` or `denied`. The suite fails unless
 * every match path of the file had both outcomes.
 */
export const setUpRulesSuite = (fileName, documentsByPath) => {
  const {getDatabase, seedDocuments} = setUpRules(documentsByPath);
  const attempts = [];

  const recordOutcome = async (path, request) => {
    const outcome = await request.then(
      () => 'allowed',
      error =>
        error.code === 'permission-denied' ? 'denied' : Promise.reject(error),
    );
    attempts.push({path, outcome});
    return outcome;
  };

  const getClient = userId => {
    const db = getDatabase(userId);
    const bindRequest =
      sendRequest =>
      (path, ...args) =>
        recordOutcome(path, sendRequest(firestore.doc(db, path), ...args));
    const bindQuery =
      getCollection =>
      (path, ...constraints) =>
        recordOutcome(
          `${path}/*`,
          firestore.getDocsFromServer(
            firestore.query(getCollection(db, path), ...constraints),
          ),
        );
    return {
      getDocument: bindRequest(firestore.getDocFromServer),
      setDocument: bindRequest(firestore.setDoc),
      updateDocument: bindRequest(firestore.updateDoc),
      deleteDocument: bindRequest(firestore.deleteDoc),
      listCollection: bindQuery(firestore.collection),
      listCollectionGroup: bindQuery(firestore.collectionGroup),
    };
  };

  afterAll(() => {
    const rulesText = fs.readFileSync(`firestore/rules/${fileName}`, 'utf8');
    expect(findMissingCases(rulesText, attempts)).toEqual([]);
  });

  return {getClient, seedDocuments};
};
