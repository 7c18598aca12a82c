import fs from 'node:fs';
import {
  buildIndexes,
  buildRules,
} from '../../dev/scripts/lib/firestoreConfig.js';

test.each([
  ['firestore.rules', buildRules],
  ['firestore.indexes.json', buildIndexes],
])('%s is the output of `npm run build:firestore`', (path, buildText) => {
  expect(fs.readFileSync(path, 'utf8')).toBe(buildText());
});
