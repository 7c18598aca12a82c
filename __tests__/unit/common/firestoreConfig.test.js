import fs from 'node:fs';

const listBaseNames = directory =>
  fs.readdirSync(directory).map(name => name.split('.')[0]);

const readDeclarations = key =>
  listBaseNames('firestore/indexes').flatMap(
    name =>
      JSON.parse(fs.readFileSync(`firestore/indexes/${name}.json`, 'utf8'))[
        key
      ] ?? [],
  );

const findDuplicates = values =>
  values.filter((value, index) => values.indexOf(value) !== index);

// Each suite fails unless every path of its file has an allowed and a denied case.
test.each(listBaseNames('firestore/rules').filter(name => name !== '_common'))(
  '%s.rules has a rules suite',
  name => {
    const source = fs.readFileSync(`__tests__/rules/${name}.test.js`, 'utf8');

    expect(source).toMatch(new RegExp(`setUpRulesSuite\\(\\s*'${name}.rules'`));
  },
);

test('declares no composite index twice', () => {
  const keys = readDeclarations('indexes').map(index => JSON.stringify(index));

  expect(findDuplicates(keys)).toEqual([]);
});

test('overrides no field twice', () => {
  const keys = readDeclarations('fieldOverrides').map(
    ({collectionGroup, fieldPath}) => `${collectionGroup}.${fieldPath}`,
  );

  expect(findDuplicates(keys)).toEqual([]);
});
