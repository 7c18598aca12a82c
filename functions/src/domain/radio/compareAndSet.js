/**
 * Adds to batch a write of fields to the document of snapshot. The batch fails if
 * that document changed after snapshot.
 */
export const appendCompareAndSet = (batch, snapshot, fields) =>
  snapshot.exists
    ? batch.update(snapshot.ref, fields, {lastUpdateTime: snapshot.updateTime})
    : batch.create(snapshot.ref, fields);
