/** Splits values into consecutive arrays of at most chunkSize elements. */
export const splitIntoChunks = (values, chunkSize) =>
  Array.from({length: Math.ceil(values.length / chunkSize)}, (_, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  );
