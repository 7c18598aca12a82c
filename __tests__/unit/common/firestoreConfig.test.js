import fs from 'node:fs';

const readDeclarations = key =>
  fs
    .readdirSync('firestore/indexes')
    .flatMap(
      name =>
        JSON.parse(fs.readFileSync(`firestore/indexes/${name}`, 'utf8'))[key] ??
        [],
    );

const findDuplicates = values =>
  values.filter((value, index) => values.indexOf(value) !== index);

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
