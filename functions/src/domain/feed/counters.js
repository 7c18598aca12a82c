import {FieldValue} from 'firebase-admin/firestore';
import {tryCommitBatch} from '../common/batches.js';

const COUNTERS_BY_COLLECTION = {likes: 'likeCount', comments: 'commentCount'};

const createCounterBatch = ({firestore, parent: collection}, delta) =>
  firestore.batch().update(collection.parent, {
    [COUNTERS_BY_COLLECTION[collection.id]]: FieldValue.increment(delta),
  });

/** Creates a like or comment and counts it on its post, unless it exists. */
export const createCountedDocument = (reference, fields) =>
  tryCommitBatch(createCounterBatch(reference, 1).create(reference, fields));

/** Deletes a like or comment and decrements its counter, if it exists. */
export const deleteCountedDocument = reference =>
  tryCommitBatch(
    createCounterBatch(reference, -1).delete(reference, {exists: true}),
  );
