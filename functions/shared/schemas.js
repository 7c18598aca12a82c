import * as v from 'valibot';

// Hangul fillers and the blank Braille pattern render as empty space, although
// Unicode classifies them as letters and symbols.
const VISIBLE_CHARACTER = /[^\p{C}\p{Z}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;

const normalizeSingleLine = text =>
  text
    .normalize('NFC')
    .replace(/[\u200b\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

const normalizeMultiline = text =>
  text.normalize('NFC').replace(/\r\n?/g, '\n').trim();

/**
 * Returns a schema for user text. The text is required if requiredMessage is
 * given. maxLength counts UTF-16 code units, like size() in Firestore rules.
 */
export const createTextSchema = ({
  maxLength,
  requiredMessage,
  isMultiline = false,
}) =>
  v.pipe(
    v.string(),
    v.transform(isMultiline ? normalizeMultiline : normalizeSingleLine),
    v.check(
      text => !requiredMessage || VISIBLE_CHARACTER.test(text),
      requiredMessage,
    ),
    v.maxLength(maxLength, `Use ${maxLength} characters or fewer.`),
  );

/** A document id that is safe as a path segment. Firestore reserves `__x__`. */
export const idSchema = v.pipe(v.string(), v.regex(/^(?!__)[\w-]{1,200}$/));

export const emptySchema = v.object({});

export const coordinatesSchema = v.object({
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
});

export const createIntegerSchema = (minValue, maxValue) =>
  v.pipe(v.number(), v.integer(), v.minValue(minValue), v.maxValue(maxValue));

/**
 * The client's time of a submission. It orders the requests of one form, which
 * can be edited and submitted again after a lost response.
 */
export const submittedAtMsSchema = v.optional(
  createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
  0,
);
