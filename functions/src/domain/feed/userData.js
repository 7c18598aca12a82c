import {deleteMatches, forEachSnapshot} from '../common/documents.js';
import {deleteCountedDocument} from './counters.js';
import {removePublication} from './publications.js';
import {TIMELINE_COLLECTIONS} from './timelines.js';

export const deleteFeedData = async (context, userId) => {
  const {db} = context;
  for (const name of ['posts', 'stories']) {
    await forEachSnapshot(
      db.collection(name).where('authorId', '==', userId),
      ({ref}) => removePublication(context, ref),
    );
  }
  for (const query of [
    db.collectionGroup('comments').where('authorId', '==', userId),
    db.collectionGroup('likes').where('userId', '==', userId),
  ]) {
    await forEachSnapshot(query, ({ref}) => deleteCountedDocument(ref));
    // A document written while its post was being deleted has no counter.
    await deleteMatches(query);
  }
  for (const name of TIMELINE_COLLECTIONS) {
    await deleteMatches(
      db.collectionGroup(name).where('authorId', '==', userId),
    );
  }
  await db.doc(`lastSeen/${userId}`).delete();
};
