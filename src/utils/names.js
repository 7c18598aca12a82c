import {embedName, hasRightToLeftText} from '../../functions/shared/bidi';

const ZERO_WIDTH_NON_JOINER = '\u200c';

/** The result can be part of a sentence. */
export const getFirstName = displayName => embedName(displayName.split(' ')[0]);

/** Skips emoji and punctuation, so the result can be empty. */
export const getInitials = displayName => {
  const letters = displayName
    .split(' ')
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  // Adjacent Arabic letters would join into a word.
  const separator = hasRightToLeftText(displayName)
    ? ZERO_WIDTH_NON_JOINER
    : '';
  return initials.join(separator).toUpperCase();
};
