import {removeVideoMetadata} from '../../../src/utils/videoMetadata';

const LOCATION = '+47.6062-122.3321/';

const createBox = (type, ...parts) => {
  const box = Buffer.concat([
    Buffer.alloc(4),
    Buffer.from(type, 'latin1'),
    ...parts.map(part => Buffer.from(part)),
  ]);
  box.writeUInt32BE(box.length);
  return box;
};

const createLargeBox = (type, body) => {
  const box = createBox(type, Buffer.alloc(8), body);
  box.writeUInt32BE(1);
  box.writeUInt32BE(box.length, 12);
  return box;
};

const processFile = async (...boxes) => {
  const bytes = Buffer.concat(boxes);
  const files = {
    readChunk: async (uri, offset, length) =>
      bytes.subarray(offset, offset + length),
    writeChunk: async (uri, offset, chunk) => bytes.set(chunk, offset),
  };
  await removeVideoMetadata(files, {uri: 'video', sizeBytes: bytes.length});
  return bytes;
};

const fileType = createBox('ftyp', 'isom');
const samples = createBox('mdat', 'samples with the bytes udta');
const userData = createBox('udta', createBox('©xyz', LOCATION));

test.each([
  ['movie user data', [createBox('moov', userData), samples]],
  [
    'track user data',
    [samples, createBox('moov', createBox('trak', userData))],
  ],
  ['QuickTime keys', [samples, createBox('moov', createBox('meta', LOCATION))]],
  ['XMP', [createBox('uuid', LOCATION), samples]],
  [
    'the end of large padding',
    [createBox('free', Buffer.alloc(600000), LOCATION)],
  ],
  [
    'a movie after 64-bit samples',
    [createLargeBox('mdat', 'samples'), createBox('moov', userData)],
  ],
])('removes a location from %s', async (_, boxes) => {
  const bytes = await processFile(fileType, ...boxes);

  expect(bytes.includes(LOCATION)).toBe(false);
});

test('keeps every other byte at its offset', async () => {
  const track = createBox('trak', createBox('tkhd', 'rotation'));
  const padding = createBox('free', Buffer.alloc(userData.length - 8));

  const bytes = await processFile(
    fileType,
    createBox('moov', userData, track),
    samples,
  );

  expect(bytes).toEqual(
    Buffer.concat([fileType, createBox('moov', padding, track), samples]),
  );
});

test.each([
  ['a WebM file', Buffer.from('1a45dfa39f4286810142f78101', 'hex')],
  ['a truncated file', createBox('moov', userData).subarray(0, 20)],
])('leaves %s unchanged', async (_, bytes) => {
  expect(await processFile(bytes)).toEqual(bytes);
});
