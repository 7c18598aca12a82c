import {tryCommitBatch} from '../common/batches.js';

/**
 * Commits batch together with a write of fields to the document of snapshot.
 * Returns false, and writes nothing, if that document changed after snapshot.
 */
export const commitIfUnchanged = (batch, snapshot, fields) =>
  tryCommitBatch(
    snapshot.exists
      ? batch.update(snapshot.ref, fields, {
          lastUpdateTime: snapshot.updateTime,
        })
      : batch.create(snapshot.ref, fields),
  );
