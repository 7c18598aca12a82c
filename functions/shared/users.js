import * as v from 'valibot';
import {mediaUrlSchema} from './media.js';
import {createTextSchema} from './schemas.js';

export const MAX_BLOCK_COUNT = 1000;

export const displayNameSchema = createTextSchema({
  maxLength: 40,
  requiredMessage: 'Enter your name.',
});

/** Accepts a leading `@`, any letter case and pasted format characters. */
export const handleSchema = v.pipe(
  v.string(),
  v.transform(text =>
    text
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .trim()
      .replace(/^@/, '')
      .toLowerCase(),
  ),
  v.regex(/^\w*$/, 'Use only letters A–Z, digits and underscores.'),
  v.regex(/^.{3,20}$/, 'Use 3 to 20 characters.'),
);

export const createProfileSchema = v.object({
  displayName: displayNameSchema,
  handle: handleSchema,
});

/** An omitted avatarUrl keeps the current avatar, and null removes it. */
export const updateProfileSchema = v.object({
  displayName: displayNameSchema,
  avatarUrl: v.nullish(mediaUrlSchema),
});
