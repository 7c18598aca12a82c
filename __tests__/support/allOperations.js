import {updateFloorSchema} from '../../functions/shared/radio.js';
import {executeOperation} from '../../functions/src/controllers/executeOperation.js';
import {operations} from '../../functions/src/controllers/index.js';
import {updateFloor} from '../../functions/src/domain/radio/floor.js';

/** The operations of every callable, by name. */
export const ALL_OPERATIONS = {
  ...operations,
  updateFloor: {schema: updateFloorSchema, handler: updateFloor},
};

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
