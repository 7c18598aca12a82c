import fs from 'node:fs';
import path from 'node:path';
import {ROOT_DIRECTORY} from './processes.js';

const readSourceFiles = directoryName => {
  const directory = path.join(ROOT_DIRECTORY, 'firestore', directoryName);
  return fs
    .readdirSync(directory)
    .sort()
    .map(name => fs.readFileSync(path.join(directory, name), 'utf8'));
};

/** Joins `firestore/rules/*`, since the rules language has no imports. */
export const buildRules = () =>
  [
    '// Generated from firestore/rules by `npm run build:firestore`.',
    "rules_version = '2';",
    'service cloud.firestore {',
    '  match /databases/{database}/documents {',
    readSourceFiles('rules')
      .join('\n')
      .trimEnd()
      .replace(/^(?=.)/gm, '    '),
    '  }',
    '}',
    '',
  ].join('\n');

/** Merges `firestore/indexes/*` into the text of firestore.indexes.json. */
export const buildIndexes = () => {
  const sources = readSourceFiles('indexes').map(text => JSON.parse(text));
  const config = {
    indexes: sources.flatMap(source => source.indexes ?? []),
    fieldOverrides: sources.flatMap(source => source.fieldOverrides ?? []),
  };
  return `${JSON.stringify(config, null, 2)}\n`;
};
