import {utf8ToBytes} from '@noble/hashes/utils.js';
import {MEGABYTE} from '../../../functions/shared/plans';
import {readChunk, writeChunk} from '../files/chunks';

const TYPE_OFFSET = 4;
const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const CONTAINER_TYPES = ['moov', 'trak'];
// Android writes the location to `udta`, iOS to `meta`, and XMP is in `uuid`.
const METADATA_TYPES = ['udta', 'meta', 'uuid'];

/** Returns the MP4 box at offset, or null if no whole box ends by parentEnd. */
const readBox = async (uri, offset, parentEnd) => {
  const header = new Uint8Array(LARGE_HEADER_BYTES);
  header.set(await readChunk(uri, offset, LARGE_HEADER_BYTES));
  const view = new DataView(header.buffer);
  // The size 1 means that a 64-bit size follows, and 0 means "to the end".
  const isLarge = view.getUint32(0) === 1;
  const size = isLarge
    ? Number(view.getBigUint64(HEADER_BYTES))
    : view.getUint32(0);
  const start = offset + (isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES);
  const end = size === 0 ? parentEnd : offset + size;
  const type = String.fromCharCode(...header.slice(TYPE_OFFSET, HEADER_BYTES));
  return start <= end && end <= parentEnd ? {type, offset, start, end} : null;
};

const eraseBox = async (uri, {offset, start, end}) => {
  await writeChunk(uri, offset + TYPE_OFFSET, utf8ToBytes('free'));
  for (let position = start; position < end; position += MEGABYTE) {
    const length = Math.min(MEGABYTE, end - position);
    await writeChunk(uri, position, new Uint8Array(length));
  }
};

const eraseMetadataBoxes = async (uri, parent) => {
  let box = await readBox(uri, parent.start, parent.end);
  while (box) {
    if (METADATA_TYPES.includes(box.type)) {
      await eraseBox(uri, box);
    } else if (CONTAINER_TYPES.includes(box.type)) {
      await eraseMetadataBoxes(uri, box);
    }
    box = await readBox(uri, box.end, parent.end);
  }
};

/**
 * Overwrites the location and other tags of an MP4 or QuickTime file with
 * padding of the same size, so that every sample offset stays valid.
 */
export const eraseVideoMetadata = ({uri, sizeBytes}) =>
  eraseMetadataBoxes(uri, {start: 0, end: sizeBytes});
