/**
 * Persists the files at uris and calls saveKeys(keys), which takes them over.
 * After a failure every file is back at its URI, so the caller can retry.
 */
export const submitFiles = async (files, uris, saveKeys) => {
  const keys = [];
  try {
    for (const uri of uris) {
      keys.push(await files.persistFile(uri));
    }
    return await saveKeys(keys);
  } catch (error) {
    await Promise.allSettled(
      keys.map(async (key, index) => files.restoreFile(key, uris[index])),
    );
    throw error;
  }
};
