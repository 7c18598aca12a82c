import Fuse from 'fuse.js';
import {
  normalizeSearchText,
  splitSearchWords,
} from '../../functions/shared/search';

const MAX_RESULT_COUNT = 30;
const FUSE_OPTIONS = {
  includeScore: true,
  ignoreLocation: true,
  threshold: 0.5,
};

/** Adds, for each search word, its best match (0 to 1) among the words of texts. */
const scoreWords = (texts, searchWords) => {
  const fuse = new Fuse(splitSearchWords(texts.join(' ')), FUSE_OPTIONS);
  return searchWords
    .flatMap(word => fuse.search(word, {limit: 1}))
    .reduce((sum, {score}) => sum + 1 - score, 0);
};

/**
 * Returns the candidates that match searchText, best first. getTexts returns a
 * candidate's searchable texts. Words match in any order, and equal matches
 * keep their order.
 */
export const rankCandidates = (candidates, searchText, getTexts) => {
  const normalizedText = normalizeSearchText(searchText);
  const searchWords = splitSearchWords(searchText);
  const entries = candidates.map(candidate => {
    const texts = getTexts(candidate).map(normalizeSearchText);
    const exactScore = texts.includes(normalizedText) ? 1 : 0;
    return {candidate, score: exactScore + scoreWords(texts, searchWords)};
  });
  return entries
    .filter(({score}) => score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_RESULT_COUNT)
    .map(({candidate}) => candidate);
};
