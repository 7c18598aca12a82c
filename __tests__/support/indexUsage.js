import {buildIndexes} from '../../dev/scripts/lib/firestoreConfig.js';

const describeIndex = ({collectionGroup, queryScope, fields}) =>
  [
    collectionGroup,
    queryScope,
    ...fields
      .filter(({fieldPath}) => fieldPath !== '__name__')
      .map(field => `${field.fieldPath}:${field.order ?? field.arrayConfig}`),
  ].join(' ');

const readDeclaredIndexes = () => {
  const {indexes, fieldOverrides} = JSON.parse(buildIndexes());
  const singleFieldIndexes = fieldOverrides.flatMap(override =>
    override.indexes.map(({queryScope, ...mode}) => ({
      collectionGroup: override.collectionGroup,
      queryScope,
      fields: [{fieldPath: override.fieldPath, ...mode}],
    })),
  );
  return [...indexes, ...singleFieldIndexes].map(describeIndex);
};

// A search has only equality filters, which production serves by merging its
// automatic single-field indexes.
const isSearchIndex = ({fields}) =>
  fields.some(({fieldPath}) => fieldPath.startsWith('searchKeys.'));

/**
 * Throws if a query in projectId used an index that `firestore/indexes` lacks.
 * The emulator runs such a query, and production refuses it.
 */
export const assertIndexesDeclared = async projectId => {
  const project = `projects/${projectId}`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) {
    throw new Error(`indexUsage returned status ${response.status}`);
  }
  const {reports = []} = await response.json();
  const declaredIndexes = readDeclaredIndexes();
  const missingIndexes = reports
    .map(({index}) => ({...index, collectionGroup: index.name.split('/')[5]}))
    .filter(index => !isSearchIndex(index))
    .map(describeIndex)
    .filter(index => !declaredIndexes.includes(index));
  if (missingIndexes.length > 0) {
    throw new Error(
      missingIndexes.map(index => `Undeclared index: ${index}`).join('\n'),
    );
  }
};
