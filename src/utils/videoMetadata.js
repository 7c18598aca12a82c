import {utf8ToBytes} from '@noble/hashes/utils.js';

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const TYPE_OFFSET = 4;
const WRITE_CHUNK_BYTES = 256 * 1024;
const CONTAINER_TYPES = ['moov', 'trak'];
// A location is in `udta` (©xyz, loci), `meta` (QuickTime keys), `uuid` (XMP) or
// `sefd` (Samsung). Padding can hold a previous copy of any of them.
const METADATA_TYPES = ['udta', 'meta', 'uuid', 'sefd', 'free', 'skip'];

/** Returns the box at start, or null if no whole box ends by parentEnd. */
const readBox = async (files, uri, start, parentEnd) => {
  const header = new Uint8Array(LARGE_HEADER_BYTES);
  const length = Math.min(LARGE_HEADER_BYTES, parentEnd - start);
  header.set(await files.readChunk(uri, start, length));
  const view = new DataView(header.buffer);
  // A size of 1 announces a 64-bit size, and 0 extends to the end of the parent.
  const isLarge = view.getUint32(0) === 1;
  const sizeBytes = isLarge
    ? view.getUint32(8) * 2 ** 32 + view.getUint32(12)
    : view.getUint32(0) || parentEnd - start;
  const bodyStart = start + (isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES);
  const end = start + sizeBytes;
  const type = String.fromCharCode(
    ...header.subarray(TYPE_OFFSET, HEADER_BYTES),
  );
  return bodyStart <= end && end <= parentEnd
    ? {type, start, bodyStart, end}
    : null;
};

const eraseBox = async (files, uri, {start, bodyStart, end}) => {
  await files.writeChunk(uri, start + TYPE_OFFSET, utf8ToBytes('free'));
  for (let offset = bodyStart; offset < end; offset += WRITE_CHUNK_BYTES) {
    const length = Math.min(WRITE_CHUNK_BYTES, end - offset);
    await files.writeChunk(uri, offset, new Uint8Array(length));
  }
};

const eraseMetadataBoxes = async (files, uri, {bodyStart, end}) => {
  let offset = bodyStart;
  while (offset + HEADER_BYTES <= end) {
    const box = await readBox(files, uri, offset, end);
    if (!box) {
      return;
    }
    if (METADATA_TYPES.includes(box.type)) {
      await eraseBox(files, uri, box);
    } else if (CONTAINER_TYPES.includes(box.type)) {
      await eraseMetadataBoxes(files, uri, box);
    }
    offset = box.end;
  }
};

/**
 * Overwrites the metadata boxes of an MP4 or QuickTime file with padding of the
 * same size, so that sample offsets stay valid. Any other format is unchanged.
 */
export const removeVideoMetadata = (files, {uri, sizeBytes}) =>
  eraseMetadataBoxes(files, uri, {bodyStart: 0, end: sizeBytes});
