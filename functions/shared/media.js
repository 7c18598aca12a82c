import * as v from 'valibot';
import {createIntegerSchema} from './schemas.js';

export const ENCRYPTED_CONTENT_TYPE = 'application/octet-stream';
export const ENCRYPTED_CHUNK_BYTES = 1024 * 1024;
export const AUTHENTICATION_TAG_BYTES = 16;
export const WAVEFORM_LEVEL_COUNT = 32;

// HTML and SVG are absent because a browser would execute their scripts.
const CONTENT_TYPES = [
  'image/jpeg',
  'image/png',
  'audio/mp4',
  'audio/wav',
  'audio/webm',
  'video/mp4',
  'video/quicktime',
  'video/webm',
  ENCRYPTED_CONTENT_TYPE,
];

export const mediaUrlSchema = v.pipe(v.string(), v.maxLength(500), v.url());

/** Measured audio levels from 0 to 100. */
export const waveformSchema = v.pipe(
  v.array(createIntegerSchema(0, 100)),
  v.maxLength(WAVEFORM_LEVEL_COUNT),
);

export const createUploadSchema = v.object({
  contentType: v.picklist(CONTENT_TYPES),
  sizeBytes: createIntegerSchema(1, Number.MAX_SAFE_INTEGER),
});

export const removeUploadSchema = v.object({url: mediaUrlSchema});

/**
 * Returns the size that counts against the plan. An encrypted file has one
 * authentication tag per chunk, which does not count.
 */
export const getPlaintextSize = ({contentType, sizeBytes}) => {
  if (contentType !== ENCRYPTED_CONTENT_TYPE) {
    return sizeBytes;
  }
  const sealedChunkBytes = ENCRYPTED_CHUNK_BYTES + AUTHENTICATION_TAG_BYTES;
  const remainderBytes = sizeBytes % sealedChunkBytes;
  const lastChunkBytes =
    remainderBytes && Math.max(1, remainderBytes - AUTHENTICATION_TAG_BYTES);
  return (
    Math.floor(sizeBytes / sealedChunkBytes) * ENCRYPTED_CHUNK_BYTES +
    lastChunkBytes
  );
};
