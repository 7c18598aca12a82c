const OUTCOMES = ['allowed', 'denied'];

/** Returns the path of each `match` statement, without its leading slash. */
export const parseMatchPatterns = rulesText =>
  [...rulesText.matchAll(/\bmatch\s+\/(\S+?)\s*\{\s/g)].map(([, path]) => path);

const isMatch = (pattern, path) => {
  const source = pattern
    .replace(/\{\w+=\*\*\}\//g, '(.+/)?')
    .replace(/\{\w+\}/g, '[^/]+');
  return new RegExp(`^${source}$`).test(path);
};

/** Names each outcome of a match path that no `{path, outcome}` attempt had. */
export const findMissingCases = (rulesText, attempts) =>
  parseMatchPatterns(rulesText).flatMap(pattern => {
    const outcomes = attempts
      .filter(({path}) => isMatch(pattern, path))
      .map(({outcome}) => outcome);
    return OUTCOMES.filter(outcome => !outcomes.includes(outcome)).map(
      outcome => `${pattern} has no ${outcome} case`,
    );
  });
