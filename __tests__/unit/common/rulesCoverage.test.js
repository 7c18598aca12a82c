import fs from 'node:fs';
import {
  findMissingCases,
  parseMatchPatterns,
} from '../../support/rulesCoverage';

const RULES_TEXT = 'match /notes/{noteId} {\n  allow read: if isSignedIn();\n}';
const ALLOWED = {path: 'notes/1', outcome: 'allowed'};
const DENIED = {path: 'notes/1', outcome: 'denied'};

const readText = path => fs.readFileSync(path, 'utf8');

const ruleFileNames = fs
  .readdirSync('firestore/rules')
  .filter(
    name => parseMatchPatterns(readText(`firestore/rules/${name}`)).length > 0,
  );

test.each(ruleFileNames)('%s has a rules suite', fileName => {
  const suiteName = fileName.replace('.rules', '.test.js');

  expect(readText(`__tests__/rules/${suiteName}`)).toMatch(
    new RegExp(`setUpRulesSuite\\(\\s*'${fileName}'`),
  );
});

test('accepts a path with an allowed and a denied case', () => {
  expect(findMissingCases(RULES_TEXT, [ALLOWED, DENIED])).toEqual([]);
});

test.each([
  ['allowed', DENIED],
  ['denied', ALLOWED],
])('reports a path with no %s case', (missingOutcome, attempt) => {
  expect(findMissingCases(RULES_TEXT, [attempt])).toEqual([
    `notes/{noteId} has no ${missingOutcome} case`,
  ]);
});

test('does not count a case of a subcollection for its parent', () => {
  const attempts = [ALLOWED, {...DENIED, path: 'notes/1/likes/alex'}];

  expect(findMissingCases(RULES_TEXT, attempts)).toHaveLength(1);
});

test.each([
  'match  /notes/{noteId}{\n}',
  'match /notes/{noteId}\n{\n}',
  '} match /notes/{noteId} { allow read; }',
])('finds the path in %j', rulesText => {
  expect(parseMatchPatterns(rulesText)).toEqual(['notes/{noteId}']);
});
