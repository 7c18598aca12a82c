import * as v from 'valibot';
import {MAX_MESSAGE_LENGTH} from '../../functions/shared/chats.js';
import {DomainError} from '../../functions/shared/errors.js';
import {waveformSchema} from '../../functions/shared/media.js';
import {idSchema} from '../../functions/shared/schemas.js';

export const MAX_FILE_NAME_LENGTH = 255;

const shortStringSchema = v.pipe(v.string(), v.maxLength(MAX_FILE_NAME_LENGTH));

const createNumberSchema = minValue =>
  v.fallback(v.pipe(v.number(), v.finite(), v.minValue(minValue)), minValue);

const fileSchema = v.object({
  key: shortStringSchema,
  name: shortStringSchema,
  contentType: shortStringSchema,
  sizeBytes: createNumberSchema(0),
});

const createKindSchema = (kind, entries) =>
  v.object({
    kind: v.literal(kind),
    replyToId: v.optional(idSchema),
    ...entries,
  });

// The second file is the thumbnail.
const visualEntries = {
  files: v.strictTuple([fileSchema, fileSchema]),
  width: createNumberSchema(1),
  height: createNumberSchema(1),
};

const contentSchema = v.variant('kind', [
  createKindSchema('text', {
    text: v.pipe(v.string(), v.maxLength(MAX_MESSAGE_LENGTH)),
  }),
  createKindSchema('voice', {
    files: v.strictTuple([fileSchema]),
    durationMs: createNumberSchema(0),
    waveform: waveformSchema,
  }),
  createKindSchema('image', visualEntries),
  createKindSchema('video', {
    ...visualEntries,
    durationMs: createNumberSchema(0),
  }),
  createKindSchema('file', {files: v.strictTuple([fileSchema])}),
]);

/** The server cannot see content, so the recipient validates it. */
export const parseMessageContent = value => {
  const result = v.safeParse(contentSchema, value);
  if (!result.success) {
    throw new DomainError(
      'format-unsupported',
      'The content does not match a known message kind',
    );
  }
  return result.output;
};
