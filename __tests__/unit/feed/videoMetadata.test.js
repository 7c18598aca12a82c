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

const createTable = (type, ...fields) =>
  createBox(type, Buffer.from(Uint32Array.of(0, ...fields).buffer).swap32());

const FILE_TYPE = createBox('ftyp', 'isom');
const USER_DATA = createBox('udta', createBox('©xyz', LOCATION));
const VIDEO_CHUNK = {handlerType: 'vide', samples: ['keyframe', 'delta']};
const AUDIO_CHUNK = {handlerType: 'soun', samples: ['audio']};
const LAST_VIDEO_CHUNK = {handlerType: 'vide', samples: ['last frame']};

const createTrack = (handlerType, chunks, {isLarge, trackBoxes = []}) => {
  const sizes = chunks.flatMap(({samples}) => samples.map(text => text.length));
  const runs = chunks.flatMap(({samples}, index) => [
    index + 1,
    samples.length,
    1,
  ]);
  const offsets = chunks.flatMap(({offset}) =>
    isLarge ? [0, offset] : offset,
  );
  const sampleTables = createBox(
    'stbl',
    sizes.length === 1
      ? createTable('stsz', sizes[0], 1)
      : createTable('stsz', 0, sizes.length, ...sizes),
    createTable('stsc', chunks.length, ...runs),
    createTable(isLarge ? 'co64' : 'stco', chunks.length, ...offsets),
  );
  const handler = createBox('hdlr', Buffer.alloc(8), handlerType);
  return createBox(
    'trak',
    createBox('mdia', handler, createBox('minf', sampleTables)),
    ...trackBoxes,
  );
};

/** A chunk without handlerType is in the `mdat` box, but in no track. */
const createVideo = ({
  extraChunk = {samples: []},
  movieBoxes = [],
  trailer = '',
  ...options
} = {}) => {
  const chunks = [VIDEO_CHUNK, extraChunk, AUDIO_CHUNK, LAST_VIDEO_CHUNK];
  const head = Buffer.concat([
    FILE_TYPE,
    (options.isLarge ? createLargeBox : createBox)(
      'mdat',
      chunks.flatMap(({samples}) => samples).join(''),
    ),
  ]);
  const handlerTypes = new Set(chunks.flatMap(item => item.handlerType ?? []));
  const tracks = [...handlerTypes].map(handlerType =>
    createTrack(
      handlerType,
      chunks
        .filter(chunk => chunk.handlerType === handlerType)
        .map(chunk => ({...chunk, offset: head.indexOf(chunk.samples[0])})),
      options,
    ),
  );
  const movie = createBox('moov', ...tracks, ...movieBoxes);
  return Buffer.concat([head, movie, Buffer.from(trailer)]);
};

const processFile = async (content, contentType = 'video/mp4') => {
  const bytes = Buffer.from(content);
  const files = {
    readChunk: async (uri, offset, length) =>
      new Uint8Array(bytes.subarray(offset, offset + length)),
    writeChunk: async (uri, offset, chunk) => bytes.set(chunk, offset),
  };
  await removeVideoMetadata(files, {contentType, sizeBytes: bytes.length});
  return bytes;
};

const createLocationChunk = handlerType => ({handlerType, samples: [LOCATION]});

test.each([
  ['movie user data', {movieBoxes: [USER_DATA]}],
  ['track user data', {trackBoxes: [USER_DATA]}],
  ['QuickTime keys', {movieBoxes: [createBox('meta', LOCATION)]}],
  ['a vendor’s box', {movieBoxes: [createBox('gps ', LOCATION)]}],
  ['XMP', {trailer: createBox('uuid', LOCATION)}],
  [
    'the end of large padding',
    {trailer: createBox('free', Buffer.alloc(600000), LOCATION)},
  ],
  ['bytes after the last box', {trailer: LOCATION}],
  ['a metadata track', {extraChunk: createLocationChunk('meta')}],
  ['a subtitle track', {extraChunk: createLocationChunk('text')}],
  ['a block between samples', {extraChunk: createLocationChunk()}],
  [
    'a file with 64-bit offsets',
    {isLarge: true, extraChunk: createLocationChunk('meta')},
  ],
])('removes a location from %s', async (_, options) => {
  const bytes = await processFile(createVideo(options));

  expect(bytes.includes(LOCATION)).toBe(false);
});

test('keeps the samples around a removed track at their offsets', async () => {
  const video = createVideo({extraChunk: createLocationChunk('meta')});
  const padding = '\0'.repeat(LOCATION.length);

  const bytes = await processFile(video);

  expect(bytes.indexOf(`keyframedelta${padding}audiolast frame`)).toBe(
    video.indexOf('keyframe'),
  );
});

test('removes the declaration of a removed track', async () => {
  const video = createVideo({extraChunk: createLocationChunk('meta')});

  expect((await processFile(video)).includes('meta')).toBe(false);
});

test.each([
  ['a file without metadata', createVideo()],
  ['a file with 64-bit offsets', createVideo({isLarge: true})],
  ['a fragmented file', createVideo({movieBoxes: [createBox('mvex')]})],
])('leaves %s unchanged', async (_, video) => {
  expect(await processFile(video)).toEqual(video);
});

const MATROSKA_HEADER = Buffer.from('1a45dfa39f4286810142f78101', 'hex');

test('refuses a WebM file, whose tags it cannot remove', async () => {
  await expect(
    processFile(MATROSKA_HEADER, 'video/webm'),
  ).rejects.toMatchObject({code: 'video-unsupported'});
});

test.each([
  ['another container that is labelled as MP4', MATROSKA_HEADER],
  ['a truncated file', createVideo().subarray(0, -1)],
  [
    'a fragmented file with a metadata track',
    createVideo({
      movieBoxes: [createBox('mvex')],
      extraChunk: createLocationChunk('meta'),
    }),
  ],
  [
    'a sample beyond the end of the file',
    createVideo({
      movieBoxes: [createTrack('vide', [{...VIDEO_CHUNK, offset: 9999}], {})],
    }),
  ],
  [
    'audio without sample sizes',
    createVideo({
      movieBoxes: [createTrack('soun', [{samples: ['a'], offset: 0}], {})],
    }),
  ],
])('refuses %s', async (_, video) => {
  await expect(processFile(video)).rejects.toMatchObject({
    code: 'video-unsupported',
  });
});
