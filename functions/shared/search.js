import {MAX_DISJUNCTION_COUNT} from './documents.js';

const PREFIX_LENGTH = 3;
const PHRASE_PREFIX_LENGTH = 4;
const STEM_LENGTH = 6;
const MAX_COMBINED_WORD_COUNT = 6;
const MAX_INDEXED_WORD_COUNT = 60;

export const MAX_SEARCH_TEXT_LENGTH = 80;

/** Removes letter case, accents and punctuation, and collapses whitespace. */
export const normalizeSearchText = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mn}\p{Cf}\p{Cs}'’]/gu, '')
    .replace(/[\p{P}\p{Z}\s]+/gu, ' ')
    .trim() || text.trim();

const removeDuplicates = values => [...new Set(values)];

export const splitSearchWords = text =>
  removeDuplicates(normalizeSearchText(text).split(' ').filter(Boolean));

const getPrefix = (word, length = PREFIX_LENGTH) =>
  [...word].slice(0, length).join('');

const getExactKey = text =>
  `=${getPrefix(normalizeSearchText(text), MAX_SEARCH_TEXT_LENGTH)}`;

const getLeadingPrefixes = (words, length) =>
  words.slice(0, MAX_COMBINED_WORD_COUNT).map(word => getPrefix(word, length));

/** Returns every subset of values that has at least two elements. */
const getCombinations = values =>
  values
    .reduce(
      (subsets, value) => subsets.flatMap(set => [set, [...set, value]]),
      [[]],
    )
    .filter(subset => subset.length > 1);

const getCombinationKey = prefixes => [...prefixes].sort().join('+');

const getPairKeys = words =>
  getCombinations(getLeadingPrefixes(words))
    .filter(prefixes => prefixes.length === 2)
    .map(getCombinationKey);

/** Two texts within one edit of each other share at least one of these. */
const getDeletionVariants = text => [
  text,
  ...[...text].map((_, deletedIndex, characters) =>
    characters.filter((__, index) => index !== deletedIndex).join(''),
  ),
];

const getTypoKeys = word => {
  const stem = getPrefix(word, STEM_LENGTH);
  const isShort = [...stem].length <= PREFIX_LENGTH;
  return (isShort ? [stem] : getDeletionVariants(stem)).map(text => `~${text}`);
};

/** Matches a sequence of words with one typo, even if each word is common. */
const getPhraseKeys = words => {
  const phrase = getLeadingPrefixes(words, PHRASE_PREFIX_LENGTH).join('');
  return words.length > 1
    ? getDeletionVariants(phrase).map(text => `^${text}`)
    : [];
};

/**
 * Returns the `searchKeys` field, `{key: true}`, of a document that texts
 * describe. Equality filters on a map need no composite index.
 */
export const getSearchKeys = texts => {
  const words = splitSearchWords(texts.join(' ')).slice(
    0,
    MAX_INDEXED_WORD_COUNT,
  );
  const prefixes = getLeadingPrefixes(words);
  const keys = [
    ...texts.map(getExactKey),
    ...getCombinations(prefixes).map(getCombinationKey),
    ...prefixes.flatMap((_, index) => getPhraseKeys(words.slice(0, index + 1))),
    ...words.flatMap(getTypoKeys),
    ...words.flatMap(word => [1, 2, 3].map(length => getPrefix(word, length))),
  ];
  return Object.fromEntries(keys.map(key => [key, true]));
};

const limitKeyGroups = keyGroups =>
  keyGroups
    .map(keys => removeDuplicates(keys).slice(0, MAX_DISJUNCTION_COUNT))
    .filter(keys => keys.length > 0);

const getAllWordKeyGroups = searchText => {
  const words = splitSearchWords(searchText);
  return limitKeyGroups([
    [getExactKey(searchText)],
    words.length > 1 ? [getCombinationKey(getLeadingPrefixes(words))] : [],
    getPhraseKeys(words),
  ]);
};

const getAnyWordKeyGroups = searchText => {
  const words = splitSearchWords(searchText);
  return limitKeyGroups([
    words.length > 2 ? getPairKeys(words) : [],
    words.flatMap(getTypoKeys),
    words.map(word => getPrefix(word)),
  ]);
};

/**
 * Returns one group of keys per candidate query, most selective first. Separate
 * queries prevent a common prefix from displacing a close match.
 */
export const getSearchKeyGroups = searchText => [
  ...getAllWordKeyGroups(searchText),
  ...getAnyWordKeyGroups(searchText),
];

/**
 * Returns the key groups in stages. A search ends with the first stage that has
 * a close match, since the queries for single words read the most documents.
 */
export const getSearchStages = searchText => {
  const words = splitSearchWords(searchText);
  // A combination key cannot match a word by fewer than PREFIX_LENGTH letters.
  const isCombinable =
    words.length > 1 && words.every(word => [...word].length >= PREFIX_LENGTH);
  return isCombinable
    ? [getAllWordKeyGroups(searchText), getAnyWordKeyGroups(searchText)]
    : [getSearchKeyGroups(searchText)];
};

/**
 * Returns true if each word of searchText starts a word of text, or if the two
 * texts differ by one typo.
 */
export const isCloseMatch = (text, searchText) => {
  const words = splitSearchWords(text);
  const variants = getDeletionVariants(normalizeSearchText(text));
  return (
    splitSearchWords(searchText).every(searchWord =>
      words.some(word => word.startsWith(searchWord)),
    ) ||
    getDeletionVariants(normalizeSearchText(searchText)).some(variant =>
      variants.includes(variant),
    )
  );
};
