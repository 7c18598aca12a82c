import {executeOperation} from '../../functions/src/controllers/executeOperation.js';
import {operations} from '../../functions/src/controllers/index.js';
import {floorOperations} from '../../functions/src/controllers/radio.js';

/** The operations of every callable, by name. */
export const ALL_OPERATIONS = {...operations, ...floorOperations};

export const callAnyOperation = (context, {userId}, name, input) =>
  executeOperation(context, ALL_OPERATIONS, {userId, name, input});

/** Returns `{path, schema}` for schema and for every schema nested in it. */
export const listSchemas = (schema, path = 'input') => {
  const {
    entries = {},
    options = [],
    items = [],
    wrapped,
    item,
    key,
    value,
  } = schema;
  return [
    {path, schema},
    ...Object.entries(entries).flatMap(([name, entry]) =>
      listSchemas(entry, `${path}.${name}`),
    ),
    ...[...options, ...items, wrapped, item, key, value]
      .filter(child => child?.kind === 'schema')
      .flatMap(child => listSchemas(child, path)),
  ];
};
