/**
 * Persisting a file invalidates its URI. After a failed submission, this object
 * retains the keys of the persisted files, so that the draft stays usable.
 */
export const createDraftFiles = files => {
  const retainedKeysByUri = new Map();

  return {
    /** Persists uris and calls saveKeys(keys), which takes over the files. */
    submitFiles: async (uris, saveKeys) => {
      const keys = uris.map(uri => retainedKeysByUri.get(uri));
      uris.forEach(uri => retainedKeysByUri.delete(uri));
      try {
        for (const [index, uri] of uris.entries()) {
          keys[index] ??= await files.persistFile(uri);
        }
        await saveKeys(keys);
      } catch (error) {
        keys.forEach(
          (key, index) => key && retainedKeysByUri.set(uris[index], key),
        );
        throw error;
      }
    },

    getCurrentUri: uri =>
      retainedKeysByUri.has(uri)
        ? files.getPersistedUri(retainedKeysByUri.get(uri))
        : uri,

    removeRetainedFiles: () =>
      Promise.all(
        [...retainedKeysByUri.values()].map(key =>
          files.removeFile(files.getPersistedUri(key)),
        ),
      ),
  };
};
