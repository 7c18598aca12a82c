import {utf8ToBytes} from '@noble/hashes/utils.js';
import {MEGABYTE} from '../../functions/shared/plans';
import {
  assertSupportedVideo,
  findBox,
  getHandlerType,
  LARGE_HEADER_BYTES,
  listChildBoxes,
  listChunkRanges,
  parseBoxHeader,
  TYPE_OFFSET,
} from './mp4Boxes';

// Phones put a location in `udta`, `meta`, `uuid` or `sefd` boxes. Cameras also
// use a metadata or subtitle track, blocks between the samples, or a trailer.
// The file therefore keeps only what playback needs.
const RETAINED_FILE_TYPES = ['ftyp', 'moof', 'sidx', 'mfra'];
const RETAINED_TYPES_BY_PARENT = {
  moov: ['mvhd', 'mvex', 'trak'],
  trak: ['tkhd', 'tapt', 'edts', 'mdia'],
  mdia: ['mdhd', 'hdlr', 'minf'],
};
const RETAINED_HANDLER_TYPES = ['vide', 'soun'];
const PADDING_TYPE = utf8ToBytes('free');
const WRITE_CHUNK_BYTES = 256 * 1024;
const MAX_MOVIE_BYTES = 32 * MEGABYTE;

/** Returns the top-level boxes as `{type, start, bodyStart, end}`. */
const readFileBoxes = async (files, {uri, sizeBytes}) => {
  const boxes = [];
  for (let start = 0; start < sizeBytes; start = boxes.at(-1).end) {
    const length = Math.min(LARGE_HEADER_BYTES, sizeBytes - start);
    const bytes = await files.readChunk(uri, start, length);
    const header = parseBoxHeader(bytes, sizeBytes - start);
    if (!header) {
      break;
    }
    boxes.push({
      type: header.type,
      start,
      bodyStart: start + header.headerBytes,
      end: start + header.sizeBytes,
    });
  }
  return boxes;
};

const readMovie = async (files, uri, boxes) => {
  const box = boxes.find(({type}) => type === 'moov');
  assertSupportedVideo(
    box && box.end - box.start <= MAX_MOVIE_BYTES,
    `The file has no moov box of at most ${MAX_MOVIE_BYTES} bytes`,
  );
  const {bodyStart, end} = box;
  return {...box, body: await files.readChunk(uri, bodyStart, end - bodyStart)};
};

const isRetainedTrack = track =>
  RETAINED_HANDLER_TYPES.includes(getHandlerType(track));

/** Returns the file ranges that hold audio and video samples. */
const listSampleRanges = (movie, boxes) => {
  const tracks = listChildBoxes(movie).filter(({type}) => type === 'trak');
  assertSupportedVideo(
    tracks.some(isRetainedTrack),
    'The file has no audio or video track',
  );
  if (findBox(movie, 'mvex')) {
    assertSupportedVideo(
      tracks.every(isRetainedTrack),
      'A metadata track cannot be removed from a fragmented file',
    );
    return boxes.filter(({type}) => type === 'mdat');
  }
  const ranges = tracks.filter(isRetainedTrack).flatMap(listChunkRanges);
  assertSupportedVideo(
    ranges.every(({end}) => end <= boxes.at(-1).end),
    'A sample ends after the last complete box',
  );
  return ranges;
};

/** Replaces the descendants of parent that are not retained, in memory. */
const eraseChildBoxes = parent => {
  for (const box of listChildBoxes(parent)) {
    const isRetained =
      RETAINED_TYPES_BY_PARENT[parent.type].includes(box.type) &&
      (box.type !== 'trak' || isRetainedTrack(box));
    if (!isRetained) {
      box.bytes.set(PADDING_TYPE, TYPE_OFFSET);
      box.body.fill(0);
    } else if (RETAINED_TYPES_BY_PARENT[box.type]) {
      eraseChildBoxes(box);
    }
  }
};

/** Writes zeros over every byte of the file that is outside retainedRanges. */
const eraseOtherBytes = async (files, {uri, sizeBytes}, retainedRanges) => {
  const ranges = [...retainedRanges, {start: sizeBytes, end: sizeBytes}];
  let offset = 0;
  for (const {start, end} of ranges.sort((a, b) => a.start - b.start)) {
    while (offset < start) {
      const length = Math.min(WRITE_CHUNK_BYTES, start - offset);
      await files.writeChunk(uri, offset, new Uint8Array(length));
      offset += length;
    }
    offset = Math.max(offset, end);
  }
};

/**
 * Overwrites everything but the audio and video of an MP4 or QuickTime file with
 * padding of the same size, so that sample offsets stay valid. Any other file is
 * rejected with `video-unsupported`.
 */
export const removeVideoMetadata = async (files, file) => {
  const boxes = await readFileBoxes(files, file);
  const movie = await readMovie(files, file.uri, boxes);
  const retainedRanges = listSampleRanges(movie, boxes);

  eraseChildBoxes(movie);
  await files.writeChunk(file.uri, movie.bodyStart, movie.body);
  for (const {type, start, bodyStart, end} of boxes) {
    const isRetained =
      start === movie.start || RETAINED_FILE_TYPES.includes(type);
    retainedRanges.push({start, end: isRetained ? end : bodyStart});
    if (!isRetained && type !== 'mdat') {
      await files.writeChunk(file.uri, start + TYPE_OFFSET, PADDING_TYPE);
    }
  }
  await eraseOtherBytes(files, file, retainedRanges);
};
