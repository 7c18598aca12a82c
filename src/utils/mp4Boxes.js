import {DomainError} from '../../functions/shared/errors';

const HEADER_BYTES = 8;
export const LARGE_HEADER_BYTES = 16;
export const TYPE_OFFSET = 4;

export const assertSupportedVideo = (condition, message) => {
  if (!condition) {
    throw new DomainError('video-unsupported', message);
  }
};

const createDataView = bytes =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

const readType = (bytes, offset) =>
  String.fromCharCode(...bytes.subarray(offset, offset + 4));

/** Parses the start of bytes. Returns null if no box fits in remainingBytes. */
export const parseBoxHeader = (bytes, remainingBytes) => {
  const header = new Uint8Array(LARGE_HEADER_BYTES);
  header.set(bytes.subarray(0, LARGE_HEADER_BYTES));
  const view = createDataView(header);
  // A size of 1 announces a 64-bit size, and 0 extends to the end of the parent.
  const isLarge = view.getUint32(0) === 1;
  const headerBytes = isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES;
  const sizeBytes = isLarge
    ? view.getUint32(8) * 2 ** 32 + view.getUint32(12)
    : view.getUint32(0) || remainingBytes;
  return headerBytes <= sizeBytes && sizeBytes <= remainingBytes
    ? {type: readType(header, TYPE_OFFSET), headerBytes, sizeBytes}
    : null;
};

/** Returns `{type, bytes, body}` per child. Both arrays are views of parent. */
export const listChildBoxes = parent => {
  const boxes = [];
  let remainder = parent.body;
  let header = parseBoxHeader(remainder, remainder.length);
  while (header) {
    const {type, headerBytes, sizeBytes} = header;
    const bytes = remainder.subarray(0, sizeBytes);
    boxes.push({type, bytes, body: bytes.subarray(headerBytes)});
    remainder = remainder.subarray(sizeBytes);
    header = parseBoxHeader(remainder, remainder.length);
  }
  return boxes;
};

/** Returns the descendant of root at path, which is a list of box types. */
export const findBox = (root, ...path) =>
  path.reduce(
    (parent, type) =>
      parent && listChildBoxes(parent).find(box => box.type === type),
    root,
  );

/** Returns `vide`, `soun`, `meta`, `text` or another type of a `trak` box. */
export const getHandlerType = track => {
  const handler = findBox(track, 'mdia', 'hdlr');
  return handler && readType(handler.body, 8);
};

const findSampleTable = (track, type) =>
  findBox(track, 'mdia', 'minf', 'stbl', type);

/** Returns the 32-bit field at index, where 0 follows the version and flags. */
const createFieldReader = table => {
  assertSupportedVideo(table, 'A track lacks its stsz, stsc or stco box');
  const view = createDataView(table.body);
  const errorMessage = `Box "${table.type}" is truncated`;
  return index => {
    const offset = 4 * (index + 1);
    assertSupportedVideo(offset + 4 <= view.byteLength, errorMessage);
    return view.getUint32(offset);
  };
};

const listChunkOffsets = track => {
  const largeTable = findSampleTable(track, 'co64');
  const readField = createFieldReader(
    largeTable ?? findSampleTable(track, 'stco'),
  );
  const offsets = [];
  for (let index = 0; index < readField(0); index += 1) {
    offsets.push(
      largeTable
        ? readField(1 + 2 * index) * 2 ** 32 + readField(2 + 2 * index)
        : readField(1 + index),
    );
  }
  return offsets;
};

/** Returns the file range, `{start, end}`, of each chunk of samples in track. */
export const listChunkRanges = track => {
  // Fields: a constant size or 0, the sample count, then one size per sample.
  const readSizeField = createFieldReader(findSampleTable(track, 'stsz'));
  // Fields: the run count, then firstChunk, samplesPerChunk and an id per run.
  const readRunField = createFieldReader(findSampleTable(track, 'stsc'));
  const constantSize = readSizeField(0);
  assertSupportedVideo(
    constantSize !== 1,
    'Legacy QuickTime PCM declares a sample size of 1 instead of its byte count',
  );
  let runIndex = 0;
  let sampleIndex = 0;

  return listChunkOffsets(track).map((start, chunkIndex) => {
    const hasNextRun = runIndex + 1 < readRunField(0);
    if (hasNextRun && readRunField(4 + 3 * runIndex) <= chunkIndex + 1) {
      runIndex += 1;
    }
    const sampleCount = readRunField(2 + 3 * runIndex);
    let end = start + constantSize * sampleCount;
    for (let count = 0; !constantSize && count < sampleCount; count += 1) {
      end += readSizeField(2 + sampleIndex);
      sampleIndex += 1;
    }
    return {start, end};
  });
};
