import Fuse from 'fuse.js';
import {
  normalizeSearchText,
  splitSearchWords,
} from '../../functions/shared/search';

const MAX_RESULT_COUNT = 30;
const FUSE_OPTIONS = {
  includeScore: true,
  ignoreFieldNorm: true,
  ignoreLocation: true,
  threshold: 0.5,
};

/**
 * Returns the candidates that match searchText, best first. getTexts returns a
 * candidate's searchable texts. Words match in any order, and equal matches
 * keep their order.
 */
export const rankCandidates = (candidates, searchText, getTexts) => {
  const normalizedText = normalizeSearchText(searchText);
  const entries = candidates.map(candidate => {
    const texts = getTexts(candidate).map(normalizeSearchText);
    const score = texts.includes(normalizedText) ? 1 : 0;
    return {candidate, text: texts.join(' '), score};
  });
  const fuse = new Fuse(
    entries.map(({text}) => text),
    FUSE_OPTIONS,
  );
  for (const word of splitSearchWords(searchText)) {
    for (const {refIndex, score} of fuse.search(word)) {
      entries[refIndex].score += 1 - score;
    }
  }
  return entries
    .filter(({score}) => score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_RESULT_COUNT)
    .map(({candidate}) => candidate);
};
