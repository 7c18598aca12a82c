import {FieldValue} from 'firebase-admin/firestore';
import {readDocument} from '../common/documents.js';

// Counts are separate from the profile, to which every rendered name listens.
const getCountsReference = ({db}, userId) =>
  db.doc(`users/${userId}/stats/counts`);

/** Adds the increment to writer, which is a batch or a transaction. */
export const incrementUserCount = (context, writer, {userId, field, amount}) =>
  writer.set(
    getCountsReference(context, userId),
    {[field]: FieldValue.increment(amount)},
    {merge: true},
  );

export const readUserCount = async (context, userId, field) =>
  (await readDocument(getCountsReference(context, userId)))?.[field] ?? 0;
