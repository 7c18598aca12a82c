import {FieldValue} from 'firebase-admin/firestore';

/**
 * Adds to batch a write of fields to the document of snapshot, or its deletion if
 * fields is null. The batch fails if that document changed after snapshot.
 */
export const appendCompareAndSet = (batch, snapshot, fields) => {
  const {ref, exists, updateTime: lastUpdateTime} = snapshot;
  if (!fields) {
    return batch.delete(ref, exists ? {lastUpdateTime} : {exists});
  }
  return exists
    ? batch.update(ref, fields, {lastUpdateTime})
    : batch.create(ref, fields);
};

/** Makes batch fail unless precondition holds for reference, which is unchanged. */
export const appendPrecondition = (batch, reference, precondition) =>
  batch.update(reference, {absentField: FieldValue.delete()}, precondition);
