/** Returns the local part of the `files` service, over Buffers in memory. */
export const createMemoryFiles = () => {
  const buffersByUri = new Map();
  let fileCount = 0;

  const addFile = (bytes, name = 'file') => {
    fileCount += 1;
    const uri = `memory://${fileCount}/${name}`;
    buffersByUri.set(uri, Buffer.from(bytes));
    return uri;
  };

  return {
    buffersByUri,
    addFile,
    createFile: async name => addFile([], name),
    persistFile: async uri => uri,
    restoreFile: async () => {},
    getPersistedUri: key => key,
    getSize: async uri => buffersByUri.get(uri).length,
    readChunk: async (uri, offset, length) =>
      buffersByUri.get(uri).subarray(offset, offset + length),
    writeChunk: async (uri, offset, bytes) => {
      const head = buffersByUri.get(uri).subarray(0, offset);
      buffersByUri.set(uri, Buffer.concat([head, bytes]));
    },
    removeFile: async uri => {
      buffersByUri.delete(uri);
    },
  };
};
