import {MAX_DISJUNCTION_COUNT} from './documents.js';

const PREFIX_LENGTH = 3;
const STEM_LENGTH = 6;
const MAX_PAIRED_WORD_COUNT = 6;
const MAX_INDEXED_WORD_COUNT = 60;

export const MAX_SEARCH_TEXT_LENGTH = 80;

/** Removes letter case, accents and punctuation, and collapses whitespace. */
export const normalizeSearchText = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mn}\p{Cf}'’]/gu, '')
    .replace(/[\p{P}\p{Z}\s]+/gu, ' ')
    .trim() || text.trim();

const removeDuplicates = values => [...new Set(values)];

export const splitSearchWords = text =>
  removeDuplicates(normalizeSearchText(text).split(' ').filter(Boolean));

const getPrefix = (word, length = PREFIX_LENGTH) =>
  [...word].slice(0, length).join('');

const getExactKey = text => `=${normalizeSearchText(text)}`;

const getPairKeys = words => {
  const prefixes = words
    .slice(0, MAX_PAIRED_WORD_COUNT)
    .map(word => getPrefix(word))
    .sort();
  return prefixes.flatMap((first, index) =>
    prefixes.slice(index + 1).map(second => `${first}+${second}`),
  );
};

/** Two stems within one edit of each other share at least one of these keys. */
const getTypoKeys = word => {
  const characters = [...word].slice(0, STEM_LENGTH);
  const deletions =
    characters.length > PREFIX_LENGTH
      ? characters.map((_, deletedIndex) =>
          characters.filter((__, index) => index !== deletedIndex),
        )
      : [];
  return [characters, ...deletions].map(variant => `~${variant.join('')}`);
};

/** Returns the `searchKeys` field of a document that texts describe. */
export const getSearchKeys = texts => {
  const words = splitSearchWords(texts.join(' ')).slice(
    0,
    MAX_INDEXED_WORD_COUNT,
  );
  return removeDuplicates([
    ...texts.map(getExactKey),
    ...getPairKeys(words),
    ...words.flatMap(getTypoKeys),
    ...words.flatMap(word => [1, 2, 3].map(length => getPrefix(word, length))),
  ]);
};

/**
 * Returns one group of keys per candidate query, most selective first. Separate
 * queries prevent a common prefix from displacing a close match.
 */
export const getSearchKeyGroups = searchText => {
  const words = splitSearchWords(searchText);
  return [
    [getExactKey(searchText)],
    getPairKeys(words),
    words.flatMap(getTypoKeys),
    words.map(word => getPrefix(word)),
  ]
    .map(keys => removeDuplicates(keys).slice(0, MAX_DISJUNCTION_COUNT))
    .filter(keys => keys.length > 0);
};
