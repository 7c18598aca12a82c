import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {doc, setLogLevel, writeBatch} from 'firebase/firestore';
import {buildRules} from '../../dev/scripts/lib/firestoreConfig.js';

/**
 * Loads the rules into a project of the calling test file, and resets it to
 * documentsByPath before each test.
 */
export const setUpRules = (documentsByPath = {}) => {
  const databasesByUserId = new Map();
  let environment;

  const seedDocuments = documents =>
    environment.withSecurityRulesDisabled(context => {
      const db = context.firestore();
      const batch = writeBatch(db);
      for (const [path, fields] of Object.entries(documents)) {
        batch.set(doc(db, path), fields);
      }
      return batch.commit();
    });

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${process.pid}-${Date.now()}`,
      firestore: {rules: buildRules()},
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await seedDocuments(documentsByPath);
  });
  afterAll(() => environment.cleanup());

  /** Returns Firestore as userId, or signed out if userId is null. */
  const getDatabase = userId => {
    if (!databasesByUserId.has(userId)) {
      const context = userId
        ? environment.authenticatedContext(userId)
        : environment.unauthenticatedContext();
      databasesByUserId.set(userId, context.firestore());
    }
    return databasesByUserId.get(userId);
  };

  return {getDatabase, seedDocuments};
};
